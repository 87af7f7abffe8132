import type { Adapters } from '../../adapters/Adapters';
import { isExpiredTombstone } from '../../domain/sync/tombstones';
import type { Store } from '../../store/Store';
import { updateAndDeletePhotos } from './updateAndDeletePhotos';

/** Removes expired tombstones and their photos, for guests too. */
export function purgeTombstones(
  store: Store,
  { clock, photoStorage }: Pick<Adapters, 'clock' | 'photoStorage'>
): Promise<void> {
  const now = clock.getNow();
  return updateAndDeletePhotos(store, photoStorage, state => ({
    removedRecordIds: [...state.records.values()]
      .filter(record => isExpiredTombstone(record, state.account, now))
      .map(record => record.location.id),
  }));
}
