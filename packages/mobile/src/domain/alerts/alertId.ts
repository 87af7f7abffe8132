// An alert's id is also its notification's id. It encodes the occurrence, so a
// notification can be handled even if its stored record was never written.

import type { PlannedAlert } from './scheduledAlert';

export type AlertKey = Pick<
  PlannedAlert,
  'locationId' | 'occurrenceStart' | 'fireAt'
>;

const ALERT_ID_PATTERN = /^(.+):(\d+):(\d+)$/;

/** Omits the kind, so that a sweep alert replaces the refresh alert at its time. */
export function createAlertId(
  locationId: string,
  startMs: number,
  fireMs: number
): string {
  return `${locationId}:${startMs}:${fireMs}`;
}

/** Returns null for an id that `createAlertId` did not produce. */
export function parseAlertId(alertId: string): AlertKey | null {
  const [, locationId, startMs, fireMs] = ALERT_ID_PATTERN.exec(alertId) ?? [];
  if (!locationId) {
    return null;
  }
  return {
    locationId,
    occurrenceStart: new Date(Number(startMs)).toISOString(),
    fireAt: new Date(Number(fireMs)).toISOString(),
  };
}
