import { screen } from '@testing-library/react-native';
import {
  createDevice,
  getButton,
  launchApp,
  listPendingAlertTimes,
  listSavedNicknames,
  openLocation,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  runDeviceEvent,
} from '../app';
import { buildLocation } from '../builders';
import { BackHandler, Platform } from 'react-native';

afterEach(() => jest.restoreAllMocks());

test('the app opens on Scan without a location', async () => {
  await launchApp();

  expect(getButton('Take photo')).toBeVisible();
});

test('the app opens on Saved with a location', async () => {
  await launchApp({ locations: [buildLocation()] });

  expect(listSavedNicknames()).toEqual(['Home']);
});

test('a photo that no location references is deleted', async () => {
  const device = await createDevice();
  await device.photoStorage.importPhoto('file:///cache/abandoned.jpg');

  await renderApp(device);

  expect(device.photoStorage.photos.size).toBe(0);
});

describe('when storage cannot be read', () => {
  let device;
  beforeEach(async () => {
    device = await launchApp({ locations: [buildLocation()] });
    device.keyValueStorage.shouldFailReads = true;
    await relaunchApp(device);
  });

  test('pending alerts stay scheduled', () => {
    expect(screen.getByText('Couldn’t open your spots')).toBeVisible();
    expect(listPendingAlertTimes(device)).toHaveLength(2);
  });

  test('"Try again" loads the locations', async () => {
    device.keyValueStorage.shouldFailReads = false;

    await pressButton('Try again');

    expect(listSavedNicknames()).toEqual(['Home']);
  });
});

describe('with an unreadable record', () => {
  let device;
  beforeEach(async () => {
    device = await createDevice();
    device.keyValueStorage.entries.set('location:1', '{"version":');
    await device.photoStorage.importPhoto('file:///cache/sign.jpg');
    await renderApp(device);
  });

  test('the notice stays until it is dismissed', async () => {
    await relaunchApp(device);

    await pressButton('Got it');

    expect(screen.queryByText('Some saved data couldn’t be read')).toBeNull();
  });

  test('photos are kept, since the record may reference one', () => {
    expect(device.photoStorage.photos.size).toBe(1);
  });
});

test('the app recovers from a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const device = await createDevice({ locations: [buildLocation()] });
  device.StaticMap = () => {
    throw new Error('StaticMap failed to render');
  };
  await renderApp(device);
  await openLocation('Home');

  await pressButton('Try again');

  expect(listSavedNicknames()).toEqual(['Home']);
});

test('Android’s back button closes a sheet', async () => {
  await launchApp();
  await openTab('Profile');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Privacy');
  const [, handleBackPress] = addListener.mock.lastCall;

  await runDeviceEvent(handleBackPress);

  expect(screen.queryByText('Map tiles')).toBeNull();
});
