import moment from 'moment-timezone';
import { z } from 'zod';
import {
  MAX_CITY_LENGTH,
  MAX_HOUSE_RANGE_LENGTH,
  MAX_NICKNAME_LENGTH,
  MAX_POSTCODE_LENGTH,
  MAX_RECOGNIZED_TEXT_LENGTH,
  MAX_RULE_COUNT,
  MAX_STREET_LENGTH,
} from './limits';
import { sweepRuleSchema } from './sweepRule';
import { timestampSchema } from './time';

// moment-timezone treats an unknown zone as UTC, which would shift every sweep.
const timezoneSchema = z
  .string()
  .refine(name => moment.tz.zone(name) !== null, 'Unknown IANA time zone');

export const addressSchema = z.object({
  street: z.string().min(1).max(MAX_STREET_LENGTH).nullable(),
  houseRange: z.string().min(1).max(MAX_HOUSE_RANGE_LENGTH).nullable(),
  city: z.string().min(1).max(MAX_CITY_LENGTH).nullable(),
  postcode: z.string().min(1).max(MAX_POSTCODE_LENGTH).nullable(),
  countryCode: z.string().length(2).nullable(),
});

export const locationSchema = addressSchema.extend({
  id: z.string().uuid(),
  nickname: z.string().min(1).max(MAX_NICKNAME_LENGTH),
  /** `unavailable`: outside the geocoder's coverage, or lookups are off. */
  addressStatus: z.enum(['pending', 'resolved', 'manual', 'unavailable']),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  timezone: timezoneSchema,
  /** Relative to the documents directory, whose path changes on iOS updates. */
  photoLocalUri: z.string().nullable(),
  photoRemoteKey: z.string().uuid().nullable(),
  rawText: z.string().max(MAX_RECOGNIZED_TEXT_LENGTH),
  rules: z.array(sweepRuleSchema).min(1).max(MAX_RULE_COUNT),
  parkedHere: z.boolean(),
  /** The start of the occurrence for which the driver moved the car. */
  movedForOccurrence: timestampSchema.nullable(),
  muted: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export type Address = z.infer<typeof addressSchema>;
export type Location = z.infer<typeof locationSchema>;
export type AddressStatus = Location['addressStatus'];

/**
 * A background write advances `updatedAt` by 1 ms. A driver's edit advances it
 * further, so that it wins a merge against several of them.
 */
const MIN_EDIT_INTERVAL_MS = 10;

/** Returns an `updatedAt` later than the previous one, even if the clock is behind. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: Date): string {
  const updatedAtMs = Math.max(
    now.getTime(),
    Date.parse(previousUpdatedAt) + MIN_EDIT_INTERVAL_MS
  );
  return new Date(updatedAtMs).toISOString();
}
