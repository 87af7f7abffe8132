// Tests of how much a schedule resembles a sweep, for the poles on which wording
// alone does not identify the sweeping sign.

import { getDurationMinutes, isUnusuallyLong } from '../timeRange';
import type { ParsedSchedule } from './parsedRule';

/** Rush-hour and overnight bans take more of the week than most sweeps do. */
const MAX_TYPICAL_WEEKLY_MINUTES = 9 * 60;
const WORKDAY_MINUTES = 8 * 60;
const NIGHT_SWEEP_END_TIME = '08:00';
const JANUARY = 1;
const SUMMER_MONTHS = [6, 7, 8];

type Schedule = Pick<ParsedSchedule, 'parsedRules'>;

export function isTypicalSweep({ parsedRules }: Schedule): boolean {
  return parsedRules.every(
    ({ rule }) =>
      getDurationMinutes(rule) * rule.weekdays.length <=
      MAX_TYPICAL_WEEKLY_MINUTES
  );
}

export function isNightSweep({ parsedRules }: Schedule): boolean {
  return parsedRules.every(
    ({ rule }) => rule.endTime <= NIGHT_SWEEP_END_TIME && !isUnusuallyLong(rule)
  );
}

/** A winter season is more often a snow ban's, or the months without sweeping. */
export function isWinterOnly({ parsedRules }: Schedule): boolean {
  return parsedRules.every(
    ({ rule }) =>
      rule.months.includes(JANUARY) &&
      !rule.months.some(month => SUMMER_MONTHS.includes(month))
  );
}

export function isShorterThanWorkday({ parsedRules }: Schedule): boolean {
  return parsedRules.every(
    ({ rule }) => getDurationMinutes(rule) < WORKDAY_MINUTES
  );
}

/** "MON-FRI 4-6PM" with "WED 9-11AM" suggests two signs rather than one. */
export function hasNestedWeekdays({ parsedRules }: Schedule): boolean {
  const weekdayLists = parsedRules.map(({ rule }) => rule.weekdays);
  return weekdayLists.some(inner =>
    weekdayLists.some(
      outer =>
        outer.length > inner.length &&
        inner.some(weekday => outer.includes(weekday))
    )
  );
}

export function hasEqualDuration(schedules: Schedule[]): boolean {
  const durations = schedules.map(
    ({ parsedRules: [parsedRule] }) =>
      parsedRule && getDurationMinutes(parsedRule.rule)
  );
  return new Set(durations).size === 1;
}
