import { expect } from '@playwright/test';
import {
  createAccount,
  deleteData,
  signIn,
  syncDevice,
} from '../support/accountSteps';
import { countAccountRows } from '../support/countAccountRows';
import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import { addLocation, openLocation } from '../support/locationSteps';

async function readPhotoUri(device: Device, nickname: string) {
  await openLocation(device, nickname);
  return device
    .getByRole('button', 'View the photo of the sign')
    .locator('img')
    .getAttribute('src');
}

test('check 11: sign-in merges locations and photos on both devices', async ({
  device,
  secondDevice,
}) => {
  await addLocation(device, 'Home');
  const accountId = await createAccount(device);
  await addLocation(secondDevice, 'Work', 'STREET CLEANING FRI 6AM-8AM');
  await addLocation(secondDevice, 'Gym', 'STREET CLEANING MON 9AM-11AM');

  await signIn(secondDevice);
  await syncDevice(device);

  expect(await countAccountRows(accountId)).toEqual({
    accounts: 1,
    locations: 3,
    photos: 3,
  });
  for (const syncedDevice of [device, secondDevice]) {
    await syncedDevice.openTab('Saved');
    await expect(syncedDevice.getLocationRows()).toHaveText([
      /^Home/,
      /^Work/,
      /^Gym/,
    ]);
  }
  const uploadedPhotoUri = await readPhotoUri(secondDevice, 'Work');
  expect(uploadedPhotoUri).toMatch(/^data:image\/jpeg;base64,./);
  expect(await readPhotoUri(device, 'Work')).toBe(uploadedPhotoUri);
});

test('check 12: "Delete my data" removes the account and signs out both devices', async ({
  device,
  secondDevice,
}) => {
  await addLocation(device, 'Home');
  const accountId = await createAccount(device);
  await signIn(secondDevice);
  expect(await countAccountRows(accountId)).toEqual({
    accounts: 1,
    locations: 1,
    photos: 1,
  });

  await deleteData(device);

  await expect(device.getByText('Guest')).toBeVisible();
  expect(await countAccountRows(accountId)).toEqual({
    accounts: 0,
    locations: 0,
    photos: 0,
  });
  secondDevice.allowError(/responded with a status of 401/);
  await secondDevice.pressButton('Sync now');
  await expect(secondDevice.getByText('You’ve been signed out')).toBeVisible();
});
