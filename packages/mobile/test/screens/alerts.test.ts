import { screen } from '@testing-library/react-native';
import {
  getButton,
  launchApp,
  listPendingAlertTimes,
  openTab,
  pickTime,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  runDeviceEvent,
  setLocalTime,
} from '../app';
import { buildLocation, parseLocalTime } from '../builders';

function listTimelineLabels() {
  return screen
    .queryAllByLabelText(/^(Alert|Sent) at /)
    .map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

let device;
beforeEach(async () => {
  device = await launchApp({ locations: [buildLocation()] });
  await openTab('Alerts');
});

describe('the timeline', () => {
  test('lists upcoming alerts and no refresh reminders', () => {
    expect(listTimelineLabels()).toEqual([
      'Alert at 8:00 PM. Home. 12 hours before the 8:00 AM sweep',
      'Alert at 7:00 AM. Home. 1 hour before the 8:00 AM sweep',
    ]);
  });

  test('groups upcoming and delivered alerts by day', async () => {
    await setLocalTime(device, '2026-05-13 20:01');

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
    expect(
      screen.getByRole('heading', { name: 'Delivered · Today' })
    ).toBeVisible();
  });

  test('lists an alert that fired while the app was closed as delivered', async () => {
    screen.unmount();
    device.alertScheduler.shouldReportDeliveries = false;
    device.clock.setNow(parseLocalTime('2026-05-13 22:00'));

    await renderApp(device);
    await openTab('Alerts');

    expect(listTimelineLabels().at(-1)).toMatch(/^Sent at 8:00 PM/);
  });

  test('never lists a canceled alert as delivered', async () => {
    await pressButton(/^Alert at 8:00/);
    await pressControl('radio', 'Not parked here');
    await pressButton('Back');

    await setLocalTime(device, '2026-05-14 12:00');

    expect(screen.getByText('No alerts scheduled')).toBeVisible();
  });
});

describe('settings', () => {
  beforeEach(() => pressButton(/^Alert settings/));

  test('another lead time adds its alert', async () => {
    await pressControl('checkbox', '30 minutes before');

    expect(listPendingAlertTimes(device)).toContain('2026-05-14 07:30');
  });

  test('the last lead time stays selected', async () => {
    await pressControl('checkbox', '12 hours before');

    await pressControl('checkbox', '1 hour before');

    expect(listPendingAlertTimes(device)).toEqual(['2026-05-14 07:00']);
  });

  test('an alert moved for quiet hours says so', async () => {
    await pressControl('switch', 'Quiet hours');
    await pickTime('From', '19:00');

    await pressButton('Done');

    expect(listTimelineLabels()[0]).toBe(
      'Alert at 7:00 PM. Home. Moved for quiet hours'
    );
  });

  test('turning sound off applies to pending alerts', async () => {
    await pressControl('switch', 'Sound');

    expect(device.alertScheduler.pendingNotifications[0].hasSound).toBe(false);
  });

  test('muting a location cancels its alerts', async () => {
    await pressControl('switch', 'Mute Home');

    expect(device.alertScheduler.pendingNotifications).toEqual([]);
  });

  test('a test alert is delivered', async () => {
    await pressButton('Send a test alert');

    await setLocalTime(device, '2026-05-13 12:01');

    expect(device.alertScheduler.deliveredNotifications).toMatchObject([
      { kind: 'test' },
    ]);
  });

  test('a setting survives a relaunch', async () => {
    await pressControl('switch', /^Evening alert/);

    await relaunchApp(device);
    await openTab('Alerts');
    await pressButton(/^Alert settings/);

    expect(
      screen.getByRole('switch', { name: /^Evening alert/ })
    ).not.toBeChecked();
  });
});

describe('a notification', () => {
  let notification;
  beforeEach(async () => {
    await setLocalTime(device, '2026-05-13 20:00');
    [notification] = device.alertScheduler.deliveredNotifications;
  });

  test('opens Location Detail when tapped', async () => {
    await runDeviceEvent(() =>
      device.alertScheduler.pressNotification(notification)
    );

    expect(getButton('Edit spot')).toBeVisible();
  });

  test('opens Location Detail over a sheet that was left open', async () => {
    await pressButton(/^Alert settings/);

    await runDeviceEvent(() =>
      device.alertScheduler.pressNotification(notification)
    );

    expect(getButton('Edit spot')).toBeVisible();
  });

  test('opens Location Detail from a cold start', async () => {
    device.alertScheduler.setLaunchNotification(notification);

    await relaunchApp(device);

    expect(getButton('Edit spot')).toBeVisible();
  });

  test('marks the car as moved while the app is closed', async () => {
    screen.unmount();

    await device.alertScheduler.pressMovedAction(notification);

    await renderApp(device);
    expect(screen.getByText('You’re all set')).toBeVisible();
  });
});
