import { expect } from '@playwright/test';
import { SAMPLE_SIGNS } from '../../dev/sampleSigns';
import type { Device } from './Device';

/** Ends on Review. */
export async function scanSign(
  device: Device,
  signText = SAMPLE_SIGNS['2nd and 4th Thursday']
) {
  await device.panel.setPermission('Camera', 'Allowed');
  await device.panel.setSignText(signText);
  await device.openTab('Scan');
  await device.pressButton('Take photo');
}

/** Ends on Review. */
export async function pickPhotoWithoutGps(device: Device) {
  await device.panel.setCheckbox('Gallery photo has GPS', false);
  await device.pressButton('Choose from gallery');
}

/** Starts on Review and ends on Location Detail. */
export async function submitReview(device: Device) {
  await device.pressButton('Save spot');
  await expect(device.getByRole('button', 'Edit spot')).toBeVisible();
}

/** Scans, names and saves a location. Ends on Saved. */
export async function addLocation(
  device: Device,
  nickname: string,
  signText?: string
) {
  await scanSign(device, signText);
  await device.getByRole('textbox', 'Nickname').fill(nickname);
  await submitReview(device);
  await device.pressButton('Back');
}

export async function openLocation(device: Device, nickname: string) {
  await device.openTab('Saved');
  await device.getLocationRows().filter({ hasText: nickname }).click();
}

export async function openSampleLocation(device: Device, nickname = 'Home') {
  await device.panel.addSampleLocations();
  await openLocation(device, nickname);
}

/** Sets the time field named `label` to `time`, which is "HH:mm". */
export async function pickTime(device: Device, label: string, time: string) {
  await device.pressButton(new RegExp(`^${label},`));
  await device.getByRole('textbox', label).fill(time);
  await device.pressButton('Use this time');
}

/** Scans a sign with one rule and opens that rule's sheet. */
export async function openRuleEditor(device: Device, signText?: string) {
  await scanSign(device, signText);
  await device.getRuleRows().click();
}

/** Scans a sign and allows address lookups, as a guest. */
export async function scanSignWithLookup(device: Device) {
  await scanSign(device);
  await device.pressButton('Yes, fill them in');
}

/** Opens "Where did you park?" with the distance to each sample location. */
export async function openReparkingSheet(device: Device) {
  await openSampleLocation(device);
  await device.panel.setPermission('Location', 'Allowed');
  await device.pressButton('I’ve moved my car');
  await expect(device.getByText(/\smi$/)).toBeVisible();
}
