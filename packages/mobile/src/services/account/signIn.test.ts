import { setUpAccount, setUpGuest } from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';

test("a guest's two locations merge with the account's one", async () => {
  const { launchDevice, phone } = await setUpAccount();
  await phone.createLocation({ nickname: 'Home' });
  const tablet = await launchDevice();
  await tablet.createLocation({ nickname: 'Gym' });
  await tablet.createLocation({ nickname: 'Work' });

  await tablet.signIn();
  await phone.syncNow();

  expect(phone.nicknames).toEqual(['Gym', 'Home', 'Work']);
  expect(tablet.nicknames).toEqual(['Gym', 'Home', 'Work']);
});

test('a location that the guest deleted is not uploaded', async () => {
  const { launchDevice, phone } = await setUpGuest();
  await phone.deleteLocation(await phone.createLocation());
  const tablet = await launchDevice();

  await phone.signIn('registration');
  await tablet.signIn();

  expect(tablet.state.records.size).toBe(0);
});

test('a canceled ceremony changes nothing', async () => {
  const { phone } = await setUpGuest();
  const expected = phone.state;
  phone.adapters.passkeyProvider.failureReason = 'canceled';

  expect(await phone.signIn('registration')).toBe('canceled');
  expect(phone.state).toBe(expected);
});

test.each([
  ['offline', ({ phone }) => phone.setConnected(false)],
  ['timeout', ({ server }) => server.loseNextResponse('verifyPasskey')],
  ['refused', ({ server }) => server.accounts.clear()],
  [
    'unavailable',
    ({ server }) => server.failNextRequest('getPasskeyOptions', 'network'),
  ],
  [
    'noPasskey',
    ({ phone }) => {
      phone.adapters.passkeyProvider.keychain.credentialId = null;
    },
  ],
])('a failure with reason %s changes nothing', async (reason, injectFault) => {
  const { launchDevice, server } = await setUpAccount();
  const phone = await launchDevice();
  await phone.createLocation();
  const expected = phone.state;
  await injectFault({ phone, server });

  await expect(phone.signIn()).rejects.toMatchObject({ reason });

  expect(phone.state).toBe(expected);
  expect(phone.adapters.tokenStorage.token).toBeNull();
});

test('a storage failure is reported and leaves a guest', async () => {
  const { phone } = await setUpGuest();
  phone.adapters.keyValueStorage.shouldFailWrites = true;

  await expect(phone.signIn('registration')).rejects.toMatchObject({
    reason: 'unavailable',
  });

  expect(phone.state.account).toBeNull();
});

describe('a different account', () => {
  async function setUpAccountChange() {
    const fixture = await setUpAccount();
    const { phone } = fixture;
    await phone.createLocationWithPhoto('sign.jpg');
    await phone.accountService.signOut({ keepLocations: true });
    const previousState = phone.state;
    const result = await phone.signIn('registration');
    return { ...fixture, previousState, result };
  }

  test('changes nothing until the driver chooses', async () => {
    const { phone, previousState, result } = await setUpAccountChange();

    expect(result).toBe('accountChanged');
    expect(phone.state).toBe(previousState);
    expect(phone.adapters.tokenStorage.token).toBeNull();
  });

  test('receives the locations and photos on merge', async () => {
    const { phone, server } = await setUpAccountChange();

    await phone.accountService.resolveAccountChange('merge');
    await flushPromises();

    const [, newUserId] = server.accounts.keys();
    expect(server.getLocations(newUserId)).toHaveLength(1);
    expect(server.getPhotos(newUserId)).toHaveLength(1);
  });

  test('starts empty on discard', async () => {
    const { phone, server } = await setUpAccountChange();

    await phone.accountService.resolveAccountChange('discard');
    await flushPromises();

    const [, userId] = server.accounts.keys();
    expect(phone.state).toMatchObject({
      account: { userId, signedIn: true },
      locations: [],
    });
    expect(server.getLocations(userId)).toEqual([]);
  });

  test('has its session revoked on cancel', async () => {
    const { phone, previousState, server } = await setUpAccountChange();

    await phone.accountService.resolveAccountChange('cancel');

    expect(phone.state).toBe(previousState);
    expect(server.sessionCount).toBe(0);
  });

  test('needs no choice when the device has no locations', async () => {
    const { phone } = await setUpAccount();
    await phone.accountService.signOut({ keepLocations: true });

    expect(await phone.signIn('registration')).toBe('signedIn');
  });
});
