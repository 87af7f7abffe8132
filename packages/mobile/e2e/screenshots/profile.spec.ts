import { createAccount, deleteData } from '../support/accountSteps';
import type { Device } from '../support/Device';
import { SERVER_URL } from '../support/urls';
import { captureStates } from './captureStates';

async function failRequests(device: Device, pathname: string, status: number) {
  device.allowError(new RegExp(`responded with a status of ${status}`));
  await device.page.route(SERVER_URL.origin + pathname, route =>
    route.fulfill({ status })
  );
}

async function openGuestProfile(device: Device) {
  await device.panel.addSampleLocations();
  await device.openTab('Profile');
}

async function openAccountProfile(device: Device) {
  await device.panel.addSampleLocations();
  await createAccount(device);
}

captureStates('profile', {
  guest: { text: 'Guest', setUp: openGuestProfile },
  'signing-in': {
    text: 'Signing in…',
    async setUp(device) {
      await openGuestProfile(device);
      await device.panel.setFault('requestsHang');
      await device.pressButton('Sign in with a passkey');
    },
  },
  'sign-in-failed': {
    text: 'Couldn’t sign in',
    async setUp(device) {
      await openGuestProfile(device);
      await failRequests(device, '/auth/passkey/options', 503);
      await device.pressButton('Sign in with a passkey');
    },
  },
  'passkeys-unsupported': {
    text: 'This phone can’t use passkeys',
    async setUp(device) {
      await device.panel.setFault('noPasskeys');
      await openGuestProfile(device);
    },
  },
  'signed-in': { text: 'Signed in', setUp: openAccountProfile },
  syncing: {
    text: /Syncing…/,
    async setUp(device) {
      await openAccountProfile(device);
      // A control panel change returns the app to the foreground, which syncs.
      await device.panel.setFault('requestsHang');
    },
  },
  'sync-failed': {
    text: /^Couldn’t sync/,
    async setUp(device) {
      // Pausing the clock prevents retries.
      await device.panel.setCheckbox('Paused', true);
      await openAccountProfile(device);
      await failRequests(device, '/sync', 503);
      await device.pressButton('Sync now');
    },
  },
  offline: {
    text: /^You’re offline/,
    async setUp(device) {
      await openAccountProfile(device);
      await device.panel.setCheckbox('Offline', true);
    },
  },
  'session-expired': {
    text: 'You’ve been signed out',
    async setUp(device) {
      await openAccountProfile(device);
      await failRequests(device, '/sync', 401);
      // Syncs without "Sync now", which an earlier 401 may already have removed.
      await device.page.reload();
      await device.openTab('Profile');
    },
  },
  'sign-out-choice': {
    text: 'All your spots are backed up to your account.',
    async setUp(device) {
      await openAccountProfile(device);
      await device.pressButton('Sign out');
    },
  },
  'delete-confirmation': {
    text: 'Delete your data?',
    async setUp(device) {
      await openAccountProfile(device);
      await device.pressButton('Delete my data');
    },
  },
  'delete-failed': {
    text: 'Couldn’t delete your data',
    async setUp(device) {
      await openAccountProfile(device);
      await failRequests(device, '/account', 503);
      await deleteData(device);
    },
  },
  privacy: {
    text: 'What leaves your phone',
    async setUp(device) {
      await device.openTab('Profile');
      await device.pressButton('Privacy');
    },
  },
});
