import { Platform } from 'react-native';
import Config from 'react-native-config';
import { createNativeAdapters } from './createNativeAdapters';
import { AndroidDateTimePicker } from './date-time-picker/AndroidDateTimePicker';
import { IosDateTimePicker } from './date-time-picker/IosDateTimePicker';
import { NativeStaticMap } from './NativeStaticMap';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);
jest.mock('react-native-sensitive-info', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

function createAdapters(platform, mapsApiKey = '') {
  jest.replaceProperty(Platform, 'OS', platform);
  Config.GOOGLE_MAPS_API_KEY = mapsApiKey;
  return createNativeAdapters();
}

test('has no map on Android without a Google Maps key', () => {
  expect(createAdapters('android').StaticMap).toBeNull();
});

test('has a map on Android with a Google Maps key', () => {
  expect(createAdapters('android', 'maps-key').StaticMap).toBe(NativeStaticMap);
});

test('has a map on iOS without a key', () => {
  expect(createAdapters('ios').StaticMap).toBe(NativeStaticMap);
});

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
])('selects the date and time picker for %s', (platform, expected) => {
  expect(createAdapters(platform).DateTimePicker).toBe(expected);
});
