import { BadRequestException } from '@nestjs/common';
import { createZodValidationPipe } from 'nestjs-zod';
import { z } from 'zod';

const MAX_REPORTED_ISSUES = 10;

/** Formats issues as "rules.0.startTime: expected HH:mm; nickname: ...". */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}

/** Returns the parsed `input`, or throws a 400 that names the invalid fields. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new BadRequestException(formatIssues(result.error));
  }
  return result.data;
}

export const ValidationPipe = createZodValidationPipe({
  createValidationException: error =>
    new BadRequestException(formatIssues(error as z.ZodError)),
});

/** Text that PostgreSQL can store. Lengths count UTF-16 code units. */
export function createTextSchema(
  minLength: number,
  maxLength: number
): z.ZodString {
  return z
    .string()
    .refine(
      value => value.length >= minLength && value.length <= maxLength,
      `expected ${minLength} to ${maxLength} UTF-16 code units`
    )
    .refine(
      value => value.isWellFormed() && !value.includes('\0'),
      'must not contain U+0000 or a lone surrogate'
    )
    .meta({ minLength, maxLength });
}

/**
 * Limits `schema` to `maxLength` items. Zod validates every item before it
 * checks the length, so an oversized array is first cut to one excess item.
 */
export function limitArray<T extends z.ZodType>(
  schema: z.ZodArray<T>,
  maxLength: number
): z.ZodType<z.output<T>[]> {
  return z
    .preprocess(
      value =>
        Array.isArray(value)
          ? (value as unknown[]).slice(0, maxLength + 1)
          : value,
      schema.max(maxLength)
    )
    .nonoptional();
}
