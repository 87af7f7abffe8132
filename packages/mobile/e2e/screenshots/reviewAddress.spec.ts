import {
  pickPhotoWithoutGps,
  scanSignWithLookup,
  scanSign,
} from '../support/locationSteps';
import { captureStates } from './captureStates';

captureStates('review-address', {
  'guest-question': { text: 'Yes, fill them in', setUp: scanSign },
  'looking-up': {
    text: 'Looking up the address…',
    async setUp(device) {
      await device.panel.setFault('requestsHang');
      await device.panel.setCheckbox('Addresses from the server', true);
      await scanSignWithLookup(device);
    },
  },
  found: { text: '800–898 Valencia St', setUp: scanSignWithLookup },
  pending: {
    text: 'Address pending',
    async setUp(device) {
      await device.panel.setCheckbox('Offline', true);
      await scanSignWithLookup(device);
    },
  },
  typed: {
    text: 'Hawaii',
    async setUp(device) {
      await scanSignWithLookup(device);
      await device.pressButton(/^800–898 Valencia St/);
      await device.pressButton(/^Time zone/);
    },
  },
  required: { text: 'Street address', setUp: pickPhotoWithoutGps },
});
