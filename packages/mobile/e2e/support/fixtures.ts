import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/previewSettings';
import { Device } from './Device';
import { SERVER_URL } from './urls';

const START_TIME = '2026-05-13T12:00:00-07:00';

interface Fixtures {
  /** Unique to the test and shared by its devices. */
  passkeyName: string;
  device: Device;
  secondDevice: Device;
}

/** Opens a fresh install whose clock runs from `START_TIME`. */
async function openDevice(page: Page, passkeyName: string) {
  const device = new Device(page, await page.context().newCDPSession(page));
  const settings: Partial<PreviewSettings> = {
    clockOffsetMs: Date.parse(START_TIME) - Date.now(),
    passkeyName,
    serverUrl: SERVER_URL.origin,
  };
  await page.addInitScript(state => {
    localStorage.previewSettings ??= JSON.stringify({ version: 0, state });
  }, settings);
  await page.goto('/preview');
  await expect(device.app.getByRole('tablist')).toBeVisible();
  return device;
}

export const test = baseTest.extend<Fixtures>({
  passkeyName: ({ browserName }, use) => use(`${browserName}-${randomUUID()}`),
  device: async ({ page, passkeyName }, use) => {
    const device = await openDevice(page, passkeyName);
    await use(device);
    expect(device.getUnexpectedErrors()).toEqual([]);
  },
  secondDevice: async ({ browser, passkeyName }, use) => {
    const context = await browser.newContext();
    const device = await openDevice(await context.newPage(), passkeyName);
    await use(device);
    await context.close();
    expect(device.getUnexpectedErrors()).toEqual([]);
  },
});
