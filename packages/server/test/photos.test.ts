import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createJpeg, type Device, registerDevice } from './support/device.js';
import { startServer } from './support/server.js';

const MAX_BYTES = 2 * 1024 * 1024;
const server = await startServer();
const key = randomUUID();
let device: Device;

beforeEach(async () => {
  device = await registerDevice(server);
});

it('serves a 2 MiB photo to another device of the account', async () => {
  const content = createJpeg(MAX_BYTES, 7);
  await device.putPhoto(key, content).expect(204);
  const tablet = await device.addDevice();

  const { body } = await tablet
    .getPhoto(key)
    .expect('Content-Type', 'image/jpeg');

  expect(content.equals(body)).toBe(true);
});

it('accepts a repeated upload', async () => {
  await device.putPhoto(key).expect(204);

  await device.putPhoto(key).expect(204);
});

it('answers 404 for an unknown key', async () => {
  await device.getPhoto(key).expect(404);
});

it.each([
  ['a key that is not a UUID', 'photo.jpg', createJpeg(), 400, /^key:/],
  ['more than 2 MiB', key, createJpeg(MAX_BYTES + 1), 413, /^body:/],
  ['content that is not a JPEG', key, Buffer.from('<html>'), 400, /^body:/],
  ['an empty body', key, Buffer.alloc(0), 400, /^body:/],
])('refuses %s', async (_description, photoKey, content, status, message) => {
  const { body } = await device.putPhoto(photoKey, content).expect(status);

  expect(body.message).toMatch(message);
});

it('refuses another content type', async () => {
  await device.request
    .put(`/photos/${key}`)
    .type('image/png')
    .send(createJpeg())
    .expect(415);
});

it('refuses a key with invalid percent-encoding', async () => {
  await device.getPhoto('%E0%A4%A').expect(400);
});

describe('an account with 2,000 photos', () => {
  beforeEach(async () => {
    await server.database.query(
      `INSERT INTO photos (account_id, key, content)
       SELECT $1, gen_random_uuid(), $2 FROM generate_series(1, 1999)`,
      [device.userId, createJpeg()]
    );
    await device.putPhoto(key).expect(204);
  });

  it('refuses one more', async () => {
    await device.putPhoto(randomUUID()).expect(409);
  });

  it('still accepts a repeated upload', async () => {
    await device.putPhoto(key).expect(204);
  });
});
