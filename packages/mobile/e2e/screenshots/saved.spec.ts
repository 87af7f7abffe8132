import type { Device } from '../support/Device';
import {
  pickPhotoWithoutGps,
  submitReview,
  openSampleLocation,
} from '../support/locationSteps';
import { captureStates } from './captureStates';

const LONG_NICKNAME = 'Behind the community garden on the hill';

async function openSampleList(device: Device) {
  await device.panel.addSampleLocations();
  await device.openTab('Saved');
}

captureStates('saved', {
  empty: {
    text: 'No saved spots yet',
    setUp: device => device.openTab('Saved'),
  },
  clear: {
    text: /^Thu, May.28/,
    async setUp(device) {
      await device.panel.setClock('2026-05-16T12:00');
      await openSampleList(device);
    },
  },
  soon: { text: 'Tomorrow, 8:00 AM', setUp: openSampleList },
  sweeping: {
    text: 'Move your car now',
    async setUp(device) {
      await openSampleList(device);
      await device.panel.setCheckbox('Paused', true);
      await device.panel.setClock('2026-05-14T09:17');
    },
  },
  moved: {
    text: 'You’re all set',
    async setUp(device) {
      await openSampleList(device);
      await device.pressButton('I’ve moved my car');
      await device.pressButton('Not now');
    },
  },
  'nothing-parked': {
    text: 'Not parked at a saved spot',
    async setUp(device) {
      await openSampleLocation(device);
      await device.getByRole('radio', 'Not parked here').click();
      await device.pressButton('Back');
    },
  },
  'no-alert': {
    text: 'Notifications are off',
    async setUp(device) {
      await openSampleList(device);
      await device.panel.setPermission('Notifications', 'Denied');
    },
  },
  'no-search-results': {
    text: 'No spots match',
    async setUp(device) {
      await openSampleList(device);
      await device.getByRole('searchbox', /^Search/).fill('Airport');
    },
  },
  'long-names': {
    text: LONG_NICKNAME,
    async setUp(device) {
      await pickPhotoWithoutGps(device);
      await device
        .getByRole('textbox', 'Street address')
        .fill('12000 North Embarcadero Waterfront Boulevard Extension');
      await device.getByRole('textbox', 'Nickname').fill(LONG_NICKNAME);
      await submitReview(device);
      await device.pressButton('Back');
    },
  },
});
