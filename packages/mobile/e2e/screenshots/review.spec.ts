import { SAMPLE_SIGNS } from '../../dev/sampleSigns';
import { openSampleLocation, scanSign } from '../support/locationSteps';
import { captureStates } from './captureStates';

captureStates('review', {
  reading: {
    text: 'Reading the sign…',
    async setUp(device) {
      await device.panel.setFault('recognitionHangs');
      await scanSign(device);
    },
  },
  'one-rule': { text: 'Schedule found', setUp: scanSign },
  'other-signs': {
    text: 'Other signs are posted here',
    setUp: device => scanSign(device, SAMPLE_SIGNS['Stacked pole']),
  },
  unreadable: {
    text: 'Couldn’t read the schedule',
    setUp: device => scanSign(device, SAMPLE_SIGNS['Blank wall']),
  },
  'editing-saved-location': {
    text: 'Save changes',
    async setUp(device) {
      await openSampleLocation(device);
      await device.pressButton('Edit spot');
    },
  },
  rescan: {
    text: 'Park at Home again',
    async setUp(device) {
      await device.panel.addSampleLocations();
      await scanSign(device);
    },
  },
  'nickname-required': {
    text: 'Give this spot a name',
    async setUp(device) {
      await scanSign(device);
      await device.getByRole('textbox', 'Nickname').clear();
    },
  },
  'keyboard-open': {
    text: 'Nickname',
    isKeyboardOpen: true,
    async setUp(device) {
      await scanSign(device);
      await device.getByRole('textbox', 'Nickname').fill('Home');
    },
  },
  'discard-confirmation': {
    text: 'Discard your changes?',
    async setUp(device) {
      await scanSign(device);
      await device.getByRole('textbox', 'Nickname').fill('Home');
      await device.pressButton('Retake');
    },
  },
  saved: {
    text: 'Spot saved',
    async setUp(device) {
      await device.panel.setCheckbox('Paused', true);
      await scanSign(device);
      await device.pressButton('Save spot');
    },
  },
  'save-failed': {
    text: /^Couldn’t save this spot/,
    async setUp(device) {
      await scanSign(device);
      await device.panel.setFault('writesFail');
      await device.pressButton('Save spot');
    },
  },
});
