// Validates the variables in .env. Release builds also run this in Node, through
// scripts/checkReleaseConfig.ts, so it must not import React Native.

import { z } from 'zod';

interface BuildConfig {
  API_URL: string;
  PASSKEY_DOMAIN: string;
  GOOGLE_MAPS_API_KEY?: string;
}

// These are patterns because `z.url()` depends on the runtime's URL class, and
// React Native's differs from Node's.
const HTTP_URL_PATTERN = /^https?:\/\/[a-z\d.-]+(:\d+)?(\/[\w./-]*)?$/i;
const DOMAIN_PATTERN = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;

const apiUrlSchema = z
  .string({ message: 'is required' })
  .regex(HTTP_URL_PATTERN, 'must be a URL without credentials or a query');

const passkeyDomainSchema = z
  .string({ message: 'is required' })
  .regex(DOMAIN_PATTERN, 'must be a lowercase domain without a scheme or port');

const debugSchema = z.object({
  API_URL: apiUrlSchema.default('http://localhost:3000'),
  PASSKEY_DOMAIN: passkeyDomainSchema
    .or(z.literal('localhost'))
    .default('localhost'),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
});

const releaseSchema = debugSchema.extend({
  API_URL: apiUrlSchema.startsWith('https://', 'must use HTTPS'),
  PASSKEY_DOMAIN: passkeyDomainSchema,
});

/** Treats an empty variable as unset. Throws an error that lists every invalid one. */
export function parseBuildConfig(
  variables: Record<string, string | undefined>,
  buildType: 'debug' | 'release'
): BuildConfig {
  const schema = buildType === 'release' ? releaseSchema : debugSchema;
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(variables).filter(([, value]) => value !== '')
    )
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join('.')} ${message}`
    );
    throw new Error(
      `Invalid ${buildType} configuration in .env: ${problems.join('; ')}`
    );
  }
  return result.data;
}
