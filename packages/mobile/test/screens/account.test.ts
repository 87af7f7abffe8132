import { screen } from '@testing-library/react-native';
import {
  createAccount,
  createSecondDevice,
  enterText,
  launchApp,
  openLocation,
  openTab,
  pressButton,
  pressControl,
  readStoredLocations,
  relaunchApp,
  runDeviceEvent,
  setLocalTime,
  signIn,
} from '../app';
import { buildLocation } from '../builders';

let device;
beforeEach(async () => {
  device = await launchApp({ locations: [buildLocation()] });
  await createAccount();
});

async function renameLocation(nickname: string, newNickname: string) {
  await openTab('Saved');
  await openLocation(nickname);
  await pressButton('Edit spot');
  await enterText('Nickname', newNickname);
  await pressButton('Save changes');
  await pressButton('Back');
  await openTab('Profile');
}

describe('sync', () => {
  test('shows the time since it last ran', async () => {
    await setLocalTime(device, '2026-05-13 12:02');

    expect(screen.getByText('1 spot · Synced 2 minutes ago')).toBeVisible();
  });

  test('shows a failure', async () => {
    device.server.failNextRequest('syncLocations');

    await pressButton('Sync now');

    expect(screen.getByText(/Couldn’t sync/)).toBeVisible();
  });

  test('uploads an offline edit after a restart and a reconnect', async () => {
    await runDeviceEvent(() => device.networkMonitor.setConnected(false));
    await renameLocation('Home', 'Studio');
    await relaunchApp(device);

    await runDeviceEvent(() => device.networkMonitor.setConnected(true));

    expect(device.server.getLocations()).toMatchObject([
      { nickname: 'Studio' },
    ]);
  });

  test('keeps an edit made while it is in flight', async () => {
    const response = device.server.delayNextResponse('syncLocations');
    await renameLocation('Home', 'Studio');
    await renameLocation('Studio', 'Loft');

    await runDeviceEvent(response.release);

    expect(await readStoredLocations(device)).toMatchObject([
      { nickname: 'Loft' },
    ]);
    expect(device.server.getLocations()).toMatchObject([{ nickname: 'Loft' }]);
  });

  test('replaces an open Location Detail when another device deleted it', async () => {
    await relaunchApp(await createSecondDevice(device));
    await signIn();
    await openTab('Saved');
    await openLocation('Home');
    await pressButton('Delete spot');
    await pressButton('Delete');
    device.networkMonitor.setConnected(false);
    await relaunchApp(device);
    await openLocation('Home');

    await runDeviceEvent(() => device.networkMonitor.setConnected(true));

    expect(screen.getByText('This spot was deleted')).toBeVisible();
  });

  test('tells the driver when another device turned alerts off', async () => {
    await relaunchApp(await createSecondDevice(device));
    await signIn();
    await openTab('Saved');
    await openLocation('Home');
    await pressControl('radio', 'Not parked here');

    await relaunchApp(device);

    expect(screen.getByText(/Alerts were turned off for Home/)).toBeVisible();
  });

  test('signs out on a 401, keeps the data and tells the driver', async () => {
    device.server.expireSessions();

    await pressButton('Sync now');

    expect(screen.getByText('You’ve been signed out')).toBeVisible();
    expect(await readStoredLocations(device)).toHaveLength(1);
  });
});

describe('signing out', () => {
  test('keeps the locations by default', async () => {
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(await readStoredLocations(device)).toHaveLength(1);
  });

  test('says that the account keeps its backup', async () => {
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(screen.getByText(/Your account keeps its backup/)).toBeVisible();
  });

  test('can remove the locations from the phone only', async () => {
    await pressButton('Sign out');
    await pressControl('switch', /^Keep my spots/);

    await pressButton('Sign out');

    expect(await readStoredLocations(device)).toEqual([]);
    expect(device.server.getLocations()).toHaveLength(1);
  });

  test('states how many locations are not backed up', async () => {
    await runDeviceEvent(() => device.networkMonitor.setConnected(false));
    await renameLocation('Home', 'Studio');

    await pressButton('Sign out');

    expect(screen.getByText(/1 spot isn’t backed up/)).toBeVisible();
  });

  test('and into another account asks before merging', async () => {
    await pressButton('Sign out');
    await pressButton('Sign out');
    await createAccount();
    expect(device.server.getLocations()).toHaveLength(1);

    await pressButton('Add spots and sign in');

    expect(device.server.getLocations()).toHaveLength(2);
  });
});

describe('"Delete my data"', () => {
  beforeEach(() => pressButton('Delete my data'));

  test.each([
    [
      /Couldn’t delete your data/,
      server => server.failNextRequest('deleteAccount'),
    ],
    [/Couldn’t confirm the deletion/, server => server.expireSessions()],
  ])(
    'without confirmation reports %s and erases nothing',
    async (expectedMessage, injectFault) => {
      injectFault(device.server);

      await pressButton('Delete my data');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(await readStoredLocations(device)).toHaveLength(1);
    }
  );

  test('keeps chosen locations through a sign-in to a new account', async () => {
    await pressControl('switch', /^Keep my spots/);
    await pressButton('Delete my data');

    await createAccount();

    expect(await readStoredLocations(device)).toMatchObject([
      { nickname: 'Home' },
    ]);
    expect(device.server.getLocations()).toMatchObject([{ nickname: 'Home' }]);
  });
});
