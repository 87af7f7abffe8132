import { parseBuildConfig } from './parseBuildConfig';

const releaseVariables = {
  API_URL: 'https://api.example.com',
  PASSKEY_DOMAIN: 'api.example.com',
  GOOGLE_MAPS_API_KEY: 'maps-key',
};

test('a debug build defaults to the local server', () => {
  expect(parseBuildConfig({}, 'debug')).toEqual({
    API_URL: 'http://localhost:3000',
    PASSKEY_DOMAIN: 'localhost',
  });
});

test('a debug build accepts HTTP and localhost', () => {
  const variables = {
    API_URL: 'http://192.168.1.20:3000',
    PASSKEY_DOMAIN: 'localhost',
  };

  expect(parseBuildConfig(variables, 'debug')).toEqual(variables);
});

test('an empty variable is unset', () => {
  expect(
    parseBuildConfig({ GOOGLE_MAPS_API_KEY: '' }, 'debug').GOOGLE_MAPS_API_KEY
  ).toBeUndefined();
});

test('a release build accepts HTTPS and a domain', () => {
  expect(parseBuildConfig(releaseVariables, 'release')).toEqual(
    releaseVariables
  );
});

test('a release build has no defaults', () => {
  expect(() => parseBuildConfig({}, 'release')).toThrow(
    'API_URL is required; PASSKEY_DOMAIN is required'
  );
});

test.each([
  ['API_URL', 'http://api.example.com'],
  ['API_URL', 'api.example.com'],
  ['API_URL', 'https://'],
  ['API_URL', 'https://user:password@api.example.com'],
  ['API_URL', 'https://api.example.com # production'],
  ['PASSKEY_DOMAIN', 'localhost'],
  ['PASSKEY_DOMAIN', '192.168.1.20'],
  ['PASSKEY_DOMAIN', 'https://example.com'],
  ['PASSKEY_DOMAIN', 'example.com:443'],
])('a release build rejects %s=%s', (name, value) => {
  expect(() =>
    parseBuildConfig({ ...releaseVariables, [name]: value }, 'release')
  ).toThrow(`${name} must`);
});
