import { parseTimeOfDay } from '../time';
import { getEpochDay, getInstantMs, getZone } from './epochDay';
import { findHoliday } from './holidays';
import {
  getOccurrencesUntil,
  type Occurrence,
  type Schedule,
} from './occurrences';
import { findSweepDay } from './sweepDays';

interface SkippedSweep {
  occurrence: Occurrence;
  holidayName: string;
}

/** Returns the sweeps up to `latestStart` that `excludeHolidays` removes. */
export function getSkippedSweeps(
  location: Schedule,
  now: Date,
  latestStart: Date
): SkippedSweep[] {
  const zone = getZone(location.timezone);
  const remainingStarts = new Set(
    getOccurrencesUntil(location, now, latestStart).map(({ start }) => start)
  );
  const rules = location.rules
    .filter(rule => rule.excludeHolidays)
    .map(rule => ({ ...rule, excludeHolidays: false }));

  return getOccurrencesUntil({ ...location, rules }, now, latestStart)
    .filter(({ start }) => !remainingStarts.has(start))
    .flatMap(occurrence => {
      const day = getEpochDay(Date.parse(occurrence.start), zone);
      const holiday = findHoliday(day, location.timezone);
      return holiday ? { occurrence, holidayName: holiday.name } : [];
    });
}

/**
 * Returns the holiday for which the sweep at `occurrenceStart` may be
 * suspended: its sign excepts holidays, but cities differ on this one.
 */
export function findSuspensionHolidayName(
  location: Schedule,
  occurrenceStart: string
): string | null {
  const zone = getZone(location.timezone);
  const startMs = Date.parse(occurrenceStart);
  const day = getEpochDay(startMs, zone);
  const excludesHolidays = location.rules
    .filter(
      rule =>
        findSweepDay(rule, day, day) !== null &&
        getInstantMs(day, parseTimeOfDay(rule.startTime), zone) === startMs
    )
    .every(rule => rule.excludeHolidays);
  return excludesHolidays
    ? (findHoliday(day, location.timezone)?.name ?? null)
    : null;
}
