import { buildLocation } from '../../../test/builders';
import {
  setUpAccount,
  setUpGuest,
  setUpTwoDevices,
} from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

test('an edit made while a sync is in flight is kept and uploaded', async () => {
  const { phone, server } = await setUpAccount();
  // The server answers a clamped upload with its own copy of the old version.
  phone.clockSkewMs = DAY_MS;
  const response = server.delayNextResponse('syncLocations');
  const id = await phone.createLocation({ nickname: 'Old' });

  await phone.updateLocation(id, { nickname: 'New' });
  response.release();
  await flushPromises();

  expect(phone.nicknames).toEqual(['New']);
  expect(server.getLocations()).toMatchObject([{ nickname: 'New' }]);
});

test('a device with a fast clock does not win against a later edit', async () => {
  const { clock, phone, tablet } = await setUpTwoDevices();
  const id = await phone.createLocation();
  await tablet.syncNow();
  phone.clockSkewMs = DAY_MS;
  await phone.updateLocation(id, { nickname: 'Earlier' });

  clock.advanceBy(MINUTE_MS);
  await tablet.updateLocation(id, { nickname: 'Later' });
  await phone.syncNow();

  expect(phone.nicknames).toEqual(['Later']);
});

test('450 records upload and download in pages', async () => {
  const { launchDevice, phone } = await setUpGuest();
  await phone.store.update(() => ({
    upsertedRecords: Array.from({ length: 450 }, () => ({
      location: buildLocation(),
      isDirty: true,
      hasSynced: false,
    })),
  }));
  const tablet = await launchDevice();

  await phone.signIn('registration');
  await tablet.signIn();

  expect(tablet.state.locations).toHaveLength(450);
});

test('the local photo path is never uploaded', async () => {
  const { phone, server } = await setUpAccount();

  await phone.createLocationWithPhoto('sign.jpg');

  expect(server.getLocations()[0]).not.toHaveProperty('photoLocalUri');
});

test('an invalid server record does not block the rest', async () => {
  const { phone, serverAccount } = await setUpAccount();
  serverAccount.putLocation(buildLocation({ timezone: 'Mars/Olympus' }));
  serverAccount.putLocation(buildLocation({ nickname: 'Valid' }));

  await phone.syncNow();

  expect(phone.nicknames).toEqual(['Valid']);
});

test('records and photos that the server lost are uploaded again', async () => {
  const { phone, serverAccount, tablet } = await setUpTwoDevices();
  const id = await phone.createLocationWithPhoto('sign.jpg');
  serverAccount.restoreEmptyBackup();

  await phone.syncNow();
  await tablet.syncNow();

  expect(tablet.getPhotoSource(id)).toBe('sign.jpg');
});

describe('a rejected record', () => {
  async function setUpRejection() {
    const fixture = await setUpAccount();
    fixture.serverAccount.maxLocationCount = 1;
    const acceptedId = await fixture.phone.createLocation();
    await fixture.phone.createLocation({ nickname: 'Rejected' });
    return { ...fixture, acceptedId };
  }

  test('stays on the device and is counted', async () => {
    const { phone } = await setUpRejection();

    expect(phone.nicknames).toContain('Rejected');
    expect(phone.syncState).toEqual({ status: 'idle', rejectedCount: 1 });
  });

  test('is uploaded once the account has capacity', async () => {
    const { acceptedId, phone, server } = await setUpRejection();

    await phone.deleteLocation(acceptedId);

    expect(server.getLocations()).toMatchObject([{ nickname: 'Rejected' }]);
    expect(phone.syncState.rejectedCount).toBe(0);
  });
});

describe('a device that was offline past the purge', () => {
  async function setUpStaleCursor() {
    const fixture = await setUpTwoDevices();
    const { clock, phone, server, serverAccount, tablet } = fixture;
    serverAccount.pageSize = 1;
    const keptId = await phone.createLocation({ nickname: 'Gym' });
    await phone.createLocation({ nickname: 'Home' });
    const purgedId = await phone.createLocationWithPhoto('sign.jpg', {
      nickname: 'Purged',
    });
    await phone.setConnected(false);
    await tablet.syncNow();
    await tablet.deleteLocation(purgedId);
    clock.advanceBy(31 * DAY_MS);
    server.purgeTombstones();
    return { ...fixture, keptId, purgedId };
  }

  test('drops the deleted location and its photo', async () => {
    const { phone } = await setUpStaleCursor();

    await phone.setConnected(true);

    expect(phone.nicknames).toEqual(['Gym', 'Home']);
    expect(phone.adapters.photoStorage.photos.size).toBe(0);
  });

  test('does not restore the deleted location by editing it', async () => {
    const { phone, purgedId, server } = await setUpStaleCursor();
    await phone.updateLocation(purgedId, { muted: true });

    await phone.setConnected(true);

    expect(server.getLocations()).toHaveLength(2);
  });

  test('uploads its other edits and its new locations', async () => {
    const { keptId, phone, tablet } = await setUpStaleCursor();
    await phone.updateLocation(keptId, { nickname: 'Edited' });
    await phone.createLocation({ nickname: 'New' });

    await phone.setConnected(true);
    await tablet.syncNow();

    expect(tablet.nicknames).toEqual(['Edited', 'Home', 'New']);
  });

  test('loses nothing when the snapshot is interrupted', async () => {
    const { phone, server } = await setUpStaleCursor();
    server.allowNextRequest('syncLocations');
    server.failNextRequest('syncLocations');
    await phone.setConnected(true);
    expect(phone.syncState.status).toBe('failed');

    await phone.launchApp();

    expect(phone.nicknames).toEqual(['Gym', 'Home']);
  });

  test('keeps a location whose server copy is invalid', async () => {
    const { keptId, phone, serverAccount } = await setUpStaleCursor();
    serverAccount.putLocation(
      buildLocation({ id: keptId, timezone: 'Mars/Olympus' })
    );

    await phone.setConnected(true);

    expect(phone.nicknames).toEqual(['Gym', 'Home']);
  });
});
