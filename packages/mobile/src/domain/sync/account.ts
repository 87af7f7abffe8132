import { z } from 'zod';
import { timestampSchema } from '../time';

export const accountSchema = z.object({
  userId: z.string(),
  signedIn: z.boolean(),
  cursor: z.string().nullable(),
  lastSyncAt: timestampSchema.nullable(),
});

export type Account = z.infer<typeof accountSchema>;
