import { SAMPLE_SIGNS } from '../../dev/sampleSigns';
import {
  addLocation,
  openLocation,
  openSampleLocation,
  pickPhotoWithoutGps,
  pickTime,
  scanSign,
  scanSignWithLookup,
  submitReview,
} from '../support/locationSteps';
import { captureStates } from './captureStates';

captureStates('location-content', {
  'address-pending': {
    text: 'Address pending',
    async setUp(device) {
      await device.panel.setCheckbox('Offline', true);
      await scanSignWithLookup(device);
      await submitReview(device);
    },
  },
  'no-photo': {
    text: 'No photo',
    async setUp(device) {
      await device.pressButton('Enter a schedule by hand');
      await device.getByRole('checkbox', 'Friday').click();
      await pickTime(device, 'Starts', '09:00');
      await pickTime(device, 'Ends', '11:00');
      await submitReview(device);
    },
  },
  'no-position': {
    text: 'No map pin for this spot',
    async setUp(device) {
      await pickPhotoWithoutGps(device);
      await device.getByRole('textbox', 'Street address').fill('12 Oak St');
      await submitReview(device);
    },
  },
  'no-map-key': {
    text: '37.7593, -122.4215',
    async setUp(device) {
      await device.panel.setFault('noMapKey');
      await device.page.reload();
      await openSampleLocation(device);
    },
  },
  'full-screen-photo': {
    text: 'Close photo',
    async setUp(device) {
      await openSampleLocation(device);
      await device.pressButton('View the photo of the sign');
    },
  },
  'out-of-season': {
    text: /^Sweeping starts again/,
    async setUp(device) {
      await device.panel.setClock('2026-12-10T12:00');
      await scanSign(device, 'STREET CLEANING\nFRI 9AM-11AM\nAPR 1 - NOV 30');
      await submitReview(device);
    },
  },
  'no-upcoming-sweeps': {
    text: 'No upcoming sweeps',
    async setUp(device) {
      await addLocation(device, 'Market', SAMPLE_SIGNS['Posted dates']);
      await device.panel.setClock('2026-06-01T12:00');
      await openLocation(device, 'Market');
    },
  },
  'holiday-skipped': {
    text: 'It’s skipped for Memorial Day.',
    setUp: device => openSampleLocation(device, 'Library'),
  },
  'may-be-suspended': {
    text: /Some cities still sweep/,
    async setUp(device) {
      await device.panel.setClock('2026-06-15T12:00');
      await scanSign(device, 'STREET CLEANING\nFRI 9AM-11AM\nEXCEPT HOLIDAYS');
      await submitReview(device);
    },
  },
});
