import type { Location } from '../location';
import type { Position } from '../position';
import { getLocationStatus, type LocationStatus } from '../schedule/status';
import { getDistanceMeters } from './distance';
import { sortByNextSweep } from './sortStatuses';

interface ParkingCandidate extends LocationStatus {
  distanceMeters: number | null;
  /** Zero during a sweep; Infinity without an upcoming one. */
  freeDurationMs: number;
}

/**
 * Orders locations for re-parking: nearest first, or longest free first without
 * a distance. Locations being swept come last.
 */
export function rankParkingCandidates(
  locations: Location[],
  origin: Position | null,
  now: Date
): ParkingCandidate[] {
  // Parking clears Moved, so it must not hide a sweep here.
  const statuses = locations.map(location =>
    getLocationStatus({ ...location, movedForOccurrence: null }, now)
  );
  const candidates = sortByNextSweep(statuses)
    .reverse()
    .map(status => ({
      ...status,
      distanceMeters: getDistanceMeters(status.location, origin),
      freeDurationMs: status.occurrence
        ? Math.max(0, Date.parse(status.occurrence.start) - now.getTime())
        : Infinity,
    }))
    .sort(
      (a, b) =>
        (a.distanceMeters ?? Number.MAX_SAFE_INTEGER) -
        (b.distanceMeters ?? Number.MAX_SAFE_INTEGER)
    );
  return [
    ...candidates.filter(({ freeDurationMs }) => freeDurationMs > 0),
    ...candidates.filter(({ freeDurationMs }) => freeDurationMs === 0),
  ];
}
