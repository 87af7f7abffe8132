import { beforeEach, describe, expect, it } from 'vitest';
import { type Device, registerDevice } from './support/device.js';
import {
  createLocation,
  createLocations,
  createTombstone,
  editLocation,
} from './support/locations.js';
import { startServer } from './support/server.js';
import { purgeTombstones } from './support/timestamps.js';

const FUTURE = '2999-01-01T00:00:00.000Z';
const server = await startServer();
const location = createLocation();
let phone: Device;
let tablet: Device;

beforeEach(async () => {
  phone = await registerDevice(server);
  tablet = await phone.addDevice();
});

describe('merging', () => {
  it('delivers a record to another device unchanged', async () => {
    const record = createLocation({
      nickname: `'); DROP TABLE locations; -- "\\ 🚗`,
      rawText: '\u0001\u2028 \\u0000 {"a":$1}',
      lat: 0.1 + 0.2,
      movedForOccurrence: FUTURE,
      updatedAt: '2025-05-13T19:00:00.120Z',
    });
    await phone.syncPage([record]);

    expect((await tablet.syncPage()).locations).toEqual([record]);
  });

  it('acknowledges an accepted write without echoing it', async () => {
    expect(await phone.syncPage([location])).toEqual({
      locations: [],
      cursor: expect.any(String),
      hasMore: false,
      isSnapshot: false,
      rejections: [],
    });
  });

  it('returns an empty page and the same cursor when nothing changed', async () => {
    const { cursor } = await phone.syncPage([location]);

    expect(await phone.syncPage()).toMatchObject({ locations: [], cursor });
  });

  it('returns only the changes after the cursor', async () => {
    await phone.syncPage([location, createLocation()]);
    await tablet.syncPage();
    await phone.syncPage([createTombstone(location)]);

    expect((await tablet.syncPage()).locations).toEqual([
      createTombstone(location),
    ]);
  });

  it('answers an older write with the stored record', async () => {
    const edited = editLocation(location, { nickname: 'Work' });
    await phone.syncPage([edited]);

    expect((await phone.syncPage([location])).locations).toEqual([edited]);
  });

  it('keeps the stored record on a tie', async () => {
    await phone.syncPage([location]);

    const page = await tablet.syncPage([{ ...location, nickname: 'Work' }]);

    expect(page.locations).toEqual([location]);
  });

  it('creates no change for an identical re-upload', async () => {
    await phone.syncPage([location]);
    await tablet.syncPage();
    phone.cursor = null;

    expect((await phone.syncPage([location])).rejections).toEqual([]);
    expect((await tablet.syncPage()).locations).toEqual([]);
  });

  it('lets a later edit win over a deletion', async () => {
    const tombstone = createTombstone(location);
    const restored = editLocation(tombstone, { deletedAt: null });
    await phone.syncPage([tombstone]);
    await tablet.syncPage([restored]);

    expect((await phone.syncPage()).locations).toEqual([restored]);
  });
});

describe('times from the future', () => {
  it.each(['createdAt', 'updatedAt', 'deletedAt'] as const)(
    'clamps %s and returns the stored record',
    async field => {
      const startMs = Date.now();

      const { locations } = await phone.syncPage([
        { ...location, [field]: FUTURE },
      ]);

      expect(Date.parse(String(locations[0]?.[field]))).toSatisfy(
        (clampedMs: number) => clampedMs >= startMs && clampedMs <= Date.now()
      );
      expect(await phone.listStoredLocations()).toEqual(locations);
    }
  );

  it('does not let the retry of a clamped write undo a later edit', async () => {
    const skewed = { ...location, updatedAt: FUTURE };
    const [clamped] = (await phone.syncPage([skewed])).locations;
    await tablet.syncPage([editLocation(clamped!, { nickname: 'Work' })]);

    const page = await phone.syncPage([skewed]);

    expect(page.locations).toMatchObject([{ nickname: 'Work' }]);
  });
});

describe('paging', () => {
  it('returns every record once, 200 per page', async () => {
    const records = createLocations(450);
    await phone.syncAll(records);

    const { pages, locations } = await tablet.syncAll();

    expect(pages.map(page => page.locations.length)).toEqual([200, 200, 50]);
    expect(locations).toEqual(records);
  });

  it('ends on a page of exactly 200 records', async () => {
    await phone.syncPage(createLocations(200));

    expect((await tablet.syncPage()).hasMore).toBe(false);
  });

  it('defers changes when the answers to losing writes fill the page', async () => {
    const records = createLocations(200);
    await phone.syncAll([location, ...records]);

    const { pages } = await tablet.syncAll(records);

    expect(pages[0]?.locations).toEqual(records);
    expect(pages[1]?.locations).toContainEqual(location);
  });
});

describe('an account with 1,000 locations', () => {
  beforeEach(async () => {
    await phone.syncAll([location, ...createLocations(999)]);
  });

  it('rejects one more location but applies an edit beside it', async () => {
    const extra = createLocation();
    const edited = editLocation(location);

    const { rejections } = await phone.syncPage([edited, extra]);

    expect(rejections).toMatchObject([
      { index: 1, id: extra.id, code: 'limitExceeded' },
    ]);
    expect((await phone.listStoredLocations()).slice(999)).toEqual([edited]);
  });

  it('accepts a new location when the same batch deletes another', async () => {
    const page = await phone.syncPage([
      createLocation(),
      createTombstone(location),
    ]);

    expect(page.rejections).toEqual([]);
  });
});

it('rejects new records from 10,000 tombstones until they are purged', async () => {
  await phone.syncAll(createLocations(10_000).map(createTombstone));
  expect((await phone.syncPage([location])).rejections).toMatchObject([
    { code: 'limitExceeded' },
  ]);

  await purgeTombstones(phone);

  await phone.syncPage([location]);
  expect(await phone.listStoredLocations()).toEqual([location]);
});
