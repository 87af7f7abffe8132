/** @jest-environment node */

import { DEFAULT_ADDRESS } from '../../test/fakes/FakeGeocoder';
import { setUpLoopbackServer } from '../../test/sync/LoopbackServer';
import { ZodError } from 'zod';
import { createGeocoder } from './createGeocoder';

const server = setUpLoopbackServer();

function lookUpAddress(response) {
  server.response = response;
  return createGeocoder(server.baseUrl).lookUpAddress({
    lat: 37.7593,
    lon: -122.4215,
  });
}

test('returns the address', async () => {
  const body = JSON.stringify(DEFAULT_ADDRESS);

  expect(await lookUpAddress({ status: 200, body })).toEqual(DEFAULT_ADDRESS);
});

test('sends the position without a token', async () => {
  await lookUpAddress({ status: 404 });

  expect(server.lastRequest.url).toBe(
    '/geocode/reverse?lat=37.7593&lon=-122.4215'
  );
  expect(server.lastRequest.headers).not.toHaveProperty('authorization');
});

test('returns null outside the coverage', async () => {
  expect(await lookUpAddress({ status: 404 })).toBeNull();
});

test('rejects when it is rate limited', async () => {
  await expect(lookUpAddress({ status: 429 })).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test('rejects a body that is not an address', async () => {
  await expect(
    lookUpAddress({ status: 200, body: '<html></html>' })
  ).rejects.toThrow(ZodError);
});
