import { expect, it } from 'vitest';
import type { LocationDto } from '../src/sync/location.dto.js';
import { registerDevice } from './support/device.js';
import { createLocation, createLocations } from './support/locations.js';
import { startServer } from './support/server.js';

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
