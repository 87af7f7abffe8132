import type { Location } from '../location';
import type { SweepRule } from '../sweepRule';
import { MINUTE_MS, MINUTES_PER_DAY, parseTimeOfDay } from '../time';
import { getEpochDay, getInstantMs, getZone, type Zone } from './epochDay';
import { findHoliday } from './holidays';
import { findSweepDay } from './sweepDays';

export interface Occurrence {
  locationId: string;
  start: string;
  end: string;
}

/** The fields of a location that determine its occurrences. */
export type Schedule = Pick<Location, 'id' | 'rules' | 'timezone'>;

interface Interval {
  startMs: number;
  endMs: number;
}

interface SearchLimits {
  maxCount: number;
  dayCount: number;
}

/** The calendar repeats every 28 years, which covers a 5th weekday in February. */
const MAX_SEARCH_DAY_COUNT = 28 * 366;

/** Returns the first occurrences that end after `now`, one in progress included. */
export function getUpcomingOccurrences(
  location: Schedule,
  now: Date,
  occurrenceCount: number
): Occurrence[] {
  return searchOccurrences(location, now, {
    maxCount: occurrenceCount,
    dayCount: MAX_SEARCH_DAY_COUNT,
  });
}

/** Returns every occurrence that ends after `now` and starts by `latestStart`. */
export function getOccurrencesUntil(
  location: Schedule,
  now: Date,
  latestStart: Date
): Occurrence[] {
  const zone = getZone(location.timezone);
  const dayCount =
    getEpochDay(latestStart.getTime(), zone) - getEpochDay(now.getTime(), zone);
  return searchOccurrences(location, now, {
    maxCount: Infinity,
    dayCount,
  }).filter(({ start }) => Date.parse(start) <= latestStart.getTime());
}

function searchOccurrences(
  location: Schedule,
  now: Date,
  limits: SearchLimits
): Occurrence[] {
  const zone = getZone(location.timezone);
  // An occurrence is identified by its start, so of several rules that start
  // together only the longest is kept.
  return location.rules
    .flatMap(rule => searchRuleIntervals(rule, zone, now.getTime(), limits))
    .sort((a, b) => a.startMs - b.startMs || b.endMs - a.endMs)
    .filter(({ startMs }, index, all) => startMs !== all[index - 1]?.startMs)
    .slice(0, limits.maxCount)
    .map(({ startMs, endMs }) => ({
      locationId: location.id,
      start: new Date(startMs).toISOString(),
      end: new Date(endMs).toISOString(),
    }));
}

function searchRuleIntervals(
  rule: SweepRule,
  zone: Zone,
  nowMs: number,
  { maxCount, dayCount }: SearchLimits
): Interval[] {
  const today = getEpochDay(nowMs, zone);
  const intervals: Interval[] = [];
  // An overnight sweep that started yesterday may still be in progress.
  let firstDay = today - 1;
  while (intervals.length < maxCount) {
    const sweepDay = findSweepDay(rule, firstDay, today + dayCount);
    if (sweepDay === null) {
      break;
    }
    const interval = getInterval(rule, sweepDay, zone);
    const isSkipped =
      rule.excludeHolidays && findHoliday(sweepDay, zone.name)?.isMajor;
    if (interval.endMs > nowMs && !isSkipped) {
      intervals.push(interval);
    }
    firstDay = sweepDay + 1;
  }
  return intervals;
}

function getInterval(rule: SweepRule, sweepDay: number, zone: Zone): Interval {
  const startMinute = parseTimeOfDay(rule.startTime);
  let endMinute = parseTimeOfDay(rule.endTime);
  if (endMinute <= startMinute) {
    endMinute += MINUTES_PER_DAY;
  }
  const startMs = getInstantMs(sweepDay, startMinute, zone);
  const endMs = getInstantMs(sweepDay, endMinute, zone);
  if (endMs > startMs) {
    return { startMs, endMs };
  }
  // Daylight saving skipped the start time and moved it to or past the end.
  return { startMs, endMs: startMs + (endMinute - startMinute) * MINUTE_MS };
}
