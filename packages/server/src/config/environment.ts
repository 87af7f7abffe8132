// Validation of environment variables. docs/server.md describes each one.
import { z } from 'zod';
import { formatIssues } from '../common/validation.js';

const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'postgres://curbclock:curbclock@localhost:5432/curbclock',
  WEBAUTHN_RP_ID: 'localhost',
  WEBAUTHN_ORIGINS: 'http://localhost:8081',
  CORS_ORIGINS: 'http://localhost:8081',
};

const requiredSchema = z.string('required unless NODE_ENV is development');
const listSchema = requiredSchema.transform(value =>
  value.split(',').map(item => item.trim())
);
const originsSchema = listSchema.pipe(
  z.array(
    z
      .string()
      .refine(
        value => URL.canParse(value) && new URL(value).origin === value,
        'expected an origin such as https://example.com, with no path'
      )
  )
);
const appIdSchema = z
  .string()
  .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>');
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'expected a SHA-256 digest in colon-separated hex'
  );
const rateLimitSchema = z.coerce.number().int().positive();

const databaseSchema = z.object({
  DATABASE_URL: requiredSchema.pipe(
    z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' })
  ),
});

const serverSchema = databaseSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  WEBAUTHN_RP_ID: requiredSchema.pipe(z.hostname()),
  WEBAUTHN_ORIGINS: originsSchema,
  CORS_ORIGINS: originsSchema.default([]),
  IOS_APP_IDS: listSchema.pipe(z.array(appIdSchema)).default([]),
  ANDROID_PACKAGE_NAME: z.string().default('app.curbclock'),
  ANDROID_CERT_FINGERPRINTS: listSchema
    .pipe(z.array(fingerprintSchema))
    .default([]),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected an IP address or a CIDR range'
        )
      )
    )
    .default([]),
  RATE_LIMIT_DEFAULT: rateLimitSchema.default(600),
  RATE_LIMIT_AUTH: rateLimitSchema.default(30),
  RATE_LIMIT_GEOCODE: rateLimitSchema.default(60),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type ServerConfig = z.infer<typeof serverSchema>;

function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: NodeJS.ProcessEnv
): T {
  // An unset or misspelled NODE_ENV means production.
  const hasDefaults =
    environment.NODE_ENV === 'development' || environment.NODE_ENV === 'test';
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value
  );
  const result = schema.safeParse({
    ...(hasDefaults ? DEVELOPMENT_DEFAULTS : {}),
    ...Object.fromEntries(nonEmptyEntries),
  });
  if (!result.success) {
    throw new Error(
      `Invalid configuration. ${formatIssues(result.error)}. See packages/server/.env.example.`
    );
  }
  return result.data;
}

export function parseServerConfig(
  environment: NodeJS.ProcessEnv
): ServerConfig {
  return parseEnvironment(serverSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}
