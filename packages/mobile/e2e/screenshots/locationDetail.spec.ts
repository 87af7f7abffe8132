import { createAccount, signIn, syncDevice } from '../support/accountSteps';
import { openAlertSettings } from '../support/alertSteps';
import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import {
  openLocation,
  openReparkingSheet,
  openSampleLocation,
} from '../support/locationSteps';
import { captureState, captureStates } from './captureStates';

captureStates('location-detail', {
  clear: {
    text: 'Clear',
    async setUp(device) {
      await device.panel.setClock('2026-05-16T12:00');
      await openSampleLocation(device);
    },
  },
  soon: { text: 'Soon', setUp: openSampleLocation },
  sweeping: {
    text: 'Sweeping now',
    async setUp(device) {
      await openSampleLocation(device);
      await device.panel.setCheckbox('Paused', true);
      await device.panel.setClock('2026-05-14T09:17');
    },
  },
  moved: {
    text: 'Moved',
    async setUp(device) {
      await openSampleLocation(device);
      await device.pressButton('I’ve moved my car');
      await device.pressButton('Not now');
    },
  },
  'not-parked': {
    text: 'Not parked, so no alerts',
    setUp: device => openSampleLocation(device, 'Gym'),
  },
  muted: {
    text: 'This spot is muted',
    async setUp(device) {
      await device.panel.addSampleLocations();
      await openAlertSettings(device);
      await device.getByRole('switch', 'Mute Home').click();
      await device.pressButton('Done');
      await openLocation(device, 'Home');
    },
  },
  'no-alert': {
    text: 'Notifications are off',
    async setUp(device) {
      await openSampleLocation(device);
      await device.panel.setPermission('Notifications', 'Denied');
    },
  },
  'early-move-confirmation': {
    text: 'Keep my alerts',
    async setUp(device) {
      await device.panel.setClock('2026-05-16T12:00');
      await openSampleLocation(device);
      await device.pressButton('I’ve moved my car');
    },
  },
  reparking: {
    text: 'Where did you park?',
    setUp: openReparkingSheet,
  },
  'delete-confirmation': {
    text: 'Delete Home?',
    async setUp(device) {
      await openSampleLocation(device);
      await device.pressButton('Delete spot');
    },
  },
});

async function deleteOnSecondDevice(device: Device, secondDevice: Device) {
  await device.panel.addSampleLocations();
  await createAccount(device);
  await device.panel.setCheckbox('Offline', true);
  await openLocation(device, 'Home');

  await signIn(secondDevice);
  await openLocation(secondDevice, 'Home');
  await secondDevice.pressButton('Delete spot');
  await secondDevice.pressButton('Delete');
  await syncDevice(secondDevice);
  await device.panel.setCheckbox('Offline', false);
}

test('location-detail/deleted-on-another-device', async ({
  device,
  secondDevice,
}) => {
  await deleteOnSecondDevice(device, secondDevice);

  await captureState(device, { text: 'This spot was deleted' });
});

test('saved/changed-on-another-device', async ({ device, secondDevice }) => {
  await deleteOnSecondDevice(device, secondDevice);
  await device.pressButton('Back to Saved');

  await captureState(device, { text: 'Changed on another device' });
});
