import {
  setUpAccount,
  setUpGuest,
  setUpTwoDevices,
} from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';
import { DAY_MS, SECOND_MS } from '../../domain/time';

describe('triggers', () => {
  test('a local change is uploaded', async () => {
    const { phone, server } = await setUpAccount();

    const id = await phone.createLocation();

    expect(server.getLocations()).toMatchObject([{ id }]);
  });

  test.each([
    ['open', device => device.launchApp()],
    ['foreground', device => device.setForeground(true)],
    ['reconnect', device => device.setConnected(true)],
  ])("another device's change arrives on %s", async (_, triggerSync) => {
    const { phone, tablet } = await setUpTwoDevices();
    await tablet.createLocation({ nickname: 'Work' });

    await triggerSync(phone);

    expect(phone.nicknames).toEqual(['Work']);
  });

  test('an offline change is uploaded after a restart', async () => {
    const { phone, server } = await setUpAccount();
    await phone.setConnected(false);
    const id = await phone.createLocation();

    await phone.launchApp();
    await phone.setConnected(true);

    expect(server.getLocations()).toMatchObject([{ id }]);
  });

  test('calls during a sync wait for it and share one further request', async () => {
    const { phone, server } = await setUpAccount();
    server.requestCount = 0;
    const response = server.delayNextResponse('syncLocations');
    void phone.syncNow();
    await response.handled;

    const laterSyncs = Promise.all([phone.syncNow(), phone.syncNow()]);
    await flushPromises();
    expect(server.requestCount).toBe(1);

    response.release();
    await laterSyncs;
    expect(server.requestCount).toBe(2);
  });

  test('a keychain token without an account record is ignored', async () => {
    const { phone, server } = await setUpAccount();
    phone.adapters.keyValueStorage.entries.clear();
    server.requestCount = 0;

    await phone.launchApp();
    await phone.createLocation();

    expect(server.requestCount).toBe(0);
  });
});

describe('state', () => {
  test('is syncing until the response arrives', async () => {
    const { phone, server } = await setUpAccount();
    const response = server.delayNextResponse('syncLocations');

    await phone.createLocation();
    expect(phone.syncState.status).toBe('syncing');

    response.release();
    await flushPromises();
    expect(phone.syncState.status).toBe('idle');
  });

  test('is offline without a connection', async () => {
    const { phone } = await setUpAccount();

    await phone.setConnected(false);

    expect(phone.syncState.status).toBe('offline');
  });

  test('is failed when the server is unreachable from a connected device', async () => {
    const { phone, server } = await setUpAccount();
    server.failureReason = 'network';

    await phone.syncNow();

    expect(phone.syncState.status).toBe('failed');
  });

  test('returns to idle on sign-out', async () => {
    const { phone } = await setUpAccount();
    await phone.setConnected(false);

    await phone.accountService.signOut({ keepLocations: true });

    expect(phone.syncState.status).toBe('idle');
  });

  test('lastSyncAt is the time of the last successful sync', async () => {
    const { clock, phone, server } = await setUpAccount();
    const expected = clock.getNow().toISOString();
    clock.advanceBy(DAY_MS);
    server.failureReason = 'unavailable';

    await phone.syncNow();

    expect(phone.state.account.lastSyncAt).toBe(expected);
  });
});

describe('retries', () => {
  async function setUpFailedSync() {
    const fixture = await setUpAccount();
    fixture.server.failureReason = 'unavailable';
    await fixture.phone.createLocation();
    fixture.server.requestCount = 0;
    return fixture;
  }

  test('the delay doubles after each failure', async () => {
    const { clock, server } = await setUpFailedSync();
    const requestCounts = [];

    for (let step = 0; step < 7; step += 1) {
      clock.advanceBy(5 * SECOND_MS);
      await flushPromises();
      requestCounts.push(server.requestCount);
    }

    expect(requestCounts).toEqual([1, 1, 2, 2, 2, 2, 3]);
  });

  test.each([
    ['in the background', ({ phone }) => phone.setForeground(false)],
    ['with the service', ({ phone }) => phone.stopServices()],
    [
      'after a success',
      ({ phone, server }) => {
        server.clearFaults();
        return phone.syncNow();
      },
    ],
  ])('the timer stops %s', async (_, stopTimer) => {
    const fixture = await setUpFailedSync();
    expect(fixture.clock.timerCount).toBe(1);

    await stopTimer(fixture);

    expect(fixture.clock.timerCount).toBe(0);
  });
});

describe('tombstone purge', () => {
  test.each([
    { ageDays: 29, expectedCount: 1 },
    { ageDays: 30, expectedCount: 0 },
  ])(
    'a guest has $expectedCount tombstones and photos after $ageDays days',
    async ({ ageDays, expectedCount }) => {
      const { clock, phone } = await setUpGuest();
      await phone.deleteLocation(await phone.createLocationWithPhoto('a.jpg'));

      clock.advanceBy(ageDays * DAY_MS);
      await phone.launchApp();

      expect(phone.state.records.size).toBe(expectedCount);
      expect(phone.adapters.photoStorage.photos.size).toBe(expectedCount);
    }
  );

  test('an old tombstone is purged only after the server acknowledges it', async () => {
    const { clock, phone, server } = await setUpAccount();
    const id = await phone.createLocation();
    await phone.setConnected(false);
    await phone.deleteLocation(id);
    clock.advanceBy(31 * DAY_MS);
    await phone.launchApp();
    expect(phone.state.records.size).toBe(1);

    await phone.setConnected(true);
    await phone.setForeground(true);

    expect(server.getLocations()).toEqual([]);
    expect(phone.state.records.size).toBe(0);
  });
});
