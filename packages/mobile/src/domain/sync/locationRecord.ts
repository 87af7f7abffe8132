import { z } from 'zod';
import { locationSchema } from '../location';
import { timestampSchema } from '../time';

/** A location with its sync flags, stored under one key so they change atomically. */
export const locationRecordSchema = z.object({
  location: locationSchema,
  /** The location has a change that the server has not acknowledged. */
  isDirty: z.boolean(),
  /** The server has acknowledged some version of the location. */
  hasSynced: z.boolean(),
  /**
   * The `updatedAt` of each upload that the server answered with an earlier
   * record. The server ignores another upload with such a time as a retry.
   */
  unclampedTimes: z.array(timestampSchema).optional(),
});

export type LocationRecord = z.infer<typeof locationRecordSchema>;

export function hasUnsyncedChange({
  location,
  isDirty,
  hasSynced,
}: LocationRecord): boolean {
  if (location.deletedAt !== null) {
    return isDirty && hasSynced;
  }
  return (
    isDirty ||
    (location.photoLocalUri !== null && location.photoRemoteKey === null)
  );
}
