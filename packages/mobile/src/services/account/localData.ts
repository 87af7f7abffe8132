// What happens to the device's data when it stops belonging to an account.

import type { PhotoStorage } from '../../adapters/PhotoStorage';
import { isTombstone } from '../../domain/sync/tombstones';
import type { Store, StoreChanges, StoreState } from '../../store/Store';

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

export function getErasureChanges(state: StoreState): StoreChanges {
  return { removedRecordIds: [...state.records.keys()], scheduledAlerts: [] };
}

/** Erases what remains after every record is removed: unreadable entries and photo files. */
export async function eraseUnreferencedData(
  store: Store,
  photoStorage: PhotoStorage
): Promise<void> {
  await store.eraseUnreadableData();
  await store.update(() => ({ hasUnreadableDataNotice: false }));
  for (const photoPath of await photoStorage.listPhotoPaths()) {
    await photoStorage.deletePhoto(photoPath);
  }
}
