import { expect } from '@playwright/test';
import type { Device } from './Device';

export async function openAlertSettings(device: Device) {
  await device.openTab('Alerts');
  await device.pressButton(/^Alert settings/);
}

/** Leaves only the 12-hour lead time, with the default quiet hours. */
export async function enableQuietHours(device: Device) {
  await openAlertSettings(device);
  await device.getByRole('checkbox', '1 hour before').click();
  await device.getByRole('switch', 'Quiet hours').click();
  await expect(device.getByRole('button', 'From, 10:00 PM')).toBeVisible();
  await expect(device.getByRole('button', 'Until, 7:00 AM')).toBeVisible();
}
