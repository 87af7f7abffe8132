import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import ICAL from 'ical.js';
import { test } from '../support/fixtures';
import { openSampleLocation } from '../support/locationSteps';

test('"Add to calendar" downloads a year of sweeps', async ({ device }) => {
  await openSampleLocation(device);
  const downloadPromise = device.page.waitForEvent('download');

  await device.pressButton('Add to calendar');

  const download = await downloadPromise;
  const content = await readFile(await download.path(), 'utf8');
  const events =
    ICAL.Component.fromString(content).getAllSubcomponents('vevent');
  expect(download.suggestedFilename()).toMatch(/\.ics$/);
  // From 2026-05-14 through 2027-05-13.
  expect(events).toHaveLength(25);
  expect(new ICAL.Event(events[0]).startDate.toJSDate()).toEqual(
    new Date('2026-05-14T08:00:00-07:00')
  );
});
