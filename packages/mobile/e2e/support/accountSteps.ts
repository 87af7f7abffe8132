import { expect } from '@playwright/test';
import type { Device } from './Device';

async function waitUntilSynced(device: Device) {
  await expect(device.getByText(/Synced just now/)).toBeVisible();
}

/** Returns the new account's id. */
export async function createAccount(device: Device): Promise<string> {
  await device.openTab('Profile');
  const response = device.page.waitForResponse('**/auth/passkey/verify');
  await device.pressButton('Create an account');
  const { userId } = await (await response).json();
  await waitUntilSynced(device);
  return userId;
}

export async function signIn(device: Device) {
  await device.openTab('Profile');
  await device.pressButton('Sign in with a passkey');
  await waitUntilSynced(device);
}

export async function syncDevice(device: Device) {
  await device.openTab('Profile');
  const response = device.page.waitForResponse('**/sync');
  await device.pressButton('Sync now');
  await response;
  await waitUntilSynced(device);
}

/** Presses "Delete my data" on Profile, then again in the confirmation. */
export async function deleteData(device: Device) {
  await device.pressButton('Delete my data');
  await expect(device.getByRole('heading', 'Delete your data?')).toBeVisible();
  await device.pressButton('Delete my data');
}
