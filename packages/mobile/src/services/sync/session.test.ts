import { setUpAccount, setUpTwoDevices } from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';

describe('after a 401', () => {
  async function setUpExpiredSession() {
    const fixture = await setUpAccount();
    await fixture.phone.createLocation({ nickname: 'Synced' });
    const { account } = fixture.phone.state;
    fixture.server.expireSessions();
    await fixture.phone.createLocation({ nickname: 'Unsynced' });
    return { ...fixture, account };
  }

  test('the account is signed out and keeps its cursor, also after a restart', async () => {
    const { account, phone } = await setUpExpiredSession();

    await phone.launchApp();

    expect(phone.state.account).toEqual({
      ...account,
      signedIn: false,
      isSessionExpired: true,
    });
  });

  test('the token is removed', async () => {
    const { phone } = await setUpExpiredSession();

    expect(phone.adapters.tokenStorage.token).toBeNull();
  });

  test('the locations stay', async () => {
    const { phone } = await setUpExpiredSession();

    expect(phone.nicknames).toEqual(['Synced', 'Unsynced']);
  });

  test('signing in again uploads the remaining changes', async () => {
    const { phone, server } = await setUpExpiredSession();

    await phone.signIn();

    expect(server.getLocations()).toHaveLength(2);
  });

  test.each([
    ['signing in', phone => phone.signIn()],
    ['dismissing it', phone => phone.accountService.dismissSessionExpiry()],
  ])('the notice is cleared by %s', async (_, clearNotice) => {
    const { phone } = await setUpExpiredSession();

    await clearNotice(phone);

    expect(phone.state.account.isSessionExpired).toBe(false);
  });
});

test('an account whose token is missing has an expired session', async () => {
  const { phone } = await setUpAccount();
  phone.adapters.tokenStorage.token = null;

  await phone.launchApp();

  expect(phone.state.account.isSessionExpired).toBe(true);
});

test('a locked keychain fails the sync without signing out', async () => {
  const { phone } = await setUpAccount();
  phone.adapters.tokenStorage.getToken = () =>
    Promise.reject(new Error('Keychain is locked'));

  await phone.syncNow();

  expect(phone.syncState.status).toBe('failed');
  expect(phone.state.account.signedIn).toBe(true);
});

test("a late response does not bring one account's locations into the next", async () => {
  const { phone, server, tablet } = await setUpTwoDevices();
  await tablet.createLocation();
  const response = server.delayNextResponse('syncLocations');
  void phone.syncNow();
  await response.handled;

  await phone.accountService.signOut({ keepLocations: false });
  await phone.signIn('registration');
  response.release();
  await flushPromises();

  expect(phone.nicknames).toEqual([]);
});

test('a late 401 does not end the next session', async () => {
  const { phone, server } = await setUpAccount();
  server.expireSessions();
  const response = server.delayNextResponse('syncLocations');
  void phone.syncNow();
  await response.handled;

  await phone.accountService.signOut({ keepLocations: true });
  await phone.signIn();
  response.release();
  await flushPromises();

  expect(phone.state.account.signedIn).toBe(true);
});
