import moment from 'moment-timezone';
import type { Occurrence, Schedule } from './occurrences';
import { isMonthInSeason } from './sweepDays';

/** A sweep that began on the season's last night still counts as in season. */
export function isOutOfSeason(
  location: Schedule,
  nextOccurrence: Occurrence,
  now: Date
): boolean {
  const month = moment.tz(now, location.timezone).month() + 1;
  return (
    Date.parse(nextOccurrence.start) > now.getTime() &&
    !location.rules.some(rule => isMonthInSeason(rule, month))
  );
}
