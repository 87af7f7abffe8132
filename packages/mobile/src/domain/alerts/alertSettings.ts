import { z } from 'zod';
import { timeOfDaySchema } from '../time';

export const LEAD_MINUTES_OPTIONS = [720, 120, 60, 30];

export const alertSettingsSchema = z.object({
  leadMinutes: z.array(z.number().int().positive()).min(1),
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
  sound: z.boolean(),
  eveningAlertEnabled: z.boolean(),
});

export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  leadMinutes: [720, 60],
  quietStart: null,
  quietEnd: null,
  sound: true,
  eveningAlertEnabled: true,
};
