import { expect } from '@playwright/test';
import { openAlertSettings } from '../support/alertSteps';
import type { Device } from '../support/Device';
import { test } from '../support/fixtures';
import { dragVertically, scrollWheel } from '../support/gestures';
import {
  openRuleEditor,
  openReparkingSheet,
  openSampleLocation,
} from '../support/locationSteps';
import { setPhoneSize, SMALL_PHONE } from '../support/phoneSizes';

const LOCATION_DETAIL = {
  title: 'Location Detail',
  lastText: 'All year',
  openSheet: openSampleLocation,
};

const MODAL_SHEETS = [
  { title: 'Edit schedule', lastText: 'Done', openSheet: openRuleEditor },
  {
    title: 'Alert settings',
    lastText: 'Library',
    async openSheet(device: Device) {
      await device.panel.addSampleLocations();
      await openAlertSettings(device);
    },
  },
  {
    title: 'Where did you park?',
    lastText: 'Not now',
    openSheet: openReparkingSheet,
  },
  {
    title: 'Privacy',
    lastText: /^Addresses come from/,
    async openSheet(device: Device) {
      await device.openTab('Profile');
      await device.pressButton('Privacy');
    },
  },
];

const SCROLL_GESTURES = {
  'touch drag': (device: Device) => dragVertically(device, 520, 220),
  'mouse wheel': (device: Device) => scrollWheel(device, 300),
};

const DISMISS_GESTURES = {
  'backdrop tap': (device: Device) => device.page.touchscreen.tap(160, 24),
  'downward swipe': (device: Device) => dragVertically(device, 90, 520),
};

for (const { title, lastText, openSheet } of [
  LOCATION_DETAIL,
  ...MODAL_SHEETS,
]) {
  for (const [gestureName, performGesture] of Object.entries(SCROLL_GESTURES)) {
    test(`a ${gestureName} reaches the end of "${title}" on a small phone`, async ({
      device,
    }) => {
      await openSheet(device);
      await setPhoneSize(device, SMALL_PHONE);
      await expect(device.getByText(lastText)).not.toBeInViewport({ ratio: 1 });

      await performGesture(device);
      await performGesture(device);

      await expect(device.getByText(lastText)).toBeInViewport({ ratio: 1 });
    });
  }
}

for (const { title, openSheet } of MODAL_SHEETS) {
  for (const [gestureName, performGesture] of Object.entries(
    DISMISS_GESTURES
  )) {
    test(`a ${gestureName} closes "${title}"`, async ({ device }) => {
      await openSheet(device);
      await setPhoneSize(device, SMALL_PHONE);
      await expect(device.getByRole('heading', title)).toBeInViewport();

      await performGesture(device);

      await expect(device.getByRole('heading', title)).toBeHidden();
    });
  }
}

test('a tap on its handle expands Location Detail', async ({ device }) => {
  await openSampleLocation(device);
  await setPhoneSize(device, SMALL_PHONE);
  await expect(device.getByText('In 15 days')).not.toBeInViewport();

  await device.getByRole('button', 'Expand or collapse details').tap();

  await expect(device.getByText('In 15 days')).toBeInViewport({ ratio: 1 });
});
