import type { Locator } from '@playwright/test';

const STABLE_FRAME_COUNT = 12;

/** Waits until script-driven animations under `root` stop changing the DOM. */
export async function waitUntilStable(root: Locator) {
  await root.evaluate(async (element, stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(element, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    await document.fonts.ready;
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
