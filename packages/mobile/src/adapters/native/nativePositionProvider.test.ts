import Geolocation from '@react-native-community/geolocation';
import { createNativePositionProvider } from './nativePositionProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

let provider;

function queueFix({ accuracy = 5, ageMs = 0 } = {}) {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({
      coords: { latitude: 37.76, longitude: -122.42, accuracy },
      timestamp: Date.now() - ageMs,
    })
  );
}

function queueError(code, message) {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code, message })
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  provider = createNativePositionProvider();
});

test('disables permission prompts and background updates', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

test('returns a precise fix', async () => {
  queueFix();

  expect(await provider.getCurrentPosition()).toEqual({
    lat: 37.76,
    lon: -122.42,
    isApproximate: false,
  });
});

test.each([
  ['coarse', { accuracy: 2000 }],
  ['stale', { ageMs: 300_000 }],
])('marks a %s fix as approximate', async (_description, fix) => {
  queueFix(fix);

  expect(await provider.getCurrentPosition()).toMatchObject({
    isApproximate: true,
  });
});

test('retries at low accuracy, always with a timeout and a maximum age', async () => {
  queueError(2, 'No location provider available.');
  queueFix();

  await provider.getCurrentPosition();

  expect(
    Geolocation.getCurrentPosition.mock.calls.map(([, , options]) => options)
  ).toEqual([
    { enableHighAccuracy: true, timeout: 10_000, maximumAge: 10_000 },
    { enableHighAccuracy: false, timeout: 5_000, maximumAge: 10_000 },
  ]);
});

test('rejects when both requests fail', async () => {
  queueError(3, 'Location request timed out');
  queueError(3, 'Location request timed out');

  await expect(provider.getCurrentPosition()).rejects.toThrow(
    'code 3: Location request timed out'
  );
});
