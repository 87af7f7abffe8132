import { z } from 'zod';
import { locationSchema } from '../location';

/** A location with its sync flags, stored under one key so they change atomically. */
export const locationRecordSchema = z.object({
  location: locationSchema,
  /** The location has a change that the server has not acknowledged. */
  isDirty: z.boolean(),
  /** The server has acknowledged some version of the location. */
  hasSynced: z.boolean(),
});

export type LocationRecord = z.infer<typeof locationRecordSchema>;
