import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import {
  pickPhotoWithoutGps,
  scanSign,
  scanSignWithLookup,
  submitReview,
} from '../support/locationSteps';

test('check 1: a fresh install has an empty Saved tab with a Scan button', async ({
  device,
}) => {
  await device.openTab('Saved');
  await expect(device.getByText('No saved spots yet')).toBeVisible();

  await device.pressButton('Scan a sign');

  await expect(device.app.getByRole('tab', { selected: true })).toHaveText(
    'Scan'
  );
});

test('check 2: a scanned sign is saved as one rule, with a checkmark', async ({
  device,
}) => {
  // The checkmark stays until the clock resumes.
  await device.panel.setCheckbox('Paused', true);
  await device.panel.setPermission('Location', 'Allowed');
  await scanSign(device, 'STREET CLEANING 2ND & 4TH THU 8AM-10AM');

  await device.pressButton('Save spot');

  await expect(device.getByRole('img', 'Checkmark')).toBeVisible();
  await device.panel.setCheckbox('Paused', false);
  await device.pressButton('Edit spot');
  await expect(device.getRuleRows()).toHaveText([
    /^2nd\s&\s4th\sThu, 8:00–10:00\sAM/,
  ]);
});

test('check 6: a gallery photo without GPS needs an address', async ({
  device,
}) => {
  await pickPhotoWithoutGps(device);
  await expect(device.getByRole('button', 'Save spot')).toBeDisabled();

  await device.getByRole('textbox', 'Street address').fill('12 Oak St');

  await expect(device.getByRole('button', 'Save spot')).toBeEnabled();
});

test('check 7: a blank wall gives an empty, editable rule', async ({
  device,
}) => {
  const checkedOptions = device.app.getByRole('checkbox', { checked: true });

  await scanSign(device, '');

  await expect(device.getByText('Couldn’t read the schedule')).toBeVisible();
  await expect(device.getByRole('button', /Set time$/)).toHaveCount(2);
  await expect(checkedOptions).toHaveText(['Every']);
  await device.getByRole('checkbox', 'Monday').click();
  await expect(checkedOptions).toHaveText(['Mo', 'Every']);
});

test('check 8: a denied camera offers Settings and the gallery', async ({
  device,
}) => {
  await device.panel.setPermission('Camera', 'Denied');
  await device.openTab('Scan');
  await expect(device.getByText(/uses the camera to read signs/)).toBeVisible();
  await expect(device.getByRole('button', 'Open Settings')).toBeVisible();

  await device.pressButton('Choose from gallery');

  await expect(device.getByText('Schedule found')).toBeVisible();
});

test('check 9: the server fills in the address of an offline save', async ({
  device,
}) => {
  await device.panel.setCheckbox('Addresses from the server', true);
  await device.panel.setCheckbox('Offline', true);
  await scanSignWithLookup(device);
  await submitReview(device);
  await expect(device.getByText('Address pending')).toBeVisible();

  await device.panel.setCheckbox('Offline', false);
  await device.page.reload();

  await expect(device.getLocationRows()).toContainText('1–99 Cunningham Pl');
});
