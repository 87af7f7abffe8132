import { z } from 'zod';
import { timestampSchema } from '../time';

export const scheduledAlertSchema = z.object({
  id: z.string(),
  kind: z.enum(['sweep', 'refresh']),
  locationId: z.string(),
  occurrenceStart: timestampSchema,
  fireAt: timestampSchema,
  notificationId: z.string(),
  status: z.enum(['scheduled', 'delivered', 'cancelled']),
});

export type ScheduledAlert = z.infer<typeof scheduledAlertSchema>;
