import { DAY_MS } from '../time';
import type { Account } from './account';
import type { LocationRecord } from './locationRecord';

export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function isTombstone(record: LocationRecord): boolean {
  return record.location.deletedAt !== null;
}

/** With an account, signed in or not, a tombstone stays until it is acknowledged. */
export function isExpiredTombstone(
  { location, isDirty }: LocationRecord,
  account: Account | null,
  now: Date
): boolean {
  if (location.deletedAt === null || (isDirty && account !== null)) {
    return false;
  }
  const ageMs = now.getTime() - Date.parse(location.deletedAt);
  return ageMs >= TOMBSTONE_RETENTION_MS;
}
