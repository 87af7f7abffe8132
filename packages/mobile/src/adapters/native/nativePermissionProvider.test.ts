import { Linking, Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { createNativePermissionProvider } from './nativePermissionProvider';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

function createProvider(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativePermissionProvider();
}

function setSystemStatus(status) {
  const getStatuses = async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, status]));
  checkMultiple.mockImplementation(getStatuses);
  requestMultiple.mockImplementation(getStatuses);
}

test.each([
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [FINE_LOCATION, COARSE_LOCATION]],
])('on %s, %s requests %j', async (platform, name, expected) => {
  setSystemStatus('granted');

  await createProvider(platform).requestPermission(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('maps the checked status %s to %s', async (status, expected) => {
  setSystemStatus(status);

  expect(await createProvider('ios').getStatus('camera')).toBe(expected);
});

test('treats approximate-only location as granted', async () => {
  requestMultiple.mockResolvedValue({
    [FINE_LOCATION]: 'denied',
    [COARSE_LOCATION]: 'granted',
  });

  expect(await createProvider('android').requestPermission('location')).toBe(
    'granted'
  );
});

test('reports a first refusal on Android as denied', async () => {
  setSystemStatus('denied');

  expect(await createProvider('android').requestPermission('camera')).toBe(
    'denied'
  );
});

test.each([
  ['android', 'denied', 'denied'],
  ['android', 'granted', 'granted'],
  ['ios', 'denied', 'undetermined'],
])(
  'after a refusal on %s, maps the checked status %s to %s',
  async (platform, status, expected) => {
    const provider = createProvider(platform);
    setSystemStatus('blocked');
    await provider.requestPermission('location');

    setSystemStatus(status);

    expect(await provider.getStatus('location')).toBe(expected);
  }
);

test('opens the system settings', async () => {
  await createProvider('ios').openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
