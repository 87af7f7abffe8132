import type { Unsubscribe } from '../../src/adapters/Unsubscribe';
import type { Ceremony } from '../../src/api/ApiClient';
import type { Location } from '../../src/domain/location';
import { AccountService } from '../../src/services/account/AccountService';
import { AddressService } from '../../src/services/addresses/AddressService';
import {
  type LocationChanges,
  LocationService,
} from '../../src/services/locations/LocationService';
import { SyncService } from '../../src/services/sync/SyncService';
import { Store } from '../../src/store/Store';
import { buildLocation } from '../builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import type { FakeClock } from '../fakes/FakeClock';
import {
  type FakeKeychain,
  FakePasskeyProvider,
} from '../fakes/FakePasskeyProvider';
import type { FakeServer } from '../fakes/FakeServer';
import { flushPromises } from '../flushPromises';

/** One phone's services on fakes. Each action waits for the work that it triggers. */
export class TestDevice {
  readonly adapters;
  clockSkewMs = 0;
  store!: Store;
  syncService!: SyncService;
  accountService!: AccountService;
  addressService!: AddressService;
  private locationService!: LocationService;
  private subscriptions: Unsubscribe[] = [];

  constructor(server: FakeServer, clock: FakeClock, keychain?: FakeKeychain) {
    this.adapters = {
      ...createFakeAdapters(clock, server),
      clock: {
        getNow: () => new Date(clock.getNow().getTime() + this.clockSkewMs),
        getTimezone: () => clock.getTimezone(),
        setTimeout: clock.setTimeout.bind(clock),
      },
      passkeyProvider: new FakePasskeyProvider(keychain),
    };
  }

  get state() {
    return this.store.getState();
  }

  get syncState() {
    return this.syncService.state.getState();
  }

  get nicknames() {
    return this.state.locations.map(({ nickname }) => nickname).sort();
  }

  getLocation(id: string) {
    return this.state.locations.find(location => location.id === id);
  }

  /** Returns the URI that the location's photo was imported from. */
  getPhotoSource(id: string) {
    const photoPath = this.getLocation(id)?.photoLocalUri;
    const bytes = photoPath && this.adapters.photoStorage.photos.get(photoPath);
    return bytes ? Buffer.from(bytes).toString() : null;
  }

  /** Starts the app, or restarts it with only what was persisted. */
  async launchApp() {
    this.stopServices();
    const { adapters } = this;
    const store = new Store(adapters.keyValueStorage);
    await store.load();
    this.store = store;
    this.syncService = new SyncService(store, adapters);
    this.accountService = new AccountService(store, this.syncService, adapters);
    this.addressService = new AddressService(store, this.syncService, adapters);
    this.locationService = new LocationService(store, adapters);
    this.subscriptions = [
      this.syncService.start(),
      this.addressService.start(),
    ];
    await flushPromises();
  }

  stopServices() {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  async signIn(ceremony: Ceremony = 'authentication') {
    const result = await this.accountService.signIn(ceremony);
    await flushPromises();
    return result;
  }

  async syncNow() {
    await this.syncService.syncNow();
    await flushPromises();
  }

  async setConnected(isConnected: boolean) {
    this.adapters.networkMonitor.setConnected(isConnected);
    await flushPromises();
  }

  async setForeground(isForeground: boolean) {
    this.adapters.appStateMonitor.setForeground(isForeground);
    await flushPromises();
  }

  /** Resolves to the new location's id. */
  async createLocation(overrides: Partial<Location> = {}) {
    const location = buildLocation(overrides);
    await this.locationService.createLocation(location);
    await flushPromises();
    return location.id;
  }

  async createLocationWithPhoto(
    photoSource: string,
    overrides: Partial<Location> = {}
  ) {
    const photoLocalUri =
      await this.adapters.photoStorage.importPhoto(photoSource);
    return this.createLocation({ ...overrides, photoLocalUri });
  }

  async updateLocation(id: string, changes: LocationChanges) {
    await this.locationService.updateLocation(id, changes);
    await flushPromises();
  }

  async deleteLocation(id: string) {
    await this.locationService.deleteLocation(id);
    await flushPromises();
  }
}
