import type { LocationStatus, SweepStatus } from '../schedule/status';

const STATUSES_BY_URGENCY: SweepStatus[] = [
  'sweeping',
  'soon',
  'moved',
  'clear',
];

/** Sorts by the start of the next sweep. Locations without one come last. */
export function sortByNextSweep(statuses: LocationStatus[]): LocationStatus[] {
  return statuses
    .map(status => ({ status, startMs: getStartMs(status) }))
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ status }) => status);
}

/** Returns the parked location that the Saved summary describes. */
export function findMostUrgentStatus(
  sortedStatuses: LocationStatus[]
): LocationStatus | null {
  for (const urgency of STATUSES_BY_URGENCY) {
    const match = sortedStatuses.find(
      ({ location, status }) => location.parkedHere && status === urgency
    );
    if (match) {
      return match;
    }
  }
  return null;
}

function getStartMs({ occurrence }: LocationStatus): number {
  return occurrence ? Date.parse(occurrence.start) : Number.MAX_SAFE_INTEGER;
}
