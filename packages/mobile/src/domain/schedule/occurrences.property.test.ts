import fc from 'fast-check';
import moment from 'moment-timezone';
import { RRule, Weekday } from 'rrule';
import { buildLocation, buildRule } from '../../../test/builders';
import { DAY_MS } from '../time';
import { getUpcomingOccurrences } from './occurrences';

const OCCURRENCE_COUNT = 8;

// At least two hours apart, so that no clock change reverses a start and an end.
const TIMES_OF_DAY = [
  '00:00',
  '02:30',
  '06:00',
  '08:15',
  '12:00',
  '19:00',
  '22:00',
];

const ruleArbitrary = fc
  .record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    weeksOfMonth: fc.subarray([1, 2, 3, 4, 5, -1]),
    months: fc.oneof(
      fc.constant([]),
      fc.subarray([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], { minLength: 2 })
    ),
    times: fc.shuffledSubarray(TIMES_OF_DAY, { minLength: 2, maxLength: 2 }),
  })
  .map(({ times, ...fields }) =>
    buildRule({ ...fields, startTime: times[0], endTime: times[1] })
  );

const locationArbitrary = fc
  .record({
    rules: fc.array(ruleArbitrary, { minLength: 1, maxLength: 3 }),
    timezone: fc.constantFrom(
      'America/Los_Angeles',
      'America/Phoenix',
      'America/Santiago',
      'Europe/London',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Auckland'
    ),
  })
  .map(buildLocation);

const nowArbitrary = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});

/** `rrule` selects the dates, and moment converts them to instants. */
function listRuleOccurrences(rule, { id, timezone }, now) {
  const today = moment.tz(now, timezone).format('YYYY-MM-DD');
  const dates = new RRule({
    freq: RRule.MONTHLY,
    dtstart: new Date(Date.parse(today) - DAY_MS),
    // Yesterday's and today's occurrences may have ended.
    count: OCCURRENCE_COUNT + 2,
    bymonth: rule.months,
    byweekday: rule.weekdays.flatMap(weekday =>
      rule.weeksOfMonth.length > 0
        ? rule.weeksOfMonth.map(week => new Weekday(weekday - 1, week))
        : new Weekday(weekday - 1)
    ),
  }).all();
  const getInstant = (dateMs, time) =>
    moment
      .tz(`${moment.utc(dateMs).format('YYYY-MM-DD')} ${time}`, timezone)
      .toISOString();
  const endOffsetMs = rule.endTime < rule.startTime ? DAY_MS : 0;

  return dates.map(date => ({
    locationId: id,
    start: getInstant(date.getTime(), rule.startTime),
    end: getInstant(date.getTime() + endOffsetMs, rule.endTime),
  }));
}

function listExpectedOccurrences(location, now) {
  const occurrences = location.rules
    .flatMap(rule => listRuleOccurrences(rule, location, now))
    .filter(({ end }) => end > now.toISOString())
    .sort((a, b) => (a.start + a.end).localeCompare(b.start + b.end));
  const longestByStart = new Map(
    occurrences.map(occurrence => [occurrence.start, occurrence])
  );
  return [...longestByStart.values()].slice(0, OCCURRENCE_COUNT);
}

test('getUpcomingOccurrences agrees with rrule', () => {
  fc.assert(
    fc.property(locationArbitrary, nowArbitrary, (location, now) => {
      expect(getUpcomingOccurrences(location, now, OCCURRENCE_COUNT)).toEqual(
        listExpectedOccurrences(location, now)
      );
    }),
    { seed: 20260513, numRuns: 1000 }
  );
});
