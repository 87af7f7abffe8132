import {
  buildLocation,
  buildRule,
  parseLocalTime,
} from '../../../test/builders';
import { createAlertNotification } from './alertNotification';
import { DEFAULT_ALERT_SETTINGS } from './alertSettings';
import { planAlerts } from './planAlerts';

function listNotifications(
  ruleOverrides = {},
  deviceTimezone = 'America/Los_Angeles'
) {
  const location = buildLocation({ rules: [buildRule(ruleOverrides)] });
  const now = parseLocalTime('2026-10-01 12:00');
  return planAlerts([location], DEFAULT_ALERT_SETTINGS, now).map(alert =>
    createAlertNotification(
      alert,
      location,
      DEFAULT_ALERT_SETTINGS,
      deviceTimezone
    )
  );
}

test('the title gives the clock time of the sweep', () => {
  expect(listNotifications()[0].title).toBe('Move your car by 8:00\u00a0AM');
});

test('the title names the zone when the device is in another', () => {
  expect(listNotifications({}, 'America/New_York')[0].title).toBe(
    'Move your car by 8:00\u00a0AM\u00a0PDT'
  );
});

test('the body is relative to the day on which it fires', () => {
  const [evening, morning] = listNotifications();

  expect([evening.body, morning.body]).toEqual([
    'Street sweeping at Home starts tomorrow (Thursday) at 8:00\u00a0AM.',
    'Street sweeping at Home starts today at 8:00\u00a0AM.',
  ]);
});

test('a sweep after midnight is "tonight" on the day before', () => {
  const [notification] = listNotifications({ startTime: '02:00' });

  expect(notification.body).toContain('tonight at 2:00\u00a0AM');
});

test('a refresh alert asks the driver to open the app', () => {
  const notification = listNotifications().find(
    ({ kind }) => kind === 'refresh'
  );

  expect(notification.body).toMatch(
    /^Street sweeping at Home.* Open CurbClock/
  );
});

describe('a sweep on Columbus Day', () => {
  const SECOND_MONDAY = { weekdays: [1], weeksOfMonth: [2] };

  test('may be suspended when its sign excepts holidays', () => {
    const [{ body }] = listNotifications({
      ...SECOND_MONDAY,
      excludeHolidays: true,
    });

    expect(body).toContain('It may be suspended for Columbus Day.');
  });

  test('is not qualified otherwise', () => {
    expect(listNotifications(SECOND_MONDAY)[0].body).not.toContain('suspended');
  });
});
