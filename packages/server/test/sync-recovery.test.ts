import { describe, expect, it } from 'vitest';
import { registerDevice } from './support/device.js';
import {
  createLocation,
  createLocations,
  createTombstone,
  editLocation,
} from './support/locations.js';
import { startServer } from './support/server.js';
import { purgeTombstones } from './support/timestamps.js';

const server = await startServer();

/** The tablet synced `deleted`, then stayed offline until it was purged. */
async function createPurgedAccount(remainingCount: number) {
  const phone = await registerDevice(server);
  const tablet = await phone.addDevice();
  const remaining = createLocations(remainingCount);
  const deleted = createLocation();
  await phone.syncAll([...remaining, deleted]);
  await tablet.syncAll();
  await phone.syncPage([createTombstone(deleted)]);
  await purgeTombstones(phone);
  return { phone, tablet, remaining, deleted };
}

describe('a cursor older than the last purge', () => {
  it('gets a snapshot and does not restore the deleted location', async () => {
    const { tablet, remaining, deleted } = await createPurgedAccount(1);

    const page = await tablet.syncPage([editLocation(deleted)]);

    expect(page).toMatchObject({ isSnapshot: true, locations: remaining });
    expect(await tablet.listStoredLocations()).toEqual(remaining);
  });

  it('pages through revisions below the purge to the end', async () => {
    const { tablet, remaining } = await createPurgedAccount(450);

    const { pages, locations } = await tablet.syncAll();

    expect(pages.map(page => page.isSnapshot)).toEqual([true, true, true]);
    expect(locations).toEqual(remaining);
  });

  it('has its uploads ignored on later pages too', async () => {
    const { tablet, remaining, deleted } = await createPurgedAccount(250);
    await tablet.syncPage();

    await tablet.syncPage([editLocation(deleted)]);

    expect(await tablet.listStoredLocations()).toEqual(remaining);
  });

  it('uploads again after the snapshot', async () => {
    const { phone, tablet } = await createPurgedAccount(1);
    const added = createLocation();
    await tablet.syncAll();

    expect((await tablet.syncPage([added])).isSnapshot).toBe(false);
    expect((await phone.syncPage()).locations).toEqual([added]);
  });

  it('receives a record that is edited between pages', async () => {
    const { phone, tablet, remaining } = await createPurgedAccount(201);
    const edited = editLocation(remaining[200]!);
    await tablet.syncPage();
    await phone.syncPage([edited]);

    expect(await tablet.syncPage()).toMatchObject({
      isSnapshot: true,
      locations: [edited],
    });
  });

  it('gets a second snapshot after a purge between pages', async () => {
    const { phone, tablet, remaining } = await createPurgedAccount(250);
    await tablet.syncPage();
    await phone.syncPage([createTombstone(remaining[0]!)]);
    await purgeTombstones(phone);
    expect((await tablet.syncPage()).hasMore).toBe(false);

    const { pages, locations } = await tablet.syncAll();

    expect(pages.map(page => page.isSnapshot)).toEqual([true, true]);
    expect(locations).toEqual(remaining.slice(1));
  });
});

describe('a first sync after a purge', () => {
  it('applies uploads and pages to the end without a snapshot', async () => {
    const { phone, remaining } = await createPurgedAccount(450);
    const newDevice = await phone.addDevice();
    const added = createLocations(250);

    const { pages, locations } = await newDevice.syncAll(added);

    expect(pages.some(page => page.isSnapshot)).toBe(false);
    expect(locations.slice(0, 450)).toEqual(remaining);
    expect((await phone.syncAll()).locations).toEqual(added);
  });

  it('becomes a snapshot after another purge between its pages', async () => {
    const { phone, remaining } = await createPurgedAccount(201);
    const newDevice = await phone.addDevice();
    await newDevice.syncPage();
    await phone.syncPage([createTombstone(remaining[0]!)]);
    await purgeTombstones(phone);

    expect(await newDevice.syncPage()).toMatchObject({
      isSnapshot: true,
      locations: remaining.slice(1),
    });
  });
});

describe('after a database restore', () => {
  async function createRestoredAccount() {
    const phone = await registerDevice(server);
    const backedUp = createLocation();
    const lost = createLocation();
    await phone.syncPage([backedUp, lost]);
    await server.database.query('DELETE FROM locations WHERE id = $1', [
      lost.id,
    ]);
    await server.database.query(
      `UPDATE accounts
       SET revision = 1, live_location_count = 1, stored_location_count = 1
       WHERE id = $1`,
      [phone.userId]
    );
    return { phone, backedUp, lost };
  }

  it('asks a cursor that is ahead to re-upload, with no snapshot', async () => {
    const { phone, backedUp } = await createRestoredAccount();

    expect(await phone.syncPage()).toMatchObject({
      isSnapshot: false,
      shouldReupload: true,
      locations: [backedUp],
    });
  });

  it('applies the uploads of a cursor that is ahead', async () => {
    const { phone, backedUp, lost } = await createRestoredAccount();

    await phone.syncPage([lost]);

    expect(await phone.listStoredLocations()).toEqual([backedUp, lost]);
  });

  it('detects by its epoch a cursor that new writes have reached', async () => {
    const { phone, backedUp } = await createRestoredAccount();
    await server.database.query('UPDATE accounts SET sync_epoch = DEFAULT');
    const added = createLocation();
    await (await phone.addDevice()).syncPage([added]);

    expect(await phone.syncPage()).toMatchObject({
      shouldReupload: true,
      locations: [backedUp, added],
    });
  });
});
