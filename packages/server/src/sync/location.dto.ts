import { z } from 'zod';
import { createTextSchema, limitArray } from '../common/validation.js';

const MAX_RULES = 20;
const MAX_SWEEP_DATES = 60;

// PostgreSQL folds a uuid's case, so only the lowercase form round-trips.
const uuidSchema = z
  .uuid()
  .refine(value => value === value.toLowerCase(), 'expected a lowercase UUID');
// The form of Date.toISOString(), in which text order is chronological order.
const timestampSchema = z.iso.datetime({ precision: 3 });
const timeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:mm');
// Syntax only: the app's zone data can be newer than this runtime's.
const timezoneSchema = z
  .string()
  .regex(
    /^[A-Za-z][\w+-]{0,31}(\/[\w+-]{1,32}){0,2}$/,
    'expected an IANA time zone name'
  );

function createSetSchema(
  item: z.ZodNumber,
  maxLength: number
): z.ZodType<number[]> {
  const schema = z
    .array(item)
    .refine(
      items => new Set(items).size === items.length,
      'expected unique items'
    );
  return limitArray(schema, maxLength);
}

const weekOfMonthSchema = z
  .int()
  .min(-1)
  .max(5)
  .refine(week => week !== 0, 'expected 1 to 5, or -1')
  .describe('1 to 5, or -1 for the last.');

const sweepRuleSchema = z
  .object({
    id: createTextSchema(1, 64),
    weekdays: createSetSchema(z.int().min(1).max(7), 7),
    weeksOfMonth: createSetSchema(weekOfMonthSchema, 6),
    startTime: timeSchema,
    endTime: timeSchema,
    months: createSetSchema(z.int().min(1).max(12), 12),
    side: z.enum([
      'left',
      'right',
      'both',
      'unknown',
      'even',
      'odd',
      'thisSide',
    ]),
    excludeHolidays: z.boolean(),
    sweepDates: limitArray(z.array(z.iso.date()), MAX_SWEEP_DATES),
  })
  .refine(rule => rule.startTime !== rule.endTime, {
    path: ['endTime'],
    error: 'must differ from startTime',
  })
  .refine(rule => rule.weekdays.length > 0 || rule.sweepDates.length > 0, {
    path: ['weekdays'],
    error: 'must not be empty when sweepDates is empty',
  })
  .meta({ id: 'SweepRuleDto' });

export const locationSchema = z
  .object({
    id: uuidSchema,
    nickname: createTextSchema(1, 40),
    street: createTextSchema(1, 120).nullable(),
    houseRange: createTextSchema(1, 40).nullable(),
    city: createTextSchema(1, 80).nullable(),
    postcode: createTextSchema(1, 16).nullable(),
    countryCode: z
      .string()
      .regex(/^[A-Za-z]{2}$/, 'expected 2 letters')
      .nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    timezone: timezoneSchema,
    addressStatus: z.enum(['pending', 'resolved', 'manual', 'unavailable']),
    photoRemoteKey: uuidSchema.nullable(),
    rawText: createTextSchema(0, 10_000),
    rules: limitArray(z.array(sweepRuleSchema).min(1), MAX_RULES),
    parkedHere: z.boolean(),
    movedForOccurrence: timestampSchema.nullable(),
    muted: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'LocationDto' });

export type LocationDto = z.infer<typeof locationSchema>;
