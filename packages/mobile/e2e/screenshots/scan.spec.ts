import type { Fault } from '../../dev/previewSettings';
import type { Device } from '../support/Device';
import { captureStates } from './captureStates';

async function openCamera(device: Device, fault: Fault = 'none') {
  await device.panel.setFault(fault);
  await device.pressButton('Start scanning');
}

captureStates('scan', {
  'permission-not-requested': { text: 'Snap the sign, skip the ticket' },
  'permission-denied': {
    text: 'The camera is off',
    setUp: device => device.panel.setPermission('Camera', 'Denied'),
  },
  'no-camera': {
    text: 'No camera available',
    setUp: device => openCamera(device, 'noCamera'),
  },
  searching: {
    text: 'Fit the sign in the frame',
    async setUp(device) {
      await device.panel.setSignText('');
      await openCamera(device);
    },
  },
  'sign-detected-flash-auto': { text: 'Sign detected', setUp: openCamera },
  'flash-off': {
    text: 'Flash: Off',
    async setUp(device) {
      await openCamera(device);
      await device.pressButton('Flash: Auto');
    },
  },
  'flash-on': {
    text: 'Flash: On',
    async setUp(device) {
      await openCamera(device);
      await device.pressButton('Flash: Auto');
      await device.pressButton('Flash: Off');
    },
  },
  zoomed: {
    text: '2.0×',
    async setUp(device) {
      await openCamera(device);
      await device.pressButton('Zoom: 1.0×');
    },
  },
  capturing: {
    text: 'Hold still…',
    async setUp(device) {
      await openCamera(device, 'captureHangs');
      await device.pressButton('Take photo');
    },
  },
  'capture-failed': {
    text: /^Couldn’t take the photo/,
    setUp: device => openCamera(device, 'captureFails'),
    showToast: device => device.pressButton('Take photo'),
  },
});
