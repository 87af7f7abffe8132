import { z } from 'zod';
import { timestampSchema } from '../time';

export const scheduledAlertSchema = z.object({
  id: z.string(),
  /** `refresh`: the only alert of a sweep beyond the window or the cap. */
  kind: z.enum(['sweep', 'refresh']),
  /** The rule that determined `fireAt`. */
  reason: z.enum(['leadTime', 'evening', 'quietHours', 'fallback']),
  locationId: z.string(),
  occurrenceStart: timestampSchema,
  fireAt: timestampSchema,
  notificationId: z.string(),
  /** A canceled alert is removed, so it has no status. */
  status: z.enum(['scheduled', 'delivered']),
});

/** An alert that the OS accepted. */
export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;
export type AlertKind = ScheduledAlert['kind'];
export type AlertReason = ScheduledAlert['reason'];

export type PlannedAlert = Omit<ScheduledAlert, 'notificationId' | 'status'>;
