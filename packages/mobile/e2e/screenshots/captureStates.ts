import path from 'node:path';
import { expect } from '@playwright/test';
import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import {
  type PhoneSize,
  REGULAR_PHONE,
  setPhoneSize,
  SMALL_PHONE,
} from '../support/phoneSizes';
import { waitUntilStable } from '../support/waitUntilStable';
import {
  findControlViolations,
  findOverflowViolations,
} from './findLayoutViolations';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface ScreenState {
  /** Text or a label that identifies the state. It is scrolled into view. */
  text: string | RegExp;
  setUp?: (device: Device) => Promise<unknown>;
  /** Runs before each screenshot, for a state that times out. */
  showToast?: (device: Device) => Promise<unknown>;
  isKeyboardOpen?: boolean;
}

/** Declares one test for each state of a screen. */
export function captureStates(
  screenName: string,
  states: Record<string, ScreenState>
) {
  for (const [stateName, state] of Object.entries(states)) {
    test(`${screenName}/${stateName}`, ({ device }) =>
      captureState(device, state));
  }
}

/** Writes `<test title>-<size>-<color scheme>.png` for each size and scheme. */
export async function captureState(device: Device, state: ScreenState) {
  const { app, page } = device;
  const marker = device
    .getByText(state.text)
    .or(app.getByLabel(state.text, { exact: true }).filter({ visible: true }))
    .first();
  await state.setUp?.(device);

  for (const size of [REGULAR_PHONE, SMALL_PHONE]) {
    const sizeName = `${size.width}x${size.height}`;
    await setPhoneSize(
      device,
      state.isKeyboardOpen ? subtractKeyboard(size) : size
    );
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await state.showToast?.(device);
      await marker.evaluate(scrollIfClipped);
      await waitUntilStable(app);
      const fileName = `${test.info().title}-${sizeName}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      await expect(marker).toBeInViewport();
    }
    expect
      .soft(await app.evaluate(findControlViolations), sizeName)
      .toEqual([]);
    expect
      .soft(await app.evaluate(findOverflowViolations), sizeName)
      .toEqual([]);
  }
}

/** A browser has no on-screen keyboard, so the viewport shrinks by its height. */
function subtractKeyboard(size: PhoneSize): PhoneSize {
  return {
    ...size,
    height: size.height - size.keyboardHeight,
    insets: { ...size.insets, bottom: 0 },
  };
}

/** Runs in the browser. Unlike `scrollIntoView`, it moves only the scroll view. */
function scrollIfClipped(element: Element) {
  let scrollView = element.parentElement;
  while (scrollView && getComputedStyle(scrollView).overflowY !== 'auto') {
    scrollView = scrollView.parentElement;
  }
  if (!scrollView) {
    return;
  }
  const { top, bottom } = scrollView.getBoundingClientRect();
  const visibleBottom = Math.min(bottom, innerHeight);
  const bounds = element.getBoundingClientRect();
  if (bounds.top < top || bounds.bottom > visibleBottom) {
    scrollView.scrollTop += bounds.bottom - (top + visibleBottom) / 2;
  }
}
