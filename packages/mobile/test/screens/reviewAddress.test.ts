import { screen } from '@testing-library/react-native';
import {
  createAccount,
  enterText,
  getButton,
  launchApp,
  LOOKUP_ALLOWED,
  pressButton,
  pressControl,
  readStoredLocations,
  runDeviceEvent,
  saveLocation,
  scanSign,
} from '../app';

const CHICAGO = { lat: 41.8781, lon: -87.6298 };

async function saveAndReadLocation(device) {
  await saveLocation(device);
  return (await readStoredLocations(device))[0];
}

describe('position', () => {
  test('a gallery photo supplies its own position and time zone', async () => {
    const device = await launchApp();
    device.photoPicker.photo.position = CHICAGO;
    await pressButton('Choose from gallery');

    expect(await saveAndReadLocation(device)).toMatchObject({
      ...CHICAGO,
      timezone: 'America/Chicago',
    });
  });

  test('a gallery photo without GPS does not take the device position', async () => {
    const device = await launchApp();
    await pressButton('Choose from gallery');
    await enterText('Street address', '12 Oak St');

    expect(await saveAndReadLocation(device)).toMatchObject({
      lat: null,
      lon: null,
    });
  });

  test('"Use my current location" gives a gallery photo the device position', async () => {
    const device = await launchApp();
    await pressButton('Choose from gallery');

    await pressButton('Use my current location');

    expect(await saveAndReadLocation(device)).toMatchObject({
      lat: device.positionProvider.position.lat,
    });
  });

  test.each([
    [
      'Location is off',
      device => (device.permissionProvider.statuses.location = 'denied'),
    ],
    [
      'Couldn’t find your location',
      device => (device.positionProvider.position = null),
    ],
  ])('"%s" requires a typed address', async (expectedTitle, injectFault) => {
    const device = await launchApp();
    injectFault(device);

    await scanSign(device);

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(getButton('Save spot')).toBeDisabled();
  });

  test('an approximate position asks the driver to check the address', async () => {
    const device = await launchApp({ preferences: LOOKUP_ALLOWED });
    device.positionProvider.position.isApproximate = true;

    await scanSign(device);

    expect(screen.getByText(/approximate, so check the address/)).toBeVisible();
  });
});

describe('a typed address', () => {
  test('is saved without stray spaces', async () => {
    const device = await launchApp();
    await pressButton('Choose from gallery');

    await enterText('Street address', '  12   Oak St ');
    await enterText('City', ' ');

    expect(await saveAndReadLocation(device)).toMatchObject({
      street: '12 Oak St',
      city: null,
    });
  });

  test('far from the device can drop the pin and take another time zone', async () => {
    const device = await launchApp();
    await scanSign(device);
    await pressButton(/^Add the street/);
    await enterText('Street address', '200 W 86th St');

    await pressControl('switch', /^Keep the map pin/);
    await pressButton(/^Time zone/);
    await pressControl('radio', 'Eastern');

    expect(await saveAndReadLocation(device)).toMatchObject({
      lat: null,
      timezone: 'America/New_York',
    });
  });

  test('of spaces alone does not enable Save', async () => {
    await launchApp();
    await pressButton('Choose from gallery');

    await enterText('Street address', '   ');

    expect(getButton('Save spot')).toBeDisabled();
  });

  test('is kept when a lookup in flight completes', async () => {
    const device = await launchApp({ preferences: LOOKUP_ALLOWED });
    const response = device.geocoder.delayNextResponse('lookUpAddress');
    await scanSign(device);
    await pressButton(/^Looking up the address/);
    await enterText('Street address', '12 Oak St');

    await runDeviceEvent(response.release);

    expect(await saveAndReadLocation(device)).toMatchObject({
      street: '12 Oak St',
      addressStatus: 'manual',
    });
  });
});

describe('lookup', () => {
  test('starts when a guest agrees to it', async () => {
    const device = await launchApp();
    await scanSign(device);

    await pressButton('Yes, fill them in');

    expect(screen.getByText('800–898 Valencia St')).toBeVisible();
  });

  test('is not offered again after a guest declines', async () => {
    const device = await launchApp();
    await scanSign(device);
    await pressButton('No thanks');
    await pressButton('Retake');

    await scanSign(device);

    expect(screen.queryByText('Fill in addresses automatically?')).toBeNull();
    expect(device.geocoder.requestCount).toBe(0);
  });

  test('needs no consent from a signed-in driver', async () => {
    const device = await launchApp();
    await createAccount();

    await scanSign(device);

    expect(screen.getByText('800–898 Valencia St')).toBeVisible();
  });

  test('does not delay Save', async () => {
    const device = await launchApp({ preferences: LOOKUP_ALLOWED });
    device.geocoder.lookUpAddress = () => new Promise(() => {});
    await scanSign(device);

    expect(await saveAndReadLocation(device)).toMatchObject({
      addressStatus: 'pending',
    });
  });

  test('outside the coverage offers "Add the street" instead of staying pending', async () => {
    const device = await launchApp({ preferences: LOOKUP_ALLOWED });
    device.geocoder.address = null;
    await scanSign(device);

    await saveLocation(device);

    expect(getButton('Add the street')).toBeVisible();
  });

  test('is retried on reconnect', async () => {
    const device = await launchApp({ preferences: LOOKUP_ALLOWED });
    await runDeviceEvent(() => device.networkMonitor.setConnected(false));
    await scanSign(device);
    await saveLocation(device);

    await runDeviceEvent(() => device.networkMonitor.setConnected(true));

    expect(
      screen.getByText('800–898 Valencia St, San Francisco 94110')
    ).toBeVisible();
  });
});
