import { buildRule } from '../../../test/builders';
import { LAST_WEEK } from '../sweepRule';
import {
  formatMonths,
  formatRule,
  formatRuleDetails,
  formatTimeRange,
} from './formatRule';

function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

test.each([
  [{}, '2nd & 4th Thu'],
  [{ weeksOfMonth: [5, 1, 3] }, '1st, 3rd & 5th Thu'],
  [{ weeksOfMonth: [LAST_WEEK], weekdays: [1] }, 'Last Mon'],
  [{ weeksOfMonth: [], weekdays: [5, 2] }, 'Every Tue & Fri'],
  [{ weeksOfMonth: [], weekdays: [2, 2] }, 'Every Tue'],
  [{ weeksOfMonth: [], weekdays: [1, 2, 3, 4, 5] }, 'Every Mon–Fri'],
  [{ weeksOfMonth: [], weekdays: [1, 6, 7] }, 'Every Sat–Mon'],
  [{ weeksOfMonth: [], weekdays: [1, 2, 3, 4, 5, 6, 7] }, 'Every day'],
  [{ sweepDates: ['2026-04-16', '2026-04-15'] }, 'Wed Apr 15 & Thu Apr 16'],
  [{ sweepDates: ['2026-04-15', '2026-04-15'] }, 'Wed Apr 15'],
])('formatRule formats the days of %j as "%s"', (overrides, expected) => {
  expect(normalizeSpaces(formatRule(buildRule(overrides)))).toBe(
    `${expected}, 8:00–10:00 AM`
  );
});

test.each([
  ['00:00', '02:00', '12:00–2:00 AM'],
  ['10:00', '12:00', '10:00 AM–12:00 PM'],
  ['19:00', '00:00', '7:00 PM–midnight'],
  ['22:00', '06:00', '10:00 PM–6:00 AM'],
  ['10:00', '08:00', '10:00 AM–8:00 AM'],
])(
  'formatTimeRange formats %s to %s as "%s"',
  (startTime, endTime, expected) => {
    expect(normalizeSpaces(formatTimeRange(startTime, endTime))).toBe(expected);
  }
);

test.each([
  [[], 'All year'],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], 'All year'],
  [[1, 2, 3, 4, 5, 6, 6, 7, 8, 9, 10, 11, 12], 'All year'],
  [[4, 5, 6, 7, 8, 9, 10, 11], 'Apr–Nov'],
  [[1, 2, 3, 11, 12], 'Nov–Mar'],
  [[4, 5, 6, 10], 'Apr–Jun & Oct'],
])('formatMonths formats %j as "%s"', (months, expected) => {
  expect(formatMonths(months)).toBe(expected);
});

test.each([
  [{}, 'All year'],
  [
    { months: [4], side: 'even', excludeHolidays: true },
    'Apr · Even side · Except holidays',
  ],
  [{ months: [1], sweepDates: ['2026-04-15'] }, 'Posted dates only'],
])('formatRuleDetails formats %j as "%s"', (overrides, expected) => {
  expect(formatRuleDetails(buildRule(overrides))).toBe(expected);
});
