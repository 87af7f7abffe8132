import { setUpAccount } from '../../../test/sync/fixtures';

describe('prepareSignOut', () => {
  test('syncs before it counts', async () => {
    const { phone, server } = await setUpAccount();
    server.failNextRequest('syncLocations');
    await phone.createLocationWithPhoto('sign.jpg');

    expect(await phone.accountService.prepareSignOut()).toEqual({
      unsyncedCount: 0,
    });
  });

  test('counts the locations whose record or photo is not backed up', async () => {
    const { phone, server } = await setUpAccount();
    await phone.createLocation({ nickname: 'Synced' });
    server.failNextRequest('uploadPhoto');
    await phone.createLocationWithPhoto('unsynced.jpg');
    await phone.setConnected(false);
    await phone.createLocation({ nickname: 'Unsynced' });

    expect(await phone.accountService.prepareSignOut()).toEqual({
      unsyncedCount: 2,
    });
  });

  test('counts a deletion that is not backed up', async () => {
    const { phone } = await setUpAccount();
    const id = await phone.createLocation();
    await phone.setConnected(false);
    await phone.deleteLocation(id);

    expect(await phone.accountService.prepareSignOut()).toEqual({
      unsyncedCount: 1,
    });
  });
});

describe('signOut', () => {
  test('ends the session on the device and on the server', async () => {
    const { phone, server } = await setUpAccount();

    await phone.accountService.signOut({ keepLocations: true });

    expect(phone.adapters.tokenStorage.token).toBeNull();
    expect(server.sessionCount).toBe(0);
  });

  test.each([
    ['offline', ({ phone }) => phone.setConnected(false)],
    ['without a response', ({ server }) => server.delayNextResponse('signOut')],
  ])('works %s', async (_, injectFault) => {
    const { phone, server } = await setUpAccount();
    await injectFault({ phone, server });

    await phone.accountService.signOut({ keepLocations: true });

    expect(phone.state.account.signedIn).toBe(false);
  });

  test('with keepLocations keeps the cursor and the sync flags', async () => {
    const { phone } = await setUpAccount();
    await phone.createLocation();
    const { account, records } = phone.state;

    await phone.accountService.signOut({ keepLocations: true });

    expect(phone.state.account).toEqual({ ...account, signedIn: false });
    expect(phone.state.records).toEqual(records);
  });

  test('without keepLocations erases the locations and photos on the device', async () => {
    const { phone } = await setUpAccount();
    await phone.createLocationWithPhoto('sign.jpg');

    await phone.accountService.signOut({ keepLocations: false });

    expect(phone.state.records.size).toBe(0);
    expect(phone.adapters.photoStorage.photos.size).toBe(0);
  });

  test('without keepLocations leaves the backup for the next sign-in', async () => {
    const { phone } = await setUpAccount();
    const id = await phone.createLocationWithPhoto('sign.jpg');
    await phone.accountService.signOut({ keepLocations: false });

    await phone.signIn();

    expect(phone.getPhotoSource(id)).toBe('sign.jpg');
  });
});
