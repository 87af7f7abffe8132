import { describe, expect, it } from 'vitest';
import { SessionsService } from '../src/auth/sessions.service.js';
import type { LocationDto } from '../src/sync/location.dto.js';
import { SyncService } from '../src/sync/sync.service.js';
import { type Device, registerDevice } from './support/device.js';
import {
  createLocation,
  createLocations,
  createTombstone,
} from './support/locations.js';
import { startServer } from './support/server.js';
import { purgeTombstones } from './support/timestamps.js';

const ROUND_COUNT = 25;
const firstServer = await startServer();
const secondServer = await startServer();

async function createDevices() {
  const first = await registerDevice(firstServer);
  return [
    first,
    await first.addDevice(secondServer),
    await first.addDevice(firstServer),
    await first.addDevice(secondServer),
  ] as const;
}

function getLatestById(records: LocationDto[]) {
  const sorted = records.toSorted((first, second) =>
    first.updatedAt.localeCompare(second.updatedAt)
  );
  return Object.fromEntries(sorted.map(record => [record.id, record]));
}

/** Each batch adds a location and edits every shared one at a unique time. */
function createBatches(shared: LocationDto[], deviceIndex: number) {
  return Array.from({ length: ROUND_COUNT }, (_, round) => [
    createLocation(),
    ...shared.map((location, locationIndex) => ({
      ...location,
      nickname: `Device ${deviceIndex}, round ${round}`,
      updatedAt: new Date(
        Date.UTC(2025, 5, 1, 0, round, (deviceIndex + locationIndex) % 4)
      ).toISOString(),
    })),
  ]);
}

it('converges and loses nothing across devices and instances', async () => {
  const shared = createLocations(4);
  const replicas = (await createDevices()).map((device, deviceIndex) => {
    const batches = createBatches(shared, deviceIndex);
    return { device, batches, records: batches.flat() };
  });
  const expected = getLatestById(replicas.flatMap(({ records }) => records));

  await Promise.all(
    replicas.map(async ({ device, batches, records }) => {
      for (const batch of batches) {
        records.push(...(await device.syncAll(batch)).locations);
      }
    })
  );

  for (const { device, records } of replicas) {
    records.push(...(await device.syncAll()).locations);
    expect(getLatestById(records)).toEqual(expected);
    expect(getLatestById(await device.listStoredLocations())).toEqual(expected);
  }
});

it('holds the location limit under concurrent uploads', async () => {
  const devices = await createDevices();

  await Promise.all(
    devices.map(device => device.syncAll(createLocations(300)))
  );

  expect(await devices[0].listStoredLocations()).toHaveLength(1000);
});

describe('between the authentication of a request and its write', () => {
  async function syncAfterInterruption(
    device: Device,
    interrupt: () => Promise<unknown>
  ) {
    const session = await firstServer.app
      .get(SessionsService)
      .authenticateToken(device.token);
    await interrupt();
    return firstServer.app.get(SyncService).syncLocations(session!.account, {
      cursor: device.cursor,
      locations: [createLocation()],
    });
  }

  it('another device’s write is not skipped', async () => {
    const [phone, tablet] = await createDevices();
    const location = createLocation();
    await phone.syncPage();

    const page = await syncAfterInterruption(phone, () =>
      tablet.syncPage([location])
    );

    expect(page.locations).toEqual([location]);
  });

  it('a purge’s counter update is not overwritten', async () => {
    const [phone] = await createDevices();
    await phone.syncPage([createTombstone(createLocation())]);

    await syncAfterInterruption(phone, () => purgeTombstones(phone));

    const { rows } = await firstServer.database.query(
      'SELECT stored_location_count FROM accounts WHERE id = $1',
      [phone.userId]
    );
    expect(rows).toEqual([{ stored_location_count: 1 }]);
  });
});
