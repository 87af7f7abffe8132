import { screen } from '@testing-library/react-native';
import {
  createDevice,
  launchApp,
  listPendingAlertTimes,
  openLocation,
  openTab,
  pressButton,
  renderApp,
  returnToApp,
} from '../app';
import { buildLocation, buildRule } from '../builders';
import { DEFAULT_ALERT_SETTINGS } from '../../src/domain/alerts/alertSettings';

async function launchWithScheduler(schedulerState) {
  const device = await createDevice({ locations: [buildLocation()] });
  Object.assign(device.alertScheduler, schedulerState);
  await renderApp(device);
  return device;
}

describe('with notifications denied', () => {
  test.each([
    ['Saved', () => openTab('Saved')],
    ['Location Detail', () => openLocation('Home')],
    ['Alerts', () => openTab('Alerts')],
  ])('%s warns and links to Settings', async (_, openScreen) => {
    const device = await launchWithScheduler({ permission: 'denied' });
    await openScreen();

    await pressButton('Open Settings');

    expect(screen.getByText('Notifications are off')).toBeVisible();
    expect(device.alertScheduler.openedSettings).toEqual(['notifications']);
  });

  test('Alerts warns even when nothing is parked', async () => {
    const device = await createDevice();
    device.alertScheduler.permission = 'denied';
    await renderApp(device);

    await openTab('Alerts');

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });
});

test.each([
  [
    'Notifications are off',
    { permission: 'denied' },
    { permission: 'granted' },
  ],
  [
    'Sweep alerts are blocked',
    { isChannelBlocked: true },
    { isChannelBlocked: false },
  ],
  [
    'Alerts may be an hour late',
    { canUseExactAlarms: false },
    { canUseExactAlarms: true },
  ],
])(
  '"%s" clears on return from Settings',
  async (title, faultyState, fixedState) => {
    const device = await launchWithScheduler(faultyState);
    await openTab('Alerts');
    expect(screen.getByText(title)).toBeVisible();

    Object.assign(device.alertScheduler, fixedState);
    await returnToApp(device);

    expect(screen.queryByText(title)).toBeNull();
  }
);

test('with exact alarms denied, alerts are still scheduled and the banner shows', async () => {
  const device = await launchWithScheduler({ canUseExactAlarms: false });

  expect(listPendingAlertTimes(device)).toHaveLength(2);
  expect(screen.getByText('Alerts may be an hour late')).toBeVisible();
});

test('an unanswered permission can be requested from the warning', async () => {
  const device = await launchWithScheduler({ permission: 'undetermined' });

  await pressButton('Turn on notifications');

  expect(listPendingAlertTimes(device)).toHaveLength(2);
});

test('a scheduling error can be retried from the warning', async () => {
  const device = await launchWithScheduler({ shouldFailSchedule: true });
  device.alertScheduler.shouldFailSchedule = false;

  await pressButton('Try again');

  expect(listPendingAlertTimes(device)).toHaveLength(2);
});

test('a muted location can be unmuted from the warning', async () => {
  const device = await launchApp({
    locations: [buildLocation({ muted: true })],
  });

  await pressButton('Unmute');

  expect(listPendingAlertTimes(device)).toHaveLength(2);
});

test('a sweep whose alerts quiet hours block links to the settings', async () => {
  await launchApp({
    now: '2026-05-13 23:00',
    locations: [buildLocation({ rules: [buildRule({ startTime: '06:00' })] })],
    alertSettings: {
      ...DEFAULT_ALERT_SETTINGS,
      quietStart: '22:00',
      quietEnd: '07:00',
    },
  });
  await openLocation('Home');

  await pressButton('Change quiet hours');

  expect(screen.getByRole('switch', { name: 'Quiet hours' })).toBeChecked();
});

test('parking minutes before a sweep tells the driver to move now', async () => {
  await launchApp({ now: '2026-05-14 07:55', locations: [buildLocation()] });

  expect(screen.getByText(/Move your car now\.$/)).toBeVisible();
});
