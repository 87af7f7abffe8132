/** @jest-environment node */

import { setUpLoopbackServer } from '../../test/sync/LoopbackServer';
import { MINUTE_MS } from '../domain/time';
import { createHttpClient } from './createHttpClient';

const server = setUpLoopbackServer();

function sendRequest(timeoutMs = MINUTE_MS) {
  return createHttpClient(server.baseUrl, timeoutMs).get('/');
}

test.each([
  [400, 'refused'],
  [401, 'unauthorized'],
  [404, 'notFound'],
  [408, 'timeout'],
  [413, 'refused'],
  [429, 'unavailable'],
  [503, 'unavailable'],
])('status %i rejects with reason %s', async (status, reason) => {
  server.response = { status };

  await expect(sendRequest()).rejects.toMatchObject({ reason });
});

test('a request that is never answered rejects with reason timeout', async () => {
  await expect(sendRequest(1)).rejects.toMatchObject({ reason: 'timeout' });
});

test('a dropped connection rejects with reason network', async () => {
  server.dropNextConnection();

  await expect(sendRequest()).rejects.toMatchObject({ reason: 'network' });
});
