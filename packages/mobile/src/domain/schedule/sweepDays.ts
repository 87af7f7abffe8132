import { LAST_WEEK, type SweepRule } from '../sweepRule';
import { DAY_MS } from '../time';
import { getWeekday, parseIsoDate } from './epochDay';

/**
 * Returns the first epoch day from `firstDay` to `lastDay` on which a sweep of
 * `rule` starts, ignoring holidays.
 */
export function findSweepDay(
  rule: SweepRule,
  firstDay: number,
  lastDay: number
): number | null {
  // Accuracy data sets list recurring rules without `sweepDates`.
  const { sweepDates = [] } = rule;
  const sweepDay =
    sweepDates.length > 0
      ? Math.min(...sweepDates.map(parseIsoDate).filter(day => day >= firstDay))
      : findRecurringDay(rule, firstDay, lastDay);
  return sweepDay <= lastDay ? sweepDay : null;
}

/** Searches month by month, and returns Infinity if no month has a match. */
function findRecurringDay(
  rule: SweepRule,
  firstDay: number,
  lastDay: number
): number {
  let day = firstDay;
  while (day <= lastDay) {
    const date = new Date(day * DAY_MS);
    const month = date.getUTCMonth() + 1;
    const monthStartDay = day - date.getUTCDate() + 1;
    const nextMonthStartDay = Date.UTC(date.getUTCFullYear(), month) / DAY_MS;

    if (isMonthInSeason(rule, month)) {
      for (; day < nextMonthStartDay; day++) {
        if (
          rule.weekdays.includes(getWeekday(day)) &&
          isSweepWeek(rule, day - monthStartDay + 1, nextMonthStartDay - day)
        ) {
          return day;
        }
      }
    }
    day = nextMonthStartDay;
  }
  return Infinity;
}

export function isMonthInSeason(rule: SweepRule, month: number): boolean {
  return rule.months.length === 0 || rule.months.includes(month);
}

function isSweepWeek(
  { weeksOfMonth }: SweepRule,
  dayOfMonth: number,
  daysUntilNextMonth: number
): boolean {
  return (
    weeksOfMonth.length === 0 ||
    weeksOfMonth.includes(Math.ceil(dayOfMonth / 7)) ||
    (weeksOfMonth.includes(LAST_WEEK) && daysUntilNextMonth <= 7)
  );
}
