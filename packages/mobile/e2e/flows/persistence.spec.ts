import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { addLocation, openLocation } from '../support/locationSteps';

const SIGN_WITHOUT_DASH = 'NO PARKING\n8AM 10 AM\nTUESDAY\nSTREET CLEANING';

test.beforeEach(async ({ device }) => {
  await addLocation(device, 'Home', SIGN_WITHOUT_DASH);
  await device.page.reload();
});

test('a location keeps its rule after a reload', async ({ device }) => {
  await openLocation(device, 'Home');

  await expect(device.getByText(/Tue, 8:00–10:00\sAM$/)).toBeVisible();
});

test('a location keeps its pending alerts after a reload', async ({
  device,
}) => {
  await expect(device.panel.getPendingAlertTimes()).toHaveText([
    '2026-05-18 20:00',
    '2026-05-19 07:00',
    '2026-05-25 20:00',
    '2026-05-26 07:00',
  ]);
});

test('the countdown runs after a reload', async ({ device }) => {
  await expect(device.getLocationRows()).toContainText(/5d (20|19)h/);

  await device.panel.setClock('2026-05-19T07:30');

  const countdown = device.getLocationRows().getByText(/^2\d:\d\d$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
});
