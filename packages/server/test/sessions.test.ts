import { createHash, randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { type Device, registerDevice } from './support/device.js';
import { startServer } from './support/server.js';
import { backdateRows } from './support/timestamps.js';

const server = await startServer();

function postSync(device: Device) {
  return device.request.post('/sync').send({ cursor: null, locations: [] });
}

it.each([
  ['post', '/sync'],
  ['post', '/auth/signout'],
  ['delete', '/account'],
  ['put', '/photos/key'],
  ['get', '/photos/key'],
] as const)('requires a token for %s %s', async (method, path) => {
  await server.request[method](path).expect(401);
});

it('refuses an unknown token', async () => {
  await server.request
    .post('/sync')
    .auth(randomUUID(), { type: 'bearer' })
    .expect(401);
});

it('stores the hash of a token', async () => {
  const { token, userId } = await registerDevice(server);

  const { rows } = await server.database.query(
    'SELECT token_hash FROM sessions WHERE account_id = $1',
    [userId]
  );

  expect(rows).toEqual([
    { token_hash: createHash('sha256').update(token).digest() },
  ]);
});

it('expires a session after 90 days without use', async () => {
  const device = await registerDevice(server);
  await backdateRows(device, 'sessions', 90);

  await postSync(device).expect(401);
});

it('restarts the 90 days on use', async () => {
  const device = await registerDevice(server);
  await backdateRows(device, 'sessions', 89);
  await postSync(device).expect(200);
  await backdateRows(device, 'sessions', 89);

  await postSync(device).expect(200);
});

it('revokes only the session that signs out', async () => {
  const phone = await registerDevice(server);
  const tablet = await phone.addDevice();

  await phone.request.post('/auth/signout').expect(204);

  await postSync(phone).expect(401);
  await postSync(tablet).expect(200);
});
