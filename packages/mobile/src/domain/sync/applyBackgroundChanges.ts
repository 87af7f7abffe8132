import type { Address, Location } from '../location';
import type { LocationRecord } from './locationRecord';

export type BackgroundChanges = Partial<
  Address & Pick<Location, 'addressStatus' | 'photoRemoteKey'>
>;

/**
 * Applies changes that the driver did not make. `updatedAt` advances by 1 ms
 * instead of to the current time, so the result replaces the version it is based
 * on but loses to an edit or deletion that another device has yet to upload.
 */
export function applyBackgroundChanges(
  record: LocationRecord,
  changes: BackgroundChanges
): LocationRecord {
  let updatedAt = addMillisecond(record.location.updatedAt);
  while (record.unclampedTimes?.includes(updatedAt)) {
    updatedAt = addMillisecond(updatedAt);
  }
  const location = { ...record.location, ...changes, updatedAt };
  return { ...record, location, isDirty: true };
}

function addMillisecond(timestamp: string): string {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}
