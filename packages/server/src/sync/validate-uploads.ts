import { z } from 'zod';
import { formatIssues } from '../common/validation.js';
import { type LocationDto, locationSchema } from './location.dto.js';
import type { SyncRejectionDto } from './sync.dto.js';

export interface Upload {
  /** The record's index in the request. */
  index: number;
  record: LocationDto;
}

export interface ValidatedBatch {
  uploads: Upload[];
  rejections: SyncRejectionDto[];
}

const identifiedSchema = z.object({ id: z.string().max(64) });

export function validateUploads(inputs: unknown[]): ValidatedBatch {
  const uploadsById = new Map<string, Upload>();
  const rejections: SyncRejectionDto[] = [];

  for (const [index, input] of inputs.entries()) {
    const result = locationSchema.safeParse(input);
    if (result.success && !uploadsById.has(result.data.id)) {
      uploadsById.set(result.data.id, { index, record: result.data });
    } else {
      rejections.push({
        index,
        id: identifiedSchema.safeParse(input).data?.id ?? null,
        code: 'invalid',
        message: result.success
          ? 'id: duplicates an earlier record of this request'
          : formatIssues(result.error),
      });
    }
  }
  return { uploads: [...uploadsById.values()], rejections };
}
