import { z } from 'zod';
import { MAX_SWEEP_DATE_COUNT } from './limits';
import { timeOfDaySchema } from './time';

/** The `weeksOfMonth` value for "LAST MONDAY of the month". */
export const LAST_WEEK = -1;

export const STREET_SIDES = [
  'unknown',
  'thisSide',
  'both',
  'left',
  'right',
  'even',
  'odd',
] as const;

export const sweepRuleSchema = z.object({
  /** Unique within one location. */
  id: z.string().min(1).max(64),
  /** ISO weekdays: 1 is Monday. */
  weekdays: z.array(z.number().int().min(1).max(7)),
  /** Empty means every week. */
  weeksOfMonth: z.array(
    z.number().int().min(1).max(5).or(z.literal(LAST_WEEK))
  ),
  startTime: timeOfDaySchema,
  /** Before `startTime`, it falls on the next day. */
  endTime: timeOfDaySchema,
  /** Empty means all year. */
  months: z.array(z.number().int().min(1).max(12)),
  /** A label only; it never suppresses an alert. */
  side: z.enum(STREET_SIDES),
  excludeHolidays: z.boolean(),
  /** When not empty, it replaces `weekdays`, `weeksOfMonth` and `months`. */
  sweepDates: z.array(z.string().date()).max(MAX_SWEEP_DATE_COUNT),
});

export type SweepRule = z.infer<typeof sweepRuleSchema>;
export type StreetSide = SweepRule['side'];
