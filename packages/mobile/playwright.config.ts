import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { PREVIEW_URL, SERVER_URL } from './e2e/support/urls';

/** Covers a first bundle with an empty Metro cache on two cores. */
const STARTUP_TIMEOUT_MS = 15 * 60_000;

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL.origin,
    actionTimeout: 30_000,
    // Fits the 390x844 app and the control panel side by side.
    viewport: { width: 1100, height: 876 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'Server',
      cwd: '../server',
      command: 'npm run build && npx tsx ../mobile/e2e/support/startServer.mts',
      env: {
        NODE_ENV: 'test',
        PORT: SERVER_URL.port,
        WEBAUTHN_RP_ID: PREVIEW_URL.hostname,
        WEBAUTHN_ORIGINS: PREVIEW_URL.origin,
        CORS_ORIGINS: PREVIEW_URL.origin,
        // Every simulated device has the same client address.
        RATE_LIMIT_AUTH: '600',
        LOG_LEVEL: 'warn',
      },
      // Playwright passes the named group to the tests as E2E_DATABASE_URL.
      wait: { stdout: /Serving database (?<e2e_database_url>\S+)\n/ },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'Metro',
      command: `npx metro serve --config dev/metro.config.js --port ${PREVIEW_URL.port}`,
      // Waiting for the bundle keeps its build time out of the first test.
      url: `${PREVIEW_URL.origin}/dev/preview.bundle?platform=web&dev=true`,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
