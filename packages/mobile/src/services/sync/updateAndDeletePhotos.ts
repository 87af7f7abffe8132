import type { PhotoStorage } from '../../adapters/PhotoStorage';
import type { Store, StoreChanges, StoreState } from '../../store/Store';

/**
 * Runs `store.update`, then deletes the photos of the records that it removed.
 * A file that cannot be deleted is left to the cleanup at the next launch.
 */
export async function updateAndDeletePhotos(
  store: Store,
  photoStorage: PhotoStorage,
  getChanges: (state: StoreState) => StoreChanges
): Promise<void> {
  let photoPaths: string[] = [];
  await store.update(state => {
    const changes = getChanges(state);
    photoPaths = (changes.removedRecordIds ?? []).flatMap(
      id => state.records.get(id)?.location.photoLocalUri ?? []
    );
    return changes;
  });
  await Promise.allSettled(
    photoPaths.map(photoPath => photoStorage.deletePhoto(photoPath))
  );
}
