import { enableQuietHours } from '../support/alertSteps';
import type { Device } from '../support/Device';
import { captureStates } from './captureStates';

async function openSampleTimeline(device: Device) {
  await device.panel.addSampleLocations();
  await device.openTab('Alerts');
}

captureStates('alerts', {
  empty: {
    text: 'No alerts scheduled',
    setUp: device => device.openTab('Alerts'),
  },
  timeline: {
    text: 'Delivered · Today',
    async setUp(device) {
      await openSampleTimeline(device);
      await device.panel.setClock('2026-05-13T20:30');
    },
  },
  'moved-for-quiet-hours': {
    text: /quiet hours/,
    async setUp(device) {
      await device.panel.addSampleLocations();
      await enableQuietHours(device);
      await device.pressButton('Done');
    },
  },
  'notifications-denied': {
    text: 'Notifications are off',
    async setUp(device) {
      await openSampleTimeline(device);
      await device.panel.setPermission('Notifications', 'Denied');
    },
  },
  'exact-alarms-denied': {
    text: 'Alerts may be an hour late',
    async setUp(device) {
      await openSampleTimeline(device);
      await device.panel.setCheckbox('Exact alarms', false);
    },
  },
  settings: {
    text: 'Remind me before a sweep',
    async setUp(device) {
      await device.panel.addSampleLocations();
      await enableQuietHours(device);
    },
  },
});
