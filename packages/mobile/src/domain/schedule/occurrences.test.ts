import {
  buildLocation,
  buildRule,
  formatLocalTime,
  parseLocalTime,
} from '../../../test/builders';
import { LAST_WEEK } from '../sweepRule';
import { getOccurrencesUntil, getUpcomingOccurrences } from './occurrences';

function buildWeeklyRule(weekday, startTime = '08:00', endTime = '10:00') {
  return buildRule({
    weekdays: [weekday],
    weeksOfMonth: [],
    startTime,
    endTime,
  });
}

function listIntervals(rules, localTime, count = 1) {
  return getUpcomingOccurrences(
    buildLocation({ rules }),
    parseLocalTime(localTime),
    count
  ).map(
    ({ start, end }) => `${formatLocalTime(start)} to ${formatLocalTime(end)}`
  );
}

function listDates(ruleOverrides, localTime, count = 1) {
  return listIntervals([buildRule(ruleOverrides)], localTime, count).map(
    interval => interval.slice(0, 10)
  );
}

describe('the next sweep', () => {
  test('is the current one at 08:01', () => {
    expect(listDates({}, '2026-05-14 08:01')).toEqual(['2026-05-14']);
  });

  test('is the following one at the end time', () => {
    expect(listDates({}, '2026-05-14 10:00')).toEqual(['2026-05-28']);
  });

  test('is Monday’s 10 PM to 6 AM sweep on Tuesday at 00:40', () => {
    expect(
      listIntervals([buildWeeklyRule(1, '22:00', '06:00')], '2026-05-12 00:40')
    ).toEqual(['2026-05-11 22:00 to 2026-05-12 06:00']);
  });

  test('ends on Friday at 00:00 for Thursday 7 PM to midnight', () => {
    expect(
      listIntervals([buildWeeklyRule(4, '19:00', '00:00')], '2026-05-13 12:00')
    ).toEqual(['2026-05-14 19:00 to 2026-05-15 00:00']);
  });
});

describe('weeks of the month', () => {
  test('1st, 3rd & 5th Thursday counts from the first Thursday', () => {
    expect(
      listDates({ weeksOfMonth: [1, 3, 5] }, '2026-09-30 12:00', 3)
    ).toEqual(['2026-10-01', '2026-10-15', '2026-10-29']);
  });

  test('the 5th is skipped in months that have none', () => {
    expect(listDates({ weeksOfMonth: [5] }, '2026-05-01 12:00')).toEqual([
      '2026-07-30',
    ]);
  });

  test('the last Monday is the 4th or the 5th', () => {
    expect(
      listDates(
        { weekdays: [1], weeksOfMonth: [LAST_WEEK] },
        '2019-09-01 12:00',
        2
      )
    ).toEqual(['2019-09-30', '2019-10-28']);
  });

  test('a 5th Thursday of February is found decades ahead', () => {
    expect(
      listDates({ weeksOfMonth: [5], months: [2] }, '2024-03-01 12:00')
    ).toEqual(['2052-02-29']);
  });
});

test('a season resumes in the next year', () => {
  expect(
    listDates({ months: [4, 5, 6, 7, 8, 9, 10, 11] }, '2026-11-20 12:00', 2)
  ).toEqual(['2026-11-26', '2027-04-08']);
});

describe('daylight saving', () => {
  test('keeps Monday’s sweep at 08:00 after the clocks change', () => {
    expect(listIntervals([buildWeeklyRule(1)], '2026-10-30 12:00')).toEqual([
      '2026-11-02 08:00 to 2026-11-02 10:00',
    ]);
  });

  test('moves a sweep in the skipped hour forward', () => {
    expect(
      listIntervals([buildWeeklyRule(7, '02:00', '03:00')], '2026-03-07 12:00')
    ).toEqual(['2026-03-08 03:00 to 2026-03-08 04:00']);
  });

  test('starts a sweep in the repeated hour at its first instant', () => {
    const location = buildLocation({
      rules: [buildWeeklyRule(7, '01:30', '04:00')],
    });

    const [{ start }] = getUpcomingOccurrences(
      location,
      parseLocalTime('2026-10-31 12:00'),
      1
    );

    expect(start).toBe('2026-11-01T08:30:00.000Z');
  });
});

describe('several rules', () => {
  test('are merged in order', () => {
    expect(
      listIntervals(
        [buildWeeklyRule(5), buildWeeklyRule(2)],
        '2026-05-11 12:00',
        2
      )
    ).toEqual([
      '2026-05-12 08:00 to 2026-05-12 10:00',
      '2026-05-15 08:00 to 2026-05-15 10:00',
    ]);
  });

  test('with one start give the longest occurrence once', () => {
    expect(
      listIntervals(
        [buildRule(), buildRule({ endTime: '11:00' })],
        '2026-05-13 12:00',
        2
      )
    ).toEqual([
      '2026-05-14 08:00 to 2026-05-14 11:00',
      '2026-05-28 08:00 to 2026-05-28 11:00',
    ]);
  });
});

describe('posted dates', () => {
  const sweepDates = ['2026-06-17', '2026-04-15', '2026-04-15'];

  test('replace weekdays, weeks and months', () => {
    expect(
      listDates({ sweepDates, months: [1] }, '2026-01-01 12:00', 5)
    ).toEqual(['2026-04-15', '2026-06-17']);
  });

  test('do not repeat', () => {
    expect(listDates({ sweepDates }, '2026-06-17 10:00')).toEqual([]);
  });
});

test.each([
  ['2026-05-28 08:00', 2],
  ['2026-05-28 07:59', 1],
])('getOccurrencesUntil %s returns %i', (latestStart, expectedCount) => {
  expect(
    getOccurrencesUntil(
      buildLocation(),
      parseLocalTime('2026-05-13 12:00'),
      parseLocalTime(latestStart)
    )
  ).toHaveLength(expectedCount);
});
