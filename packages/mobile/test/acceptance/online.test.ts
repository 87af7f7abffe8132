import { screen } from '@testing-library/react-native';
import {
  createAccount,
  createSecondDevice,
  launchApp,
  listSavedNicknames,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  runDeviceEvent,
  saveLocation,
  scanSign,
  signIn,
} from '../app';
import { buildLocation } from '../builders';

async function allowLookups() {
  await openTab('Profile');
  await pressControl('switch', 'Look up addresses');
}

test.each([
  ['a signed-in driver', createAccount],
  ['a guest who allowed lookups', allowLookups],
])(
  'check 9: an address saved offline by %s fills in after reopening',
  async (_, enableLookups) => {
    const device = await launchApp();
    await enableLookups();
    await runDeviceEvent(() => device.networkMonitor.setConnected(false));
    await scanSign(device);
    await saveLocation(device);
    expect(screen.getByText('Address pending')).toBeVisible();

    screen.unmount();
    device.networkMonitor.setConnected(true);
    await renderApp(device);

    expect(screen.getByText('800–898 Valencia St')).toBeVisible();
  }
);

test('check 11: signing in with 2 spots to an account with 1 shows 3 on both devices', async () => {
  const tablet = await launchApp({
    locations: [buildLocation({ nickname: 'Gym' })],
  });
  await createAccount();
  const phone = await createSecondDevice(tablet, {
    locations: [
      buildLocation({ nickname: 'Home' }),
      buildLocation({ nickname: 'Work' }),
    ],
  });
  await relaunchApp(phone);

  await signIn();

  await openTab('Saved');
  expect(listSavedNicknames().sort()).toEqual(['Gym', 'Home', 'Work']);
  await relaunchApp(tablet);
  expect(listSavedNicknames().sort()).toEqual(['Gym', 'Home', 'Work']);
});

test('check 12: Delete my data removes remote records and photos and returns to guest mode', async () => {
  const device = await launchApp();
  await scanSign(device);
  await saveLocation(device);
  await pressButton('Back');
  await createAccount();
  expect(device.server.getPhotos()).toHaveLength(1);

  await pressButton('Delete my data');
  await pressButton('Delete my data');

  expect(device.server.getLocations()).toEqual([]);
  expect(device.server.getPhotos()).toEqual([]);
  expect(screen.getByText('Guest')).toBeVisible();
});
