// Generates rules together with a sign that prints them. The wording is written
// out here, not taken from the vocabulary, so that the two check each other.

import fc from 'fast-check';
import moment from 'moment-timezone';
import { LAST_WEEK, type SweepRule } from '../../src/domain/sweepRule';

interface PrintedRule {
  rule: Omit<SweepRule, 'id'>;
  lines: string[];
}

const WEEKDAY_SPELLINGS = [
  'MON TUE WED THU FRI SAT SUN',
  'MON. TUES. WED. THURS. FRI. SAT. SUN.',
  'MON TUES WEDS THUR FRI SAT SUN',
  'MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY SUNDAY',
  'MONDAYS TUESDAYS WEDNESDAYS THURSDAYS FRIDAYS SATURDAYS SUNDAYS',
].map(names => names.split(' '));
const WEEK_SPELLINGS = [
  '1ST 2ND 3RD 4TH 5TH LAST',
  'FIRST SECOND THIRD FOURTH FIFTH LAST',
].map(names => names.split(' '));
const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const ALL_WEEKS = [1, 2, 3, 4, 5, LAST_WEEK];

const listSeparator = fc.constantFrom(' & ', '&', ', ', ' AND ', '/');
const rangeSeparator = fc.constantFrom(
  '-',
  ' - ',
  '–',
  ' — ',
  ' TO ',
  ' THRU '
);

const days = fc.constantFrom(...WEEKDAY_SPELLINGS).chain(names => {
  const printDays = (weekdays: number[], separator: string) =>
    weekdays.map(weekday => names[weekday - 1]).join(separator);
  const weekdayList = fc.subarray(ALL_WEEKDAYS, { minLength: 1, maxLength: 3 });
  return fc.oneof(
    fc.tuple(weekdayList, listSeparator).map(([weekdays, separator]) => ({
      weekdays,
      text: printDays(weekdays, separator),
      allowsWeeks: true,
    })),
    fc
      .tuple(
        fc.subarray(ALL_WEEKDAYS, { minLength: 2, maxLength: 2 }),
        rangeSeparator
      )
      .map(([ends, separator]) => ({
        weekdays: ALL_WEEKDAYS.slice(Math.min(...ends) - 1, Math.max(...ends)),
        text: printDays(ends, separator),
        allowsWeeks: false,
      })),
    fc.constantFrom(
      { weekdays: ALL_WEEKDAYS, text: 'DAILY', allowsWeeks: false },
      { weekdays: ALL_WEEKDAYS, text: 'EVERY DAY', allowsWeeks: false },
      {
        weekdays: [1, 3, 5],
        text: printDays([1, 3, 5], '-'),
        allowsWeeks: false,
      },
      {
        weekdays: [1, 2, 3, 4, 5, 6],
        text: `DAILY EXCEPT ${printDays([7], '')}`,
        allowsWeeks: false,
      }
    )
  );
});

const weeks = fc
  .tuple(
    fc.subarray(ALL_WEEKS, { maxLength: 3 }),
    fc.constantFrom(...WEEK_SPELLINGS),
    listSeparator
  )
  .map(([weeksOfMonth, names, separator]) => ({
    weeksOfMonth,
    text: weeksOfMonth
      .map(week => names[ALL_WEEKS.indexOf(week)])
      .join(separator),
  }));

const daysAndWeeks = fc
  .tuple(days, weeks, fc.constantFrom('', ' OF THE MONTH', ' EACH MONTH'))
  .map(
    ([
      { weekdays, text, allowsWeeks },
      { weeksOfMonth, text: weeksText },
      suffix,
    ]) =>
      allowsWeeks && weeksOfMonth.length > 0
        ? {
            fields: { weekdays: [...weekdays], weeksOfMonth },
            text: `${weeksText} ${text}${suffix}`,
          }
        : { fields: { weekdays: [...weekdays], weeksOfMonth: [] }, text }
  );

function printTwelveHourTime(time: moment.Moment): string {
  return time.format(time.minute() === 0 ? 'hA' : 'h:mmA');
}

const timePrinter = fc.constantFrom<(time: moment.Moment) => string>(
  printTwelveHourTime,
  time => time.format('h:mm A'),
  time => printTwelveHourTime(time).replace('M', ''),
  time => printTwelveHourTime(time).replace('M', '.M.'),
  time =>
    printTwelveHourTime(time)
      .replace('12PM', '12 NOON')
      .replace('12AM', 'MIDNIGHT')
);

const timeRange = fc
  .tuple(
    fc.nat(47),
    fc.integer({ min: 1, max: 16 }),
    timePrinter,
    rangeSeparator
  )
  .map(([startHalfHour, halfHourCount, printTime, separator]) => {
    const start = moment.utc(0).add(30 * startHalfHour, 'minutes');
    const end = start.clone().add(30 * halfHourCount, 'minutes');
    return {
      fields: {
        startTime: start.format('HH:mm'),
        endTime: end.format('HH:mm'),
      },
      text: printTime(start) + separator + printTime(end),
    };
  });

const season = fc.oneof(
  fc.constant({ months: [], text: '' }),
  fc
    .tuple(
      fc.nat(11),
      fc.integer({ min: 2, max: 11 }),
      fc.constantFrom('MMM', 'MMMM', 'MMM D', 'MMM. Do', 'MMMM Do', 'M/D'),
      rangeSeparator
    )
    .map(([firstMonthIndex, monthCount, format, separator]) => {
      const start = moment.utc([2026, firstMonthIndex]);
      const end = start.clone().add(monthCount, 'months').subtract(1, 'day');
      const months = Array.from(
        { length: monthCount },
        (_, offset) => ((firstMonthIndex + offset) % 12) + 1
      );
      return {
        months: months.sort((a, b) => a - b),
        text: (
          start.format(format) +
          separator +
          end.format(format)
        ).toUpperCase(),
      };
    })
);

const side = fc.constantFrom(
  { side: 'unknown', text: '' },
  { side: 'thisSide', text: 'THIS SIDE' },
  { side: 'even', text: 'EVEN SIDE' },
  { side: 'odd', text: 'ODD SIDE' },
  { side: 'both', text: 'BOTH SIDES' }
);

const holidayText = fc.constantFrom(
  '',
  'EXCEPT HOLIDAYS',
  'INCLUDING HOLIDAYS'
);
const headingAndFooter = fc.constantFrom(
  ['', ''],
  ['NO PARKING', ''],
  ['NO PARKING', 'STREET CLEANING'],
  ['STREET SWEEPING', 'TOW ZONE']
);

/** The weekend day may be the sweep's or part of the exception, so it gives a warning. */
const AMBIGUOUS_EXCEPTION = /EXCEPT HOLIDAYS (SA|SU)/;

/** A weekly or monthly rule whose parts are printed on separate lines, in any order. */
export const printedRule: fc.Arbitrary<PrintedRule> = fc
  .record({
    daysAndWeeks,
    timeRange,
    season,
    side,
    holidayText,
    headingAndFooter,
  })
  .chain(parts => {
    const rule = {
      ...parts.daysAndWeeks.fields,
      ...parts.timeRange.fields,
      months: [...parts.season.months],
      side: parts.side.side,
      excludeHolidays: parts.holidayText === 'EXCEPT HOLIDAYS',
      sweepDates: [],
    };
    const [heading, footer] = parts.headingAndFooter;
    const body = [
      parts.daysAndWeeks.text,
      parts.timeRange.text,
      parts.season.text,
      parts.side.text,
      parts.holidayText,
    ];
    return fc
      .shuffledSubarray(body, { minLength: body.length })
      .map(bodyLines => ({
        rule,
        lines: [heading, ...bodyLines, footer].filter(line => line !== ''),
      }));
  })
  .filter(({ lines }) => !AMBIGUOUS_EXCEPTION.test(lines.join(' ')));

export const otherSignLines = fc
  .constantFrom(
    '2 HOUR|PARKING|9AM TO 6PM|MON THRU SAT',
    'TOW-AWAY|NO STOPPING|4PM TO 7PM|EXCEPT SAT & SUN',
    'LOADING ZONE|TUES & FRI|6AM-9AM',
    'PERMIT PARKING ONLY|6PM-6AM|DAILY',
    'NO STANDING|ANY TIME',
    'SNOW ROUTE|3AM-7AM|DEC 1 - APR 1'
  )
  .map(text => text.split('|'));
