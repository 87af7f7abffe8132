import { buildLocation } from '../../test/builders';
import { FakeKeyValueStorage } from '../../test/fakes/FakeKeyValueStorage';
import storageVersion1 from '../../test/fixtures/storageVersion1.json';
import { Store } from './Store';

let storage: FakeKeyValueStorage;
beforeEach(() => {
  storage = new FakeKeyValueStorage();
});

async function loadStore() {
  const store = new Store(storage);
  await store.load();
  return store;
}

function saveLocations(store: Store, ...locations) {
  return store.update(() => ({
    upsertedRecords: locations.map(location => ({
      location,
      isDirty: true,
      hasSynced: false,
    })),
  }));
}

test('a saved location is loaded unchanged', async () => {
  const location = buildLocation();
  await saveLocations(await loadStore(), location);

  expect((await loadStore()).getState().locations).toEqual([location]);
});

test('storage in format version 1 opens whole', async () => {
  for (const [key, value] of Object.entries(storageVersion1)) {
    storage.entries.set(key, JSON.stringify(value));
  }

  const { records, ...state } = (await loadStore()).getState();

  for (const [key, { data }] of Object.entries(storageVersion1)) {
    expect(records.get(key.replace('location:', '')) ?? state[key]).toEqual(
      data
    );
  }
});

test('one edit writes one location', async () => {
  const store = await loadStore();
  const edited = buildLocation();
  await saveLocations(store, buildLocation(), edited, buildLocation());
  storage.writtenKeys.length = 0;

  await saveLocations(store, { ...edited, nickname: 'Studio' });

  expect(storage.writtenKeys).toEqual([`location:${edited.id}`]);
});

test('concurrent updates each see the previous one', async () => {
  const store = await loadStore();
  const addLeadTime = (minutes: number) =>
    store.update(({ alertSettings }) => ({
      alertSettings: {
        ...alertSettings,
        leadMinutes: [...alertSettings.leadMinutes, minutes],
      },
    }));

  await Promise.all([addLeadTime(30), addLeadTime(120)]);

  expect(store.getState().alertSettings.leadMinutes).toEqual([
    720, 60, 30, 120,
  ]);
});

test('a failed write rejects and leaves the state unchanged', async () => {
  const store = await loadStore();
  storage.shouldFailWrites = true;

  await expect(saveLocations(store, buildLocation())).rejects.toThrow(
    'Storage write failed'
  );

  expect(store.getState().locations).toEqual([]);
});

test('an invalid location is not written', async () => {
  const store = await loadStore();

  await expect(
    saveLocations(store, buildLocation({ timezone: 'Mars/Olympus' }))
  ).rejects.toThrow('Unknown IANA time zone');

  expect(storage.entries.size).toBe(0);
});

test('nothing can be written after a failed load', async () => {
  storage.shouldFailReads = true;
  const store = new Store(storage);
  await store.load().catch(() => {});

  await expect(saveLocations(store, buildLocation())).rejects.toThrow(
    'loadStatus is "failed"'
  );
});

describe.each([
  ['truncated JSON', 'location:1', '{"version":1,"da'],
  ['a newer version', 'location:1', '{"version":2,"data":{}}'],
  [
    'an invalid section',
    'alertSettings',
    '{"version":1,"data":{"leadMinutes":[]}}',
  ],
])('%s', (_, key, value) => {
  beforeEach(async () => {
    await saveLocations(await loadStore(), buildLocation());
    storage.entries.set(key, value);
  });

  test('is preserved under another key', async () => {
    const { unreadableKeys } = (await loadStore()).getState();

    expect(
      unreadableKeys.map(unreadableKey => storage.entries.get(unreadableKey))
    ).toEqual([value]);
  });

  test('is reported', async () => {
    expect((await loadStore()).getState().hasUnreadableDataNotice).toBe(true);
  });

  test('does not affect other entries', async () => {
    expect((await loadStore()).getState().locations).toHaveLength(1);
  });
});
