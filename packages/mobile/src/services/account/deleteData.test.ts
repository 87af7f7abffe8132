import {
  setUpAccount,
  setUpGuest,
  setUpTwoDevices,
} from '../../../test/sync/fixtures';

describe('signed in', () => {
  test('deletes the remote records and photos and returns to guest mode', async () => {
    const { phone, server } = await setUpAccount();
    await phone.createLocationWithPhoto('sign.jpg');

    await phone.accountService.deleteAccount({ keepLocations: false });

    expect(server.getLocations()).toEqual([]);
    expect(server.getPhotos()).toEqual([]);
    expect(phone.state).toMatchObject({ account: null, locations: [] });
    expect(phone.adapters.tokenStorage.token).toBeNull();
  });

  test.each([
    ['the device is offline', ({ phone }) => phone.setConnected(false)],
    [
      'the server fails',
      ({ server }) => server.failNextRequest('deleteAccount'),
    ],
    [
      'the response is lost',
      ({ server }) => server.loseNextResponse('deleteAccount'),
    ],
    ['the session has expired', ({ server }) => server.expireSessions()],
  ])('rejects and erases nothing when %s', async (_, injectFault) => {
    const { phone, server } = await setUpAccount();
    const id = await phone.createLocationWithPhoto('sign.jpg');
    await injectFault({ phone, server });

    await expect(
      phone.accountService.deleteAccount({ keepLocations: false })
    ).rejects.toThrow('Request failed');

    expect(phone.getPhotoSource(id)).toBe('sign.jpg');
    expect(phone.state.account).not.toBeNull();
  });

  test('kept locations and their photos are uploaded to a new account', async () => {
    const { launchDevice, phone } = await setUpAccount();
    const id = await phone.createLocationWithPhoto('sign.jpg');
    await phone.accountService.deleteAccount({ keepLocations: true });
    const tablet = await launchDevice();

    await phone.signIn('registration');
    await tablet.signIn();

    expect(phone.getPhotoSource(id)).toBe('sign.jpg');
    expect(tablet.getPhotoSource(id)).toBe('sign.jpg');
  });

  test("the account's other device is signed out and keeps its locations", async () => {
    const { phone, tablet } = await setUpTwoDevices();
    await tablet.createLocation({ nickname: 'Work' });

    await phone.accountService.deleteAccount({ keepLocations: false });
    await tablet.syncNow();

    expect(tablet.state.account.signedIn).toBe(false);
    expect(tablet.nicknames).toEqual(['Work']);
  });
});

describe('as a guest', () => {
  test('erases locations, photos, alert history and unreadable data without a request', async () => {
    const { clock, phone, server } = await setUpGuest();
    const { keyValueStorage, photoStorage } = phone.adapters;
    keyValueStorage.entries.set('location:truncated', '{');
    await photoStorage.importPhoto('unreferenced.jpg');
    await phone.launchApp();
    const now = clock.getNow().toISOString();
    const alert = {
      id: 'alert',
      kind: 'sweep',
      reason: 'leadTime',
      locationId: await phone.createLocationWithPhoto('sign.jpg'),
      occurrenceStart: now,
      fireAt: now,
      notificationId: 'alert',
      status: 'delivered',
    };
    await phone.store.update(() => ({ scheduledAlerts: [alert] }));

    await phone.accountService.deleteLocalData();
    await phone.launchApp();

    expect(phone.state).toMatchObject({
      scheduledAlerts: [],
      unreadableKeys: [],
      hasUnreadableDataNotice: false,
    });
    expect(phone.state.records.size).toBe(0);
    expect(photoStorage.photos.size).toBe(0);
    expect(server.requestCount).toBe(0);
  });
});

test('deleteAccount erases nothing after the session has expired', async () => {
  const { phone, server } = await setUpAccount();
  server.expireSessions();
  await phone.createLocation({ nickname: 'Home' });

  await expect(
    phone.accountService.deleteAccount({ keepLocations: false })
  ).rejects.toThrow('no account is signed in');

  expect(phone.nicknames).toEqual(['Home']);
});
