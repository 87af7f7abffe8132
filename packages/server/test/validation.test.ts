import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import { registerDevice } from './support/device.js';
import {
  createLocation,
  createLocations,
  createRule,
  editLocation,
} from './support/locations.js';
import { startServer } from './support/server.js';

const server = await startServer();
const device = await registerDevice(server);

async function expectRejection(record: { id: unknown }, path: string) {
  const { rejections } = await device.syncPage([record]);
  expect(rejections).toEqual([
    {
      index: 0,
      id: record.id,
      code: 'invalid',
      message: expect.stringMatching(`^${path}[.:]`),
    },
  ]);
}

describe('a synced record', () => {
  it.each([
    ['id', 'not a UUID', 'spot-1'],
    ['id', 'uppercase', 'A0000000-0000-4000-8000-000000000000'],
    ['nickname', 'empty', ''],
    ['nickname', 'over 40 UTF-16 code units', '🚗'.repeat(21)],
    ['nickname', 'U+0000', '\0'],
    ['nickname', 'a lone surrogate', '\ud83d'],
    ['nickname', 'a number', 7],
    ['street', 'absent', undefined],
    ['countryCode', '3 letters', 'USA'],
    ['lat', 'out of range', 90.1],
    ['lon', 'a string', '12'],
    ['timezone', 'not a zone name', '../etc/passwd'],
    ['addressStatus', 'unknown', 'done'],
    ['photoRemoteKey', 'not a UUID', 'photo.jpg'],
    ['rawText', 'too long', 'x'.repeat(10_001)],
    ['rules', 'empty', []],
    ['rules', 'too long', Array(21).fill(createRule())],
    ['rules', 'nested arrays', [[createRule()]]],
    ['parkedHere', 'a string', 'true'],
    ['updatedAt', 'an ISO week date', '2025-W20-2T19:00:00.000Z'],
    ['updatedAt', 'without milliseconds', '2025-05-13T19:00:00Z'],
    ['createdAt', 'not a real date', '2025-02-30T19:00:00.000Z'],
    ['deletedAt', 'not in UTC', '2025-05-13T19:00:00.000+02:00'],
  ])('is rejected when %s is %s', async (field, _description, value) => {
    await expectRejection(createLocation({ [field]: value }), field);
  });

  it.each([
    ['weekdays', 'out of range', [0]],
    ['weekdays', 'not unique', [1, 1]],
    ['weekdays', 'empty without sweepDates', []],
    ['weekdays', 'a million invalid items', Array(1_000_000).fill(9)],
    ['weeksOfMonth', 'zero', [0]],
    ['months', 'absent', undefined],
    ['startTime', 'out of range', '24:00'],
    ['endTime', 'equal to startTime', '08:00'],
    ['side', 'unknown', 'north'],
    ['sweepDates', 'not a real date', ['2025-02-29']],
    ['sweepDates', 'too long', Array(61).fill('2025-05-13')],
  ])(
    'is rejected when a rule’s %s is %s',
    async (field, _description, value) => {
      const rules = [createRule({ [field]: value })];

      await expectRejection(createLocation({ rules }), `rules.0.${field}`);
    }
  );

  it.each([
    [
      'no address or position',
      { street: null, city: null, lat: null, lon: null },
    ],
    ['a zone that the runtime does not know', { timezone: 'America/New_Zone' }],
    ['a zone with an offset in its name', { timezone: 'Etc/GMT+8' }],
    [
      'dates only',
      { rules: [createRule({ weekdays: [], sweepDates: ['2028-02-29'] })] },
    ],
    ['the last week', { rules: [createRule({ weeksOfMonth: [-1] })] }],
    ['an overnight span', { rules: [createRule({ endTime: '02:00' })] }],
  ])('is accepted with %s', async (_description, overrides) => {
    const record = createLocation(overrides);

    await device.syncPage([record]);

    expect(await device.listStoredLocations()).toContainEqual(record);
  });
});

describe('a sync batch', () => {
  it('applies the valid records beside invalid ones', async () => {
    const valid = createLocation();

    const { rejections } = await device.syncPage([null, valid, { id: 7 }]);

    expect(rejections).toMatchObject([
      { index: 0, id: null },
      { index: 2, id: null },
    ]);
    expect(await device.listStoredLocations()).toContainEqual(valid);
  });

  it('rejects the second record with the same id', async () => {
    const record = createLocation();

    const { rejections } = await device.syncPage([
      record,
      editLocation(record),
    ]);

    expect(rejections).toMatchObject([
      { index: 1, message: expect.stringMatching(/^id:/) },
    ]);
  });

  it('does not store unknown keys', async () => {
    const record = createLocation();

    await device.syncPage([{ ...record, photoLocalUri: 'photos/1.jpg' }]);

    expect(await device.listStoredLocations()).toContainEqual(record);
  });

  it('admits 200 records of maximum size', async () => {
    // JSON needs 6 bytes for this control character, the most for a code unit.
    const createText = (length: number) => '\u0001'.repeat(length);
    const rule = createRule({
      id: createText(64),
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      weeksOfMonth: [1, 2, 3, 4, 5, -1],
      months: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
      sweepDates: Array(60).fill('2025-05-13'),
    });
    const records = createLocations(200, {
      nickname: createText(40),
      street: createText(120),
      houseRange: createText(40),
      city: createText(80),
      postcode: createText(16),
      rawText: createText(10_000),
      rules: Array(20).fill(rule),
    });

    const page = await (await registerDevice(server)).syncPage(records);

    expect(page.rejections).toEqual([]);
  });
});

describe('a request body', () => {
  it.each([
    ['/sync', 'cursor', { locations: [] }],
    ['/sync', 'cursor', { cursor: '12', locations: [] }],
    ['/sync', 'locations', { cursor: null, locations: {} }],
    ['/sync', 'locations', { cursor: null, locations: createLocations(201) }],
    ['/sync', 'body', []],
    ['/sync', 'body', '{"cursor":'],
    ['/auth/passkey/options', 'ceremony', { ceremony: 'login' }],
    [
      '/auth/passkey/verify',
      'challengeId',
      { challengeId: '1', credential: {} },
    ],
  ])('to %s gets a 400 that names %s (case %#)', async (path, field, body) => {
    const response = await device.request
      .post(path)
      .type('json')
      .send(body)
      .expect(400);

    expect(response.body.message).toMatch(new RegExp(`^${field}:`));
  });

  it.each([
    ['/sync', 20_000_000],
    ['/auth/passkey/verify', 40_000],
  ])('to %s gets a 413 at %i bytes', async (path, byteCount) => {
    const response = await device.request
      .post(path)
      .send({ padding: 'x'.repeat(byteCount) })
      .expect(413);

    expect(response.body.message).toMatch(/^body: exceeds/);
  });

  it('gets a 415 when it is not JSON', async () => {
    await device.request.post('/sync').type('text').send('cursor').expect(415);
  });

  it('is not awaited from an unauthenticated caller', async () => {
    const request = createRequest(`${server.url}/sync`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Length': 10_000_000,
      },
    });
    request.write('{');

    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(401);
  });
});
