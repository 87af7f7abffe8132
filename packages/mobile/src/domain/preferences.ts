import { z } from 'zod';

export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** The driver's answer to "Fill in addresses automatically?". */
  addressLookup: z.enum(['undetermined', 'allowed', 'declined']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  addressLookup: 'undetermined',
};
