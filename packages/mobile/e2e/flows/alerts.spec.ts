import { expect } from '@playwright/test';
import { enableQuietHours } from '../support/alertSteps';
import { test } from '../support/fixtures';
import { scanSign, submitReview } from '../support/locationSteps';

const MAY_14_ALERT_TIMES = ['2026-05-13 20:00', '2026-05-14 07:00'];
const MAY_28_ALERT_TIMES = ['2026-05-27 20:00', '2026-05-28 07:00'];

test.beforeEach(async ({ device }) => {
  await device.panel.setClock('2026-05-13T12:00');
  await scanSign(device, 'STREET CLEANING 2ND & 4TH THU 8AM-10AM');
  await submitReview(device);
});

test('check 3: the next sweeps are on May 14 and May 28', async ({
  device,
}) => {
  const sweepTiles = device.getSweepTiles();

  await expect(sweepTiles.nth(0)).toHaveAccessibleName(
    'Thursday, May 14, 8:00 AM. Tomorrow'
  );
  await expect(sweepTiles.nth(1)).toHaveAccessibleName(
    'Thursday, May 28, 8:00 AM. In 15 days'
  );
});

test('check 4: "Parked here" schedules the default lead times', async ({
  device,
}) => {
  await device.getByRole('radio', 'Not parked here').click();
  await expect(device.getByRole('radio', 'Not parked here')).toBeChecked();
  await expect(device.panel.getPendingAlertTimes()).toHaveCount(0);

  await device.getByRole('radio', 'Parked here').click();

  await expect(device.panel.getPendingAlertTimes()).toHaveText(
    MAY_14_ALERT_TIMES
  );
});

test('check 5: moving the car cancels the alerts of that occurrence', async ({
  device,
}) => {
  await expect(device.panel.getPendingAlertTimes()).toHaveText(
    MAY_14_ALERT_TIMES
  );

  await device.pressButton('I’ve moved my car');
  await device.pressButton('Not now');

  await expect(device.getByText('Moved')).toBeVisible();
  await expect(device.panel.getPendingAlertTimes()).toHaveText(
    MAY_28_ALERT_TIMES
  );
});

test('check 10: quiet hours move the 12-hour alert to 07:00', async ({
  device,
}) => {
  await device.pressButton('Back');

  await enableQuietHours(device);
  await device.pressButton('Done');

  await expect(
    device.getByRole('button', /^Alert at 7:00\sAM.*quiet hours/)
  ).toBeVisible();
  await expect(device.panel.getPendingAlertTimes()).toHaveText([
    '2026-05-14 07:00',
  ]);
});
