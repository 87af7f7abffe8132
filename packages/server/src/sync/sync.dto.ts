import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { limitArray } from '../common/validation.js';
import { locationSchema } from './location.dto.js';

export const PAGE_SIZE = 200;

const cursorSchema = z.string().max(200).describe('Opaque to the client.');
const locationsSchema = z.array(locationSchema).max(PAGE_SIZE);

const rejectionSchema = z
  .object({
    index: z
      .int()
      .min(0)
      .max(PAGE_SIZE - 1),
    id: z.string().nullable(),
    code: z.enum(['invalid', 'limitExceeded']),
    message: z.string(),
  })
  .meta({ id: 'SyncRejectionDto' });

export type SyncRejectionDto = z.infer<typeof rejectionSchema>;

/** The request as documented. */
export class SyncRequestDto extends createZodDto(
  z.object({ cursor: cursorSchema.nullable(), locations: locationsSchema })
) {}

/**
 * The request as the pipe validates it. Records are validated one by one
 * afterwards, so that an invalid record does not block the rest of its batch.
 */
export class SyncEnvelopeDto extends createZodDto(
  SyncRequestDto.schema.extend({
    locations: limitArray(z.array(z.unknown()), PAGE_SIZE),
  })
) {}

export class SyncResponseDto extends createZodDto(
  z.object({
    locations: locationsSchema.describe(
      'The stored record for each losing or clamped write, then the changes after the cursor.'
    ),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    isSnapshot: z
      .boolean()
      .describe(
        'True on every page of a full snapshot. Uploaded records were ignored.'
      ),
    rejections: z.array(rejectionSchema),
    shouldReupload: z
      .boolean()
      .optional()
      .describe(
        'Present and true when the server may have lost acknowledged writes, as after a database restore. The client should upload all of its records again.'
      ),
  })
) {}
