import type { Device } from './Device';
import { waitUntilStable } from './waitUntilStable';

export const REGULAR_PHONE = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  keyboardHeight: 336,
};

export const SMALL_PHONE = {
  width: 320,
  height: 568,
  insets: { top: 20, bottom: 0 },
  keyboardHeight: 253,
};

export type PhoneSize = typeof REGULAR_PHONE;

/** At a phone's width the app fills the page and covers the control panel. */
export async function setPhoneSize(
  device: Device,
  { width, height, insets }: PhoneSize
) {
  await device.cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets,
  });
  await device.page.setViewportSize({ width, height });
  await waitUntilStable(device.app);
}
