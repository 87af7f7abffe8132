import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { parseServerConfig } from '../src/config/environment.js';

const PRODUCTION = {
  DATABASE_URL: 'postgres://app:secret@db.example.com/app',
  WEBAUTHN_RP_ID: 'example.com',
  WEBAUTHN_ORIGINS: 'https://example.com, https://api.example.com',
};

it('needs no variable in development', () => {
  expect(parseServerConfig({ NODE_ENV: 'development' })).toMatchObject({
    PORT: 3000,
    WEBAUTHN_RP_ID: 'localhost',
    CORS_ORIGINS: ['http://localhost:8081'],
  });
});

it.each(['production', 'dev', '', undefined])(
  'has no development defaults when NODE_ENV is %j',
  NODE_ENV => {
    expect(() => parseServerConfig({ NODE_ENV })).toThrow(
      /DATABASE_URL.*WEBAUTHN_RP_ID.*WEBAUTHN_ORIGINS/
    );
  }
);

it('allows only the configured origins in production', () => {
  expect(parseServerConfig(PRODUCTION)).toMatchObject({
    WEBAUTHN_ORIGINS: ['https://example.com', 'https://api.example.com'],
    CORS_ORIGINS: [],
  });
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/app'],
  ['PORT', 'http'],
  ['WEBAUTHN_RP_ID', 'https://example.com'],
  ['WEBAUTHN_ORIGINS', 'https://example.com/'],
  ['CORS_ORIGINS', '*'],
  ['IOS_APP_IDS', 'app.curbclock'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['TRUSTED_PROXIES', 'true'],
  ['RATE_LIMIT_AUTH', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseServerConfig({ ...PRODUCTION, [name]: value })).toThrow(
    name
  );
});

it('documents every variable in .env.example', async () => {
  const example = await readFile(
    new URL('../.env.example', import.meta.url),
    'utf8'
  );
  const names = Object.keys(parseServerConfig(PRODUCTION));

  expect(names.filter(name => !example.includes(`${name}=`))).toEqual([]);
});
