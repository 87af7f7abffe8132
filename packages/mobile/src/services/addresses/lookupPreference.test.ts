import { DEFAULT_POSITION } from '../../../test/fakes/FakePositionProvider';
import { PENDING_ADDRESS, setUpGuest } from '../../../test/sync/fixtures';
import { flushPromises } from '../../../test/flushPromises';
import { isAddressLookupEnabled } from './AddressService';

test.each([
  ['undetermined', null, false],
  ['undetermined', { signedIn: false }, false],
  ['undetermined', { signedIn: true }, true],
  ['allowed', null, true],
  ['declined', { signedIn: true }, false],
])(
  'isAddressLookupEnabled for %s and account %j is %s',
  (addressLookup, account, expected) => {
    expect(
      isAddressLookupEnabled({ account, preferences: { addressLookup } })
    ).toBe(expected);
  }
);

test('with default settings a guest causes no request', async () => {
  const { phone, server } = await setUpGuest();

  await phone.createLocationWithPhoto('sign.jpg', PENDING_ADDRESS);
  await phone.setConnected(true);
  await phone.setForeground(true);
  await phone.syncNow();
  await phone.launchApp();

  expect(server.requestCount).toBe(0);
  expect(phone.adapters.geocoder.requestCount).toBe(0);
});

test('lookUpAddress rejects without a request while lookups are disabled', async () => {
  const { phone } = await setUpGuest();

  await expect(
    phone.addressService.lookUpAddress(DEFAULT_POSITION)
  ).rejects.toThrow('lookups are disabled');

  expect(phone.adapters.geocoder.requestCount).toBe(0);
});

test('signing in fills pending addresses', async () => {
  const { phone } = await setUpGuest();
  const id = await phone.createLocation(PENDING_ADDRESS);

  await phone.signIn('registration');

  expect(phone.getLocation(id).street).toBe('Valencia St');
});

test.each([
  ['fills a pending address', {}, 'Valencia St'],
  ['fills an empty address', { addressStatus: 'unavailable' }, 'Valencia St'],
  [
    'keeps a typed address',
    { addressStatus: 'manual', street: 'Oak St' },
    'Oak St',
  ],
  ['skips a location without a position', { lat: null, lon: null }, null],
])('allowing lookups %s', async (_, overrides, expectedStreet) => {
  const { phone } = await setUpGuest();
  const id = await phone.createLocation({ ...PENDING_ADDRESS, ...overrides });

  await phone.addressService.setLookupAllowed(true);
  await flushPromises();

  expect(phone.getLocation(id).street).toBe(expectedStreet);
});

test('declining lookups makes pending addresses unavailable', async () => {
  const { phone } = await setUpGuest();
  const id = await phone.createLocation(PENDING_ADDRESS);

  await phone.addressService.setLookupAllowed(false);

  expect(phone.state.preferences.addressLookup).toBe('declined');
  expect(phone.getLocation(id).addressStatus).toBe('unavailable');
});

test('declining during a lookup sends no further position', async () => {
  const { phone } = await setUpGuest();
  await phone.createLocation(PENDING_ADDRESS);
  await phone.createLocation(PENDING_ADDRESS);
  const response = phone.adapters.geocoder.delayNextResponse('lookUpAddress');
  await phone.addressService.setLookupAllowed(true);
  await response.handled;

  await phone.addressService.setLookupAllowed(false);
  response.release();
  await flushPromises();

  expect(phone.adapters.geocoder.requestCount).toBe(1);
});
