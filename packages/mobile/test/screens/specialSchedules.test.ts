import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchLocationDetail,
  listPendingAlertTimes,
  pressButton,
  saveLocation,
  scanSign,
  setLocalTime,
} from '../app';
import { formatLocalTime } from '../builders';

async function launchAndSaveSign(text: string, now: string) {
  const device = await launchApp({ now });
  await scanSign(device, text);
  await saveLocation(device);
  return device;
}

test('a dated sign alerts for its date only', async () => {
  const device = await launchAndSaveSign(
    'STREET CLEANING WED APR 15 9AM-2PM',
    '2026-04-06 12:00'
  );

  expect(
    device.alertScheduler.pendingNotifications.map(({ fireAt }) =>
      formatLocalTime(fireAt)
    )
  ).toEqual(['2026-04-14 21:00', '2026-04-15 08:00']);
});

test('a dated sign has no upcoming sweeps after its date', async () => {
  const device = await launchAndSaveSign(
    'STREET CLEANING WED APR 15 9AM-2PM',
    '2026-04-06 12:00'
  );

  await setLocalTime(device, '2026-04-15 14:00');

  expect(screen.getByText('No upcoming sweeps')).toBeVisible();
});

test('the last Monday of September 2019 is the 30th', async () => {
  await launchAndSaveSign(
    'STREET SWEEPING LAST MONDAY OF THE MONTH 9AM-12PM',
    '2019-09-02 12:00'
  );

  expect(screen.getByText('Mon, Sep 30, 9:00 AM')).toBeVisible();
});

test('a major holiday is shown as skipped, with its name', async () => {
  await launchAndSaveSign(
    'STREET CLEANING MON 8AM-10AM EXCEPT HOLIDAYS',
    '2026-05-20 12:00'
  );

  expect(
    screen.getByRole('alert', { name: /No sweep on Mon, May 25/ })
  ).toHaveTextContent(/Memorial Day/);
});

test('another holiday keeps its alerts and may be suspended', async () => {
  const device = await launchAndSaveSign(
    'STREET CLEANING MON 8AM-10AM EXCEPT HOLIDAYS',
    '2026-10-10 12:00'
  );

  expect(screen.getByText('May be suspended')).toBeVisible();
  expect(listPendingAlertTimes(device)).toContain('2026-10-12 07:00');
});

test('out of season, Location Detail says when sweeping starts again', async () => {
  await launchAndSaveSign(
    'STREET CLEANING TUE 8AM-10AM APR 1 - NOV 30',
    '2026-01-10 12:00'
  );

  expect(
    screen.getByText('Sweeping starts again on Tue, Apr 7.')
  ).toBeVisible();
});

describe('Add to calendar', () => {
  test('shares a year of sweeps', async () => {
    const device = await launchLocationDetail();

    await pressButton('Add to calendar');

    const [{ content }] = device.fileSharer.sharedFiles;
    expect(content.match(/BEGIN:VEVENT/g)).toHaveLength(25);
  });

  test('reports a failure of the share sheet', async () => {
    const device = await launchLocationDetail();
    device.fileSharer.shareFile = () =>
      Promise.reject(new Error('No activity'));

    await pressButton('Add to calendar');

    expect(
      screen.getByText(/Couldn’t share the calendar file/)
    ).toBeOnTheScreen();
  });
});
