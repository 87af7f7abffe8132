import { DEFAULT_ADDRESS } from '../../../test/fakes/FakeGeocoder';
import {
  PENDING_ADDRESS,
  setUpAccount,
  setUpTwoDevices,
} from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

const RESOLVED_ADDRESS = { ...DEFAULT_ADDRESS, addressStatus: 'resolved' };
const TYPED_ADDRESS = { street: 'Oak St', addressStatus: 'manual' };

test('an address saved offline is filled on reconnect and synced', async () => {
  const { phone, server } = await setUpAccount();
  await phone.setConnected(false);
  const id = await phone.createLocation(PENDING_ADDRESS);
  expect(phone.getLocation(id).addressStatus).toBe('pending');

  await phone.setConnected(true);

  expect(server.getLocations()).toMatchObject([RESOLVED_ADDRESS]);
});

test.each([
  ['open', phone => phone.launchApp()],
  ['foreground', phone => phone.setForeground(true)],
])('a failed lookup is retried on %s', async (_, triggerLookup) => {
  const { phone } = await setUpAccount();
  phone.adapters.geocoder.failNextRequest('lookUpAddress');
  const id = await phone.createLocation(PENDING_ADDRESS);

  await triggerLookup(phone);

  expect(phone.getLocation(id)).toMatchObject(RESOLVED_ADDRESS);
});

test('a failed lookup is not repeated by time, an edit or a sync', async () => {
  const { clock, phone } = await setUpAccount();
  phone.adapters.geocoder.failureReason = 'unavailable';
  const id = await phone.createLocation(PENDING_ADDRESS);

  clock.advanceBy(DAY_MS);
  await phone.updateLocation(id, { muted: true });
  await phone.syncNow();

  expect(phone.adapters.geocoder.requestCount).toBe(1);
});

test('a refused lookup does not block the next location', async () => {
  const { phone } = await setUpAccount();
  await phone.setConnected(false);
  await phone.createLocation(PENDING_ADDRESS);
  const id = await phone.createLocation(PENDING_ADDRESS);
  phone.adapters.geocoder.failNextRequest('lookUpAddress', 'refused');

  await phone.setConnected(true);

  expect(phone.getLocation(id)).toMatchObject(RESOLVED_ADDRESS);
});

test('a position outside the coverage becomes unavailable', async () => {
  const { phone } = await setUpAccount();
  phone.adapters.geocoder.address = null;

  const id = await phone.createLocation(PENDING_ADDRESS);

  expect(phone.getLocation(id).addressStatus).toBe('unavailable');
});

describe('while a lookup is in flight', () => {
  test.each([
    ['a typed address is kept', TYPED_ADDRESS, TYPED_ADDRESS],
    [
      'another edit is kept with the address',
      { muted: true },
      { muted: true, ...RESOLVED_ADDRESS },
    ],
    [
      'a new position gets its own lookup',
      { lat: 40 },
      { street: 'Second St' },
    ],
  ])('%s', async (_, changes, expected) => {
    const { phone } = await setUpAccount();
    const { geocoder } = phone.adapters;
    const response = geocoder.delayNextResponse('lookUpAddress');
    const id = await phone.createLocation(PENDING_ADDRESS);
    await response.handled;
    geocoder.address = { ...DEFAULT_ADDRESS, street: 'Second St' };

    await phone.updateLocation(id, changes);
    response.release();
    await flushPromises();

    expect(phone.getLocation(id)).toMatchObject(expected);
  });
});

describe('with an address pending on two devices', () => {
  async function setUpPendingAddress() {
    const fixture = await setUpTwoDevices();
    const { clock, phone, tablet } = fixture;
    phone.adapters.geocoder.failNextRequest('lookUpAddress');
    tablet.adapters.geocoder.failureReason = 'unavailable';
    const id = await phone.createLocation(PENDING_ADDRESS);
    await tablet.syncNow();
    clock.advanceBy(MINUTE_MS);
    phone.adapters.geocoder.requestCount = 0;
    return { ...fixture, id };
  }

  test('a sync comes first and makes the lookup unnecessary', async () => {
    const { id, phone, tablet } = await setUpPendingAddress();
    await tablet.updateLocation(id, TYPED_ADDRESS);

    await phone.setForeground(true);

    expect(phone.adapters.geocoder.requestCount).toBe(0);
    expect(phone.getLocation(id)).toMatchObject(TYPED_ADDRESS);
  });

  test('a failed sync postpones the lookup', async () => {
    const { phone, server } = await setUpPendingAddress();
    server.failureReason = 'unavailable';

    await phone.setForeground(true);

    expect(phone.adapters.geocoder.requestCount).toBe(0);
  });

  test.each([
    [
      'edit',
      (tablet, id) => tablet.updateLocation(id, TYPED_ADDRESS),
      [TYPED_ADDRESS],
    ],
    ['deletion', (tablet, id) => tablet.deleteLocation(id), []],
  ])(
    'a lookup does not undo an earlier offline %s',
    async (_, changeLocation, expected) => {
      const { clock, id, phone, tablet } = await setUpPendingAddress();
      await tablet.setConnected(false);
      await changeLocation(tablet, id);
      clock.advanceBy(MINUTE_MS);
      await phone.setForeground(true);
      expect(phone.getLocation(id)).toMatchObject(RESOLVED_ADDRESS);

      await tablet.setConnected(true);
      await phone.syncNow();

      expect(phone.state.locations).toMatchObject(expected);
    }
  );
});
