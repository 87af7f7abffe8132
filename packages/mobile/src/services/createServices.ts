import type { Adapters } from '../adapters/Adapters';
import { Store } from '../store/Store';
import { AccountService } from './account/AccountService';
import { AddressService } from './addresses/AddressService';
import { AlertService } from './alerts/AlertService';
import { CalendarService } from './calendar/CalendarService';
import { LocationService } from './locations/LocationService';
import { PermissionService } from './permissions/PermissionService';
import { PhotoService } from './photos/PhotoService';
import { SettingsService } from './settings/SettingsService';
import { SyncService } from './sync/SyncService';

export interface Services {
  store: Store;
  account: AccountService;
  addresses: AddressService;
  alerts: AlertService;
  calendar: CalendarService;
  locations: LocationService;
  permissions: PermissionService;
  photos: PhotoService;
  settings: SettingsService;
  sync: SyncService;
}

/**
 * Call it once per process and outside React: it registers the notification
 * handler, which also runs while the app is closed.
 */
export function createServices(adapters: Adapters): Services {
  const store = new Store(adapters.keyValueStorage);
  const locations = new LocationService(store, adapters);
  const sync = new SyncService(store, adapters);
  const alerts = new AlertService(store, locations, adapters);
  alerts.registerEventHandler();
  return {
    store,
    account: new AccountService(store, sync, adapters),
    addresses: new AddressService(store, sync, adapters),
    alerts,
    calendar: new CalendarService(store, adapters),
    locations,
    permissions: new PermissionService(adapters),
    photos: new PhotoService(store, adapters),
    settings: new SettingsService(store),
    sync,
  };
}
