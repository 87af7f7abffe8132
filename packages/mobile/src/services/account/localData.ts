// What happens to the device's data when it stops belonging to an account.

import type { PhotoStorage } from '../../adapters/PhotoStorage';
import type { Account } from '../../domain/sync/account';
import { isTombstone } from '../../domain/sync/tombstones';
import type { Store, StoreChanges, StoreState } from '../../store/Store';
import { updateAndDeletePhotos } from '../sync/updateAndDeletePhotos';

export interface LocalDataOptions {
  keepLocations: boolean;
}

/**
 * Keeps the locations as if they had never synced. Tombstones are dropped, so
 * that the next account never receives a location that the driver deleted.
 */
export function getSyncResetChanges(state: StoreState): StoreChanges {
  return {
    removedRecordIds: [...state.records.values()]
      .filter(isTombstone)
      .map(record => record.location.id),
    upsertedRecords: state.locations.map(location => ({
      location: { ...location, photoRemoteKey: null },
      isDirty: true,
      hasSynced: false,
    })),
  };
}

function getErasureChanges(state: StoreState): StoreChanges {
  return {
    removedRecordIds: [...state.records.keys()],
    scheduledAlerts: [],
    remotelyDisabledNicknames: [],
  };
}

export function updateAccount(
  store: Store,
  changes: Partial<Account>
): Promise<void> {
  return store.update(({ account }) =>
    account ? { account: { ...account, ...changes } } : {}
  );
}

export async function removeAccount(
  store: Store,
  photoStorage: PhotoStorage,
  { keepLocations }: LocalDataOptions
): Promise<void> {
  // Records are removed before the account is written. If that write failed,
  // a cursor that outlived its records would never download them again.
  await updateAccount(store, { signedIn: false, cursor: null });
  const getChanges = keepLocations ? getSyncResetChanges : getErasureChanges;
  await updateAndDeletePhotos(store, photoStorage, state => ({
    ...getChanges(state),
    account: null,
  }));
}

/** Also erases unreadable entries, and photos that no record references. */
export async function eraseLocalData(
  store: Store,
  photoStorage: PhotoStorage
): Promise<void> {
  await removeAccount(store, photoStorage, { keepLocations: false });
  await store.eraseUnreadableData();
  await store.update(() => ({ hasUnreadableDataNotice: false }));
  for (const photoPath of await photoStorage.listPhotoPaths()) {
    await photoStorage.deletePhoto(photoPath);
  }
}
