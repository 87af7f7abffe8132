<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>CurbClock preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        src: url('/preview/inter.woff2');
      }
      * {
        font-family: Inter, sans-serif !important;
      }
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        margin: 16px;
        background: light-dark(#dcdde1, #111113);
      }
      #app {
        display: flex;
        position: relative;
        width: 390px;
        height: min(844px, 100vh - 32px);
        overflow: clip;
        border-radius: 28px;
        box-shadow:
          0 0 0 1px #8884,
          0 12px 40px #0003;
      }
      #app * {
        scrollbar-width: none;
      }
      #panel {
        width: min(620px, 100%);
        columns: 280px;
        font-size: 13px;
      }
      fieldset {
        display: grid;
        gap: 8px;
        min-width: 0;
        margin: 0 0 12px;
        padding: 12px;
        border: 0;
        border-radius: 12px;
        background: light-dark(#fff, #242426);
        break-inside: avoid;
      }
      legend {
        float: left;
        padding: 0;
        font-weight: 700;
      }
      #panel label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 8px;
      }
      #panel :is(select, textarea, input:not([type='checkbox'])) {
        box-sizing: border-box;
        width: 190px;
        padding: 4px;
      }
      #panel button {
        padding: 5px 8px;
      }
      #panel ul {
        display: grid;
        gap: 8px;
        max-height: 180px;
        margin: 0;
        padding: 0;
        overflow: auto;
        list-style: none;
      }
      /* In a phone-sized window the app covers the control panel. */
      @media (width < 500px) {
        body {
          overflow: hidden;
        }
        #app {
          position: fixed;
          inset: 0;
          z-index: 1;
          width: auto;
          height: auto;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel" aria-label="Control panel"></aside>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
