import { SchedulerRegistry } from '@nestjs/schedule';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { type Device, registerDevice } from './support/device.js';
import {
  createLocation,
  createLocations,
  createTombstone,
} from './support/locations.js';
import { startServer } from './support/server.js';
import { backdateRows } from './support/timestamps.js';

const server = await startServer();
const secondServer = await startServer();
const key = randomUUID();
const location = createLocation({ photoRemoteKey: key });
let device: Device;

beforeEach(async () => {
  device = await registerDevice(server);
  await device.putPhoto(key).expect(204);
});

async function purgeAfterDays(dayCount: number) {
  await backdateRows(device, 'locations', dayCount);
  await backdateRows(device, 'photos', dayCount);
  await server.runPurge();
}

describe('tombstones', () => {
  it('are kept for 30 days from their receipt, whatever deletedAt says', async () => {
    await device.syncPage([createTombstone(location)]);

    await purgeAfterDays(29);

    expect(await device.listStoredLocations()).toHaveLength(1);
  });

  it('are deleted after 30 days, unlike live locations', async () => {
    await device.syncPage([location, createTombstone(createLocation())]);

    await purgeAfterDays(31);

    expect(await device.listStoredLocations()).toEqual([location]);
  });
});

describe('a photo', () => {
  it('is kept for 30 days without a reference', async () => {
    await purgeAfterDays(29);

    await device.getPhoto(key).expect(200);
  });

  it('is deleted after 30 days when only another account uses its key', async () => {
    await (await registerDevice(server)).syncPage([location]);

    await purgeAfterDays(31);

    await device.getPhoto(key).expect(404);
  });

  it('is kept while a location references it', async () => {
    await device.syncPage([location]);

    await purgeAfterDays(365);

    await device.getPhoto(key).expect(200);
  });

  it('is deleted 30 days after it loses its reference', async () => {
    await device.syncPage([location]);
    await purgeAfterDays(365);
    await device.syncPage([createTombstone(location)]);

    await purgeAfterDays(0);
    await device.getPhoto(key).expect(200);
    await purgeAfterDays(31);
    await device.getPhoto(key).expect(404);
  });
});

it('deletes expired sessions only', async () => {
  await backdateRows(device, 'sessions', 91);
  const tablet = await device.addDevice();

  await server.runPurge();

  const { rowCount } = await server.database.query(
    'SELECT FROM sessions WHERE account_id = $1',
    [device.userId]
  );
  expect(rowCount).toBe(1);
  await tablet.getPhoto(key).expect(200);
});

it('deletes expired challenges only', async () => {
  await server.database.query(
    `DELETE FROM challenges;
     INSERT INTO challenges (challenge, expires_at)
     VALUES ('expired', now()), ('active', now() + interval '5 minutes')`
  );

  await server.runPurge();

  const { rows } = await server.database.query(
    'SELECT challenge FROM challenges'
  );
  expect(rows).toEqual([{ challenge: 'active' }]);
});

it('keeps an account’s counters exact when two instances purge at once', async () => {
  await device.syncPage(createLocations(50).map(createTombstone));
  await backdateRows(device, 'locations', 31);

  await Promise.all([
    server.runPurge(),
    secondServer.runPurge(),
    device.syncPage([location]),
  ]);

  const { rows } = await server.database.query(
    'SELECT purged_revision, stored_location_count FROM accounts WHERE id = $1',
    [device.userId]
  );
  expect(rows).toEqual([{ purged_revision: 50, stored_location_count: 1 }]);
});

it('is scheduled to run within an hour', () => {
  const job = server.app.get(SchedulerRegistry).getCronJob('purge');

  expect(job.isActive).toBe(true);
  expect(job.nextDate().toMillis() - Date.now()).toBeLessThanOrEqual(3_600_000);
});
