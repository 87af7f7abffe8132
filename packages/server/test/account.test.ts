import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createJpeg, registerDevice } from './support/device.js';
import {
  createLocation,
  createTombstone,
  editLocation,
} from './support/locations.js';
import { waitForBlockedQuery } from './support/locks.js';
import { startServer } from './support/server.js';

const server = await startServer();

async function createPopulatedAccount() {
  const device = await registerDevice(server);
  const key = randomUUID();
  const location = createLocation({ photoRemoteKey: key });
  await device.putPhoto(key).expect(204);
  await device.syncPage([location]);
  return { device, key, location };
}

async function listTablesContaining(text: string) {
  const { rows } = await server.database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`
  );
  const tableNames = [];
  for (const { tablename } of rows) {
    const { rowCount } = await server.database.query(
      `SELECT FROM ${tablename} AS entry WHERE strpos(entry::text, $1) > 0`,
      [text]
    );
    if (rowCount) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

describe('isolation between accounts', () => {
  it('hides locations, even from a request with the owner’s cursor', async () => {
    const owner = await createPopulatedAccount();
    const other = await registerDevice(server);
    other.cursor = owner.device.cursor;
    await owner.device.syncPage([createLocation()]);

    expect((await other.syncPage()).locations).toEqual([]);
  });

  it.each([
    ['an edit', editLocation],
    ['a deletion', createTombstone],
  ])(
    'keeps %s of the same id in its own account',
    async (_name, changeLocation) => {
      const owner = await createPopulatedAccount();
      const other = await registerDevice(server);
      const changed = changeLocation(owner.location);

      await other.syncPage([changed]);

      expect(await owner.device.listStoredLocations()).toEqual([
        owner.location,
      ]);
      expect(await other.listStoredLocations()).toEqual([changed]);
    }
  );

  it('does not answer an older write with another account’s record', async () => {
    const { location } = await createPopulatedAccount();
    const other = await registerDevice(server);

    const page = await other.syncPage([
      { ...location, updatedAt: '2020-01-01T00:00:00.000Z' },
    ]);

    expect(page.locations).toEqual([]);
  });

  it('hides photos', async () => {
    const { key } = await createPopulatedAccount();
    const other = await registerDevice(server);

    await other.getPhoto(key).expect(404);
  });

  it('keeps photos with the same key apart', async () => {
    const { device, key } = await createPopulatedAccount();
    const other = await registerDevice(server);

    await other.putPhoto(key, createJpeg(32, 7)).expect(204);

    expect((await device.getPhoto(key)).body).toEqual(createJpeg());
  });
});

describe('DELETE /account', () => {
  it('leaves no row of the account in any table', async () => {
    const { device } = await createPopulatedAccount();
    expect(await listTablesContaining(device.userId)).toEqual([
      'accounts',
      'locations',
      'passkeys',
      'photos',
      'sessions',
    ]);

    await device.request.delete('/account').expect(204);

    expect(await listTablesContaining(device.userId)).toEqual([]);
  });

  it('revokes the account’s other sessions', async () => {
    const { device, key } = await createPopulatedAccount();
    const tablet = await device.addDevice();

    await device.request.delete('/account').expect(204);

    await tablet.getPhoto(key).expect(401);
  });

  it('keeps another account’s rows with the same id and key', async () => {
    const { device, key, location } = await createPopulatedAccount();
    const other = await registerDevice(server);
    await other.putPhoto(key);
    await other.syncPage([location]);

    await other.request.delete('/account').expect(204);

    expect(await device.listStoredLocations()).toEqual([location]);
    await device.getPhoto(key).expect(200);
  });

  it('answers 401 to a write that was waiting for the deletion', async () => {
    const device = await registerDevice(server);

    const { pendingStatus } = await server.database.runTransaction(
      async transaction => {
        await transaction.query('DELETE FROM accounts WHERE id = $1', [
          device.userId,
        ]);
        const pendingStatus = device
          .putPhoto(randomUUID())
          .then(({ status }) => status);
        await waitForBlockedQuery(server.database);
        return { pendingStatus };
      }
    );

    expect(await pendingStatus).toBe(401);
  });
});
