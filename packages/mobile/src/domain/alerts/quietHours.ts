import { getEpochDay, getInstantMs, type Zone } from '../schedule/epochDay';
import { parseTimeOfDay } from '../time';
import type { AlertSettings } from './alertSettings';

export interface QuietInterval {
  startMs: number;
  endMs: number;
}

/**
 * Returns, in order, intervals that include all quiet hours from `fromMs` to
 * `toMs`. An absent bound or equal bounds turn quiet hours off.
 */
export function listQuietIntervals(
  { quietStart, quietEnd }: AlertSettings,
  zone: Zone,
  fromMs: number,
  toMs: number
): QuietInterval[] {
  if (!quietStart || !quietEnd || quietStart === quietEnd) {
    return [];
  }
  const startMinute = parseTimeOfDay(quietStart);
  const endMinute = parseTimeOfDay(quietEnd);
  const endDayOffset = endMinute < startMinute ? 1 : 0;
  const firstDay = getEpochDay(fromMs, zone) - endDayOffset;
  const lastDay = getEpochDay(toMs, zone);

  const intervals: QuietInterval[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    intervals.push({
      startMs: getInstantMs(day, startMinute, zone),
      endMs: getInstantMs(day + endDayOffset, endMinute, zone),
    });
  }
  return intervals;
}

/** Both bounds are exclusive, because alerts are moved onto them. */
export function findEnclosingInterval(
  intervals: QuietInterval[],
  instantMs: number
): QuietInterval | undefined {
  return intervals.find(
    ({ startMs, endMs }) => startMs < instantMs && instantMs < endMs
  );
}
