import type { Location } from '../location';
import { DAY_MS } from '../time';
import { getEpochDay, getInstantMs, getZone } from './epochDay';
import { getUpcomingOccurrences, type Occurrence } from './occurrences';

export type SweepStatus = 'clear' | 'soon' | 'sweeping' | 'moved';

/** A location's state at one instant. */
export interface LocationStatus {
  location: Location;
  status: SweepStatus;
  /** The next sweep, or the one in progress. Null if none is upcoming. */
  occurrence: Occurrence | null;
}

export const SOON_THRESHOLD_MS = DAY_MS;

export function getLocationStatus(
  location: Location,
  now: Date
): LocationStatus {
  const [occurrence = null] = getUpcomingOccurrences(location, now, 1);
  const status = occurrence
    ? getSweepStatus(location, occurrence, now)
    : 'clear';
  return { location, status, occurrence };
}

export function isMovedFor(
  { movedForOccurrence }: Pick<Location, 'movedForOccurrence'>,
  occurrenceStart: string
): boolean {
  return movedForOccurrence
    ? Date.parse(movedForOccurrence) === Date.parse(occurrenceStart)
    : false;
}

function getSweepStatus(
  location: Location,
  occurrence: Occurrence,
  now: Date
): SweepStatus {
  if (isMovedFor(location, occurrence.start)) {
    return 'moved';
  }
  const remainingMs = Date.parse(occurrence.start) - now.getTime();
  if (remainingMs <= 0) {
    return 'sweeping';
  }
  return remainingMs <= SOON_THRESHOLD_MS ? 'soon' : 'clear';
}

/**
 * Returns the next instant at which the status or a relative day such as
 * "Tomorrow" changes. Until then only the countdown needs to render again.
 */
export function getStatusExpiryMs(
  { location, occurrence }: LocationStatus,
  now: Date
): number {
  const nowMs = now.getTime();
  const zone = getZone(location.timezone);
  const midnightMs = getInstantMs(getEpochDay(nowMs, zone) + 1, 0, zone);
  if (!occurrence) {
    return midnightMs;
  }
  const startMs = Date.parse(occurrence.start);
  const changeTimesMs = [
    startMs - SOON_THRESHOLD_MS,
    startMs,
    Date.parse(occurrence.end),
  ];
  return Math.min(midnightMs, ...changeTimesMs.filter(time => time > nowMs));
}
