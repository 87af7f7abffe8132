import type { Adapters } from '../../adapters/Adapters';
import type { Unsubscribe } from '../../adapters/Unsubscribe';
import { isTransientError } from '../../api/ApiError';
import type { Address, Location } from '../../domain/location';
import { getPosition, type Position } from '../../domain/position';
import {
  applyBackgroundChanges,
  type BackgroundChanges,
} from '../../domain/sync/applyBackgroundChanges';
import type { Store, StoreState } from '../../store/Store';
import { coalesceCalls } from '../coalesceCalls';
import type { SyncService } from '../sync/SyncService';

type AddressAdapters = Pick<
  Adapters,
  'appStateMonitor' | 'geocoder' | 'networkMonitor'
>;

/** A guest must opt in; a signed-in driver may opt out. */
export function isAddressLookupEnabled(state: StoreState): boolean {
  const { addressLookup } = state.preferences;
  return addressLookup === 'undetermined'
    ? (state.account?.signedIn ?? false)
    : addressLookup === 'allowed';
}

export class AddressService {
  private readonly fillPendingAddresses = coalesceCalls(() =>
    this.runLookups()
  );

  constructor(
    private readonly store: Store,
    private readonly syncService: SyncService,
    private readonly adapters: AddressAdapters
  ) {}

  /** Call it after the store has loaded. A failed lookup waits for the next event. */
  start(): Unsubscribe {
    const fillAddressesIf = (condition: boolean): void => {
      if (condition) {
        void this.fillPendingAddresses();
      }
    };
    const subscriptions = [
      this.adapters.appStateMonitor.subscribe(fillAddressesIf),
      this.adapters.networkMonitor.subscribe(fillAddressesIf),
      this.store.state.subscribe((state, previousState) =>
        fillAddressesIf(hasNewLookup(state, previousState))
      ),
    ];
    void this.fillPendingAddresses();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /**
   * Resolves to null outside the geocoder's coverage. Rejects without a request
   * while lookups are disabled.
   */
  async lookUpAddress(position: Position): Promise<Address | null> {
    if (!isAddressLookupEnabled(this.store.getState())) {
      throw new Error('Cannot look up an address: lookups are disabled');
    }
    return this.adapters.geocoder.lookUpAddress(position);
  }

  setLookupAllowed(isAllowed: boolean): Promise<void> {
    const addressLookup = isAllowed ? 'allowed' : 'declined';
    const addressStatus = isAllowed ? 'pending' : 'unavailable';
    const isAffected = isAllowed ? hasPositionOnly : isPending;
    return this.store.update(({ preferences, records }) => ({
      preferences: { ...preferences, addressLookup },
      upsertedRecords: [...records.values()]
        .filter(record => isAffected(record.location))
        .map(record => applyBackgroundChanges(record, { addressStatus })),
    }));
  }

  private async runLookups(): Promise<void> {
    const state = this.store.getState();
    if (
      !isAddressLookupEnabled(state) ||
      !state.locations.some(isPending) ||
      !this.adapters.networkMonitor.isConnected()
    ) {
      return;
    }
    // After a failed sync, another device may have edited any synced record.
    const isUpToDate = (await this.syncService.syncRecords()) === 'idle';
    for (const [id, { hasSynced }] of this.store.getState().records) {
      try {
        if (isUpToDate || !hasSynced) {
          await this.fillAddress(id);
        }
      } catch (error) {
        if (isTransientError(error)) {
          return;
        }
      }
    }
  }

  private async fillAddress(id: string): Promise<void> {
    const location = this.store.getState().records.get(id)?.location;
    if (!location || !isPending(location)) {
      return;
    }
    const position = getPosition(location);
    const address = position && (await this.lookUpAddress(position));
    const changes: BackgroundChanges = address
      ? { ...address, addressStatus: 'resolved' }
      : { addressStatus: 'unavailable' };
    await this.store.update(({ records }) => {
      // The driver may have typed an address or deleted the location meanwhile.
      const record = records.get(id);
      return record && isSameLookup(record.location, location)
        ? { upsertedRecords: [applyBackgroundChanges(record, changes)] }
        : {};
    });
  }
}

function isPending(location: Location): boolean {
  return location.addressStatus === 'pending' && location.deletedAt === null;
}

function hasPositionOnly(location: Location): boolean {
  const { street, houseRange, city, postcode } = location;
  return (
    location.deletedAt === null &&
    location.addressStatus !== 'pending' &&
    getPosition(location) !== null &&
    [street, houseRange, city, postcode].every(field => field === null)
  );
}

function isSameLookup(first: Location, second: Location): boolean {
  return (
    isPending(first) &&
    isPending(second) &&
    first.lat === second.lat &&
    first.lon === second.lon
  );
}

function hasNewLookup(state: StoreState, previousState: StoreState): boolean {
  if (!isAddressLookupEnabled(previousState)) {
    return isAddressLookupEnabled(state);
  }
  return state.locations.filter(isPending).some(location => {
    const previous = previousState.records.get(location.id)?.location;
    return !previous || !isSameLookup(previous, location);
  });
}
