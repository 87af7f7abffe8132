/** @jest-environment node */

import { setUpLoopbackServer } from '../../test/sync/LoopbackServer';
import { createApiClient } from './createApiClient';

const JPEG_BYTES = [0xff, 0xd8, 0xff, 0x00, 0x80];
const server = setUpLoopbackServer();
let apiClient;

beforeEach(() => {
  apiClient = createApiClient(server.baseUrl);
  server.response = { status: 204 };
});

test.each([
  ['signOut', [], 'POST', '/auth/signout'],
  ['deleteAccount', [], 'DELETE', '/account'],
  ['syncLocations', [{ cursor: null, locations: [] }], 'POST', '/sync'],
  ['uploadPhoto', ['key', new ArrayBuffer(1)], 'PUT', '/photos/key'],
  ['downloadPhoto', ['a/b?c'], 'GET', '/photos/a%2Fb%3Fc'],
])(
  '%s sends the bearer token to its route',
  async (methodName, args, method, url) => {
    await apiClient[methodName]('secret', ...args);

    expect(server.lastRequest).toMatchObject({
      method,
      url,
      headers: { authorization: 'Bearer secret' },
    });
  }
);

test.each([
  [
    'getPasskeyOptions',
    'registration',
    '/auth/passkey/options',
    '{"ceremony":"registration"}',
  ],
  [
    'verifyPasskey',
    { challengeId: 'id' },
    '/auth/passkey/verify',
    '{"challengeId":"id"}',
  ],
])(
  '%s exchanges JSON with its route',
  async (methodName, argument, url, body) => {
    server.response = { status: 200, body: '{"field":1}' };

    expect(await apiClient[methodName](argument)).toEqual({ field: 1 });
    expect(server.lastRequest.url).toBe(url);
    expect(server.lastRequest.body.toString()).toBe(body);
  }
);

test('uploadPhoto sends the bytes unchanged as a JPEG', async () => {
  await apiClient.uploadPhoto(
    'secret',
    'key',
    Uint8Array.from(JPEG_BYTES).buffer
  );

  expect(server.lastRequest.headers['content-type']).toBe('image/jpeg');
  expect([...server.lastRequest.body]).toEqual(JPEG_BYTES);
});

test('downloadPhoto returns the bytes unchanged', async () => {
  server.response = { status: 200, body: Buffer.from(JPEG_BYTES) };

  const bytes = await apiClient.downloadPhoto('secret', 'key');

  expect([...new Uint8Array(bytes)]).toEqual(JPEG_BYTES);
});

test('deleteAccount does not take a fallback page as confirmation', async () => {
  server.response = { status: 200, body: '<html></html>' };

  await expect(apiClient.deleteAccount('secret')).rejects.toMatchObject({
    reason: 'unavailable',
  });
});
