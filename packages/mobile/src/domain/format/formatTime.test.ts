import { parseLocalTime } from '../../../test/builders';
import {
  formatClockTime,
  formatDayAndTime,
  formatTimeOfDay,
  formatTimePhrase,
} from './formatTime';

const TIMEZONE = 'America/Los_Angeles';

/** Calls `format`, and replaces no-break spaces to keep expectations readable. */
function formatTimeAt(format, now, localTime, deviceTimezone = TIMEZONE) {
  const context = {
    now: parseLocalTime(now),
    timezone: TIMEZONE,
    deviceTimezone,
  };
  return format(parseLocalTime(localTime).toISOString(), context).replaceAll(
    '\u00a0',
    ' '
  );
}

test.each([
  ['00:00', '12:00\u00a0AM'],
  ['08:05', '8:05\u00a0AM'],
  ['12:00', '12:00\u00a0PM'],
])('formatTimeOfDay formats %s as %s', (timeOfDay, expected) => {
  expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});

describe('formatDayAndTime', () => {
  test.each([
    ['2026-05-10 20:00', 'Yesterday, 8:00 PM'],
    ['2026-05-11 17:59', 'Today, 5:59 PM'],
    ['2026-05-11 22:00', 'Tonight, 10:00 PM'],
    ['2026-05-12 00:00', 'Tonight, 12:00 AM'],
    ['2026-05-12 05:59', 'Tonight, 5:59 AM'],
    ['2026-05-12 06:00', 'Tomorrow, 6:00 AM'],
    ['2026-05-15 06:00', 'Fri, May 15, 6:00 AM'],
    ['2027-04-08 08:00', 'Thu, Apr 8, 2027, 8:00 AM'],
  ])(
    'on Monday 2026-05-11 at 19:00 formats %s as "%s"',
    (localTime, expected) => {
      expect(
        formatTimeAt(formatDayAndTime, '2026-05-11 19:00', localTime)
      ).toBe(expected);
    }
  );

  test('does not call Tuesday morning "Tomorrow" on Sunday evening', () => {
    expect(
      formatTimeAt(formatDayAndTime, '2026-05-10 20:00', '2026-05-12 08:00')
    ).toBe('Tue, May 12, 8:00 AM');
  });

  test('counts a 25-hour day as one day', () => {
    expect(
      formatTimeAt(formatDayAndTime, '2026-11-01 00:10', '2026-11-01 23:50')
    ).toBe('Tonight, 11:50 PM');
  });

  test('counts days in the location’s zone', () => {
    expect(
      formatTimeAt(
        formatDayAndTime,
        '2026-05-13 22:00',
        '2026-05-14 08:00',
        'America/New_York'
      )
    ).toBe('Tomorrow, 8:00 AM PDT');
  });
});

test('formatClockTime omits the zone when the device has an alias of it', () => {
  expect(
    formatTimeAt(
      formatClockTime,
      '2026-05-13 12:00',
      '2026-05-14 08:00',
      'US/Pacific'
    )
  ).toBe('8:00 AM');
});

test.each([
  ['2026-05-14 08:00', 'tomorrow at 8:00 AM'],
  ['2026-05-15 08:00', 'Fri, May 15 at 8:00 AM'],
])('formatTimePhrase formats %s as "%s"', (localTime, expected) => {
  expect(formatTimeAt(formatTimePhrase, '2026-05-13 12:00', localTime)).toBe(
    expected
  );
});
