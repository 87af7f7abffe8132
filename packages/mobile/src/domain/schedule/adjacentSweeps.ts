import { HOUR_MS } from '../time';
import {
  getUpcomingOccurrences,
  type Occurrence,
  type Schedule,
} from './occurrences';

const RECENT_SWEEP_THRESHOLD_MS = 3 * HOUR_MS;

/** Returns when the curb is free again: after `occurrence` and the sweeps that overlap it. */
export function getSweepingEnd(
  location: Schedule,
  occurrence: Occurrence
): string {
  const candidates = getUpcomingOccurrences(
    location,
    new Date(occurrence.end),
    location.rules.length
  );
  let sweepingEnd = occurrence.end;
  for (const { start, end } of candidates) {
    if (start <= sweepingEnd && end > sweepingEnd) {
      sweepingEnd = end;
    }
  }
  return sweepingEnd;
}

export function hasSweepEndedRecently(location: Schedule, now: Date): boolean {
  const thresholdTime = new Date(now.getTime() - RECENT_SWEEP_THRESHOLD_MS);
  return getUpcomingOccurrences(location, thresholdTime, 1).some(
    ({ end }) => Date.parse(end) <= now.getTime()
  );
}
