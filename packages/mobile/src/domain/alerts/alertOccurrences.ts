// Selects the occurrences that need alerts.

import type { Location } from '../location';
import {
  getOccurrencesUntil,
  getUpcomingOccurrences,
  type Occurrence,
} from '../schedule/occurrences';
import { isMovedFor } from '../schedule/status';

export function hasAlertsEnabled(location: Location): boolean {
  return location.parkedHere && !location.muted && !location.deletedAt;
}

/** Returns the first `count` starts after `afterMs`, except the moved one. */
export function listStartsAfter(
  location: Location,
  afterMs: number,
  count: number
): number[] {
  // Each rule can have one occurrence in progress, and one can be moved.
  const maxExcludedCount =
    location.rules.length + (location.movedForOccurrence ? 1 : 0);
  const occurrences = getUpcomingOccurrences(
    location,
    new Date(afterMs),
    count + maxExcludedCount
  );
  return selectUnmovedStarts(location, occurrences, afterMs).slice(0, count);
}

/** Returns the starts after `afterMs` up to `untilMs`, except the moved one. */
export function listStartsBetween(
  location: Location,
  afterMs: number,
  untilMs: number
): number[] {
  const occurrences = getOccurrencesUntil(
    location,
    new Date(afterMs),
    new Date(untilMs)
  );
  return selectUnmovedStarts(location, occurrences, afterMs);
}

/** True until the occurrence ends: a late alert can still prevent a ticket. */
export function isAlertNeeded(
  location: Location,
  occurrenceStart: string,
  now: Date
): boolean {
  return (
    hasAlertsEnabled(location) &&
    !isMovedFor(location, occurrenceStart) &&
    getOccurrencesUntil(location, now, new Date(occurrenceStart)).some(
      ({ start }) => start === occurrenceStart
    )
  );
}

function selectUnmovedStarts(
  location: Location,
  occurrences: Occurrence[],
  afterMs: number
): number[] {
  return occurrences
    .filter(({ start }) => !isMovedFor(location, start))
    .map(({ start }) => Date.parse(start))
    .filter(startMs => startMs > afterMs);
}
