import { screen } from '@testing-library/react-native';
import {
  createAccount,
  getButton,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  readStoredLocations,
  relaunchApp,
  returnToApp,
  saveLocation,
  scanSign,
  signIn,
} from '../app';
import { buildLocation } from '../builders';
import { darkColors } from '../../src/theme/colors';

test('with default settings, a guest uses every screen without one request', async () => {
  const device = await launchApp();

  await scanSign(device);
  await saveLocation(device);
  await pressButton('Edit spot');
  await pressButton('Save changes');
  await pressButton('I’ve moved my car');
  await pressButton('Not now');
  await pressButton('Back');
  await openTab('Alerts');
  await relaunchApp(device);
  await returnToApp(device);
  await openTab('Profile');
  await pressButton('Delete my data');
  await pressButton('Delete my data');

  expect(device.server.requestCount + device.geocoder.requestCount).toBe(0);
});

test('a permission changed in Settings shows on return', async () => {
  const device = await launchApp();
  await openTab('Profile');

  device.permissionProvider.statuses.location = 'denied';
  await returnToApp(device);

  expect(getButton(/^Location/)).toHaveTextContent(/Open Settings/);
});

test('the chosen appearance survives a relaunch', async () => {
  const device = await launchApp();
  await openTab('Profile');
  await pressControl('radio', 'Dark');

  await relaunchApp(device);
  await openTab('Profile');

  expect(screen.getByText('Guest')).toHaveStyle({ color: darkColors.text });
});

test('the privacy summary names map tiles and ML Kit', async () => {
  await launchApp();
  await openTab('Profile');

  await pressButton('Privacy');

  expect(screen.getByText('Map tiles')).toBeVisible();
  expect(screen.getByText(/ML Kit/)).toBeVisible();
});

test('a phone without passkey support offers no sign-in', async () => {
  const device = await launchApp();
  device.passkeyProvider.isDeviceSupported = false;

  await openTab('Profile');

  expect(screen.getByText('This phone can’t use passkeys')).toBeVisible();
  expect(screen.queryByText('Create an account')).toBeNull();
});

describe('a sign-in that does not complete', () => {
  test.each([
    [
      /took too long/,
      device => device.server.failNextRequest('verifyPasskey', 'timeout'),
    ],
    [
      /wasn’t accepted/,
      device => device.server.failNextRequest('verifyPasskey', 'unauthorized'),
    ],
    [/You’re offline/, device => device.networkMonitor.setConnected(false)],
  ])(
    'shows %s and leaves a guest with their data',
    async (expectedMessage, injectFault) => {
      const device = await launchApp({ locations: [buildLocation()] });
      injectFault(device);

      await createAccount();

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(screen.getByText('Your spot is on this phone only')).toBeVisible();
    }
  );

  test('shows no error if the driver canceled it', async () => {
    const device = await launchApp({ locations: [buildLocation()] });
    device.passkeyProvider.failureReason = 'canceled';

    await signIn();

    expect(screen.queryByText('Couldn’t sign in')).toBeNull();
    expect(screen.getByText('Your spot is on this phone only')).toBeVisible();
  });
});

test('"Delete my data" erases a guest’s locations, photos and alerts', async () => {
  const device = await launchApp();
  await scanSign(device);
  await saveLocation(device);
  await pressButton('Back');
  await openTab('Profile');

  await pressButton('Delete my data');
  await pressButton('Delete my data');

  expect(await readStoredLocations(device)).toEqual([]);
  expect(device.photoStorage.photos.size).toBe(0);
  expect(device.alertScheduler.pendingNotifications).toEqual([]);
});
