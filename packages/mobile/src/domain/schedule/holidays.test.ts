import {
  buildLocation,
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';
import { LAST_WEEK } from '../sweepRule';
import { findSuspensionHolidayName, getSkippedSweeps } from './holidaySweeps';
import { getUpcomingOccurrences } from './occurrences';

const DAILY_RULE = buildRule({
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  weeksOfMonth: [],
  excludeHolidays: true,
});

function listSkippedIn2026(overrides) {
  const location = buildLocation({ rules: [DAILY_RULE], ...overrides });
  return getSkippedSweeps(
    location,
    parseLocalTime('2026-01-01 00:00'),
    parseLocalTime('2026-12-31 23:59')
  ).map(
    ({ occurrence, holidayName }) =>
      `${formatLocalTime(occurrence.start).slice(5, 10)} ${holidayName}`
  );
}

describe('excludeHolidays', () => {
  test('skips the actual dates of the six major holidays', () => {
    expect(listSkippedIn2026()).toEqual([
      '01-01 New Year’s Day',
      '05-25 Memorial Day',
      '07-04 Independence Day',
      '09-07 Labor Day',
      '11-26 Thanksgiving',
      '12-25 Christmas',
    ]);
  });

  test.each([
    [true, '2026-12-10 08:00'],
    [false, '2026-11-26 08:00'],
  ])(
    'set to %s makes the sweep after November 20 start at %s',
    (excludeHolidays, expected) => {
      const location = buildLocation({
        rules: [buildRule({ excludeHolidays })],
      });

      const [{ start }] = getUpcomingOccurrences(
        location,
        parseLocalTime('2026-11-20 12:00'),
        1
      );

      expect(formatLocalTime(start)).toBe(expected);
    }
  );

  test('skips nothing outside US zones', () => {
    expect(listSkippedIn2026({ timezone: 'America/Vancouver' })).toEqual([]);
  });

  test('does not skip a sweep that another rule keeps', () => {
    const rules = [DAILY_RULE, { ...DAILY_RULE, excludeHolidays: false }];

    expect(listSkippedIn2026({ rules })).toEqual([]);
  });

  test('ends the search for a rule that always falls on a holiday', () => {
    const rules = [
      { ...DAILY_RULE, weekdays: [1], weeksOfMonth: [LAST_WEEK], months: [5] },
    ];

    expect(
      getUpcomingOccurrences(
        buildLocation({ rules }),
        parseLocalTime('2026-01-01 12:00'),
        1
      )
    ).toEqual([]);
  });
});

describe('findSuspensionHolidayName', () => {
  function findHolidayName(date, rules = [DAILY_RULE]) {
    return findSuspensionHolidayName(
      buildLocation({ rules }),
      parseLocalTime(`${date} 08:00`).toISOString()
    );
  }

  test.each([
    ['2026-01-19', 'Martin Luther King Jr. Day'],
    ['2026-02-16', 'Presidents’ Day'],
    ['2026-06-19', 'Juneteenth'],
    ['2026-11-11', 'Veterans Day'],
    ['2026-07-03', 'Independence Day (observed)'],
    ['2027-12-31', 'New Year’s Day (observed)'],
    ['2026-05-14', null],
  ])('on %s is %s', (date, expected) => {
    expect(findHolidayName(date)).toBe(expected);
  });

  test('is null when the sign does not except holidays', () => {
    expect(
      findHolidayName('2026-11-11', [{ ...DAILY_RULE, excludeHolidays: false }])
    ).toBeNull();
  });

  test('ignores a rule for another time of the same day', () => {
    const afternoonRule = {
      ...DAILY_RULE,
      startTime: '14:00',
      endTime: '16:00',
      excludeHolidays: false,
    };

    expect(findHolidayName('2026-11-11', [DAILY_RULE, afternoonRule])).toBe(
      'Veterans Day'
    );
  });
});
