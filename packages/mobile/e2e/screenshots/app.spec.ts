import { openSampleLocation } from '../support/locationSteps';
import { captureStates } from './captureStates';

captureStates('app', {
  launch: {
    text: 'Opening CurbClock',
    async setUp(device) {
      await device.panel.setFault('readsHang');
      await device.page.reload();
    },
  },
  'storage-error': {
    text: 'Couldn’t open your spots',
    async setUp(device) {
      await device.panel.setFault('readsFail');
      await device.page.reload();
    },
  },
  'unreadable-data': {
    text: 'Some saved data couldn’t be read',
    async setUp({ page }) {
      await page.evaluate(() => localStorage.setItem('store/location:1', '{'));
      await page.reload();
    },
  },
  'error-boundary': {
    text: 'Something went wrong',
    async setUp(device) {
      device.allowError(/fault is "mapCrashes"/);
      await device.panel.setFault('mapCrashes');
      await openSampleLocation(device);
    },
  },
});
