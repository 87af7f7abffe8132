import './setUpLibraries';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createServices } from '../../src/services/createServices';
import { Store, type StoreChanges } from '../../src/store/Store';
import { buildLocation, parseLocalTime } from '../builders';
import {
  createFakeAdapters,
  type FakeAdapters,
} from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/FakeClock';
import { flushUpdates, openLocation } from './actions';

export type Device = FakeAdapters;

export const LOOKUP_ALLOWED = {
  appearance: 'system',
  addressLookup: 'allowed',
} as const;

/** Creates a phone with every permission granted and the given data in storage. */
export async function createDevice({
  now = '2026-05-13 12:00',
  server = undefined,
  locations = [],
  ...sections
}: { now?; server?; locations? } & StoreChanges = {}): Promise<Device> {
  const device = createFakeAdapters(new FakeClock(parseLocalTime(now)), server);
  device.alertScheduler.permission = 'granted';
  const store = await openStore(device);
  await store.update(() => ({
    ...sections,
    upsertedRecords: locations.map(location => ({
      location,
      isDirty: true,
      hasSynced: false,
    })),
  }));
  return device;
}

/** Creates another phone with the server and the passkeys of `device`. */
export async function createSecondDevice(device: Device, options = {}) {
  const secondDevice = await createDevice({
    ...options,
    server: device.server,
  });
  secondDevice.passkeyProvider = device.passkeyProvider;
  return secondDevice;
}

export async function renderApp(device: Device) {
  render(<App adapters={device} services={createServices(device)} />);
  await flushUpdates();
}

export async function launchApp(options?: Parameters<typeof createDevice>[0]) {
  const device = await createDevice(options);
  await renderApp(device);
  return device;
}

export async function launchLocationDetail(overrides = {}, now?: string) {
  const location = buildLocation(overrides);
  const device = await launchApp({ now, locations: [location] });
  await openLocation(location.nickname);
  return device;
}

/** Closes the app that is on screen, and starts it on `device` from storage. */
export async function relaunchApp(device: Device) {
  screen.unmount();
  await renderApp(device);
}

/** Returns the locations that the next launch would load. */
export async function readStoredLocations(device: Device) {
  return (await openStore(device)).getState().locations;
}

async function openStore(device: Device) {
  const store = new Store(device.keyValueStorage);
  await store.load();
  return store;
}
