import { z } from 'zod';
import { timestampSchema } from '../time';

export const accountSchema = z.object({
  userId: z.string(),
  /** New at each sign-in, to detect a response from an earlier session. Never sent. */
  sessionId: z.string(),
  signedIn: z.boolean(),
  /** True from a 401 until the driver signs in or dismisses the notice. */
  isSessionExpired: z.boolean(),
  cursor: z.string().nullable(),
  lastSyncAt: timestampSchema.nullable(),
});

export type Account = z.infer<typeof accountSchema>;
