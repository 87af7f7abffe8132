import type { Adapters } from '../../adapters/Adapters';
import type { SyncRequest, SyncResponse } from '../../api/ApiClient';
import { MAX_SYNC_RECORD_COUNT } from '../../domain/limits';
import type { Account } from '../../domain/sync/account';
import { mergeRecords } from '../../domain/sync/mergeRecords';
import {
  parseRemoteLocations,
  type RemoteLocation,
  toRemoteLocation,
} from '../../domain/sync/remoteLocation';
import { isTombstone } from '../../domain/sync/tombstones';
import type { Store, StoreState } from '../../store/Store';
import { addAlertsDisabledNotice } from './addAlertsDisabledNotice';
import { requireAccount, type Session } from './session';
import { updateAndDeletePhotos } from './updateAndDeletePhotos';

/** One sync of records: as many requests as it takes to exchange every change. */
export class RecordSync {
  /** These records stay dirty and are uploaded again by the next sync. */
  private readonly rejectedIds = new Set<string>();

  constructor(
    private readonly store: Store,
    private readonly adapters: Pick<
      Adapters,
      'apiClient' | 'clock' | 'photoStorage'
    >,
    private readonly session: Session
  ) {}

  async syncRecords(): Promise<{ rejectedCount: number }> {
    let hasMore = true;
    while (hasMore || this.selectUploads().length > 0) {
      const { cursor } = requireAccount(this.store.getState(), this.session);
      const uploads = this.selectUploads();
      const page = await this.requestPage({ cursor, locations: uploads });
      if (page.shouldReupload) {
        await this.requeueRecords();
      }
      if (page.isSnapshot) {
        await this.applySnapshot(await this.completeSnapshot(page));
        hasMore = false;
      } else {
        await this.applyPage(page, uploads);
        hasMore = page.hasMore;
      }
    }
    return { rejectedCount: this.rejectedIds.size };
  }

  /** Tombstones go first, because they free capacity in a full account. */
  private selectUploads(): RemoteLocation[] {
    return [...this.store.getState().records.values()]
      .filter(
        ({ isDirty, location }) => isDirty && !this.rejectedIds.has(location.id)
      )
      .sort(
        (first, second) =>
          Number(isTombstone(second)) - Number(isTombstone(first))
      )
      .slice(0, MAX_SYNC_RECORD_COUNT)
      .map(record => toRemoteLocation(record.location));
  }

  private requestPage(request: SyncRequest): Promise<SyncResponse> {
    return this.adapters.apiClient.syncLocations(this.session.token, request);
  }

  /**
   * Recovers writes that the server lost in a database restore. A record that it
   * still has comes back with its photo key, so only lost photos upload again.
   */
  private requeueRecords(): Promise<void> {
    return this.store.update(state => {
      requireAccount(state, this.session);
      return {
        upsertedRecords: [...state.records.values()].map(({ location }) => ({
          location:
            location.photoLocalUri === null
              ? location
              : { ...location, photoRemoteKey: null },
          isDirty: true,
          hasSynced: false,
        })),
      };
    });
  }

  /** Writes the records and the cursor atomically. */
  private applyPage(
    page: SyncResponse,
    uploads: RemoteLocation[]
  ): Promise<void> {
    const rejectedIndexes = new Set(page.rejections.map(({ index }) => index));
    uploads
      .filter((_, index) => rejectedIndexes.has(index))
      .forEach(({ id }) => this.rejectedIds.add(id));
    return this.store.update(state =>
      addAlertsDisabledNotice(state, {
        account: this.advanceCursor(state, page),
        upsertedRecords: mergeRecords(
          state.records,
          parseRemoteLocations(page.locations),
          uploads.filter(({ id }) => !this.rejectedIds.has(id))
        ),
      })
    );
  }

  /**
   * Joins a snapshot's pages in memory. Only the whole snapshot shows which
   * records are absent, so an interrupted one restarts from the stale cursor.
   */
  private async completeSnapshot(
    firstPage: SyncResponse
  ): Promise<SyncResponse> {
    const locations = [...firstPage.locations];
    let page = firstPage;
    while (page.hasMore) {
      page = await this.requestPage({ cursor: page.cursor, locations: [] });
      locations.push(...page.locations);
    }
    return { ...page, locations };
  }

  /** A synced record that is absent was deleted, and its tombstone purged. */
  private applySnapshot(snapshot: SyncResponse): Promise<void> {
    const remoteIds = new Set(snapshot.locations.map(({ id }) => id));
    const { photoStorage } = this.adapters;
    return updateAndDeletePhotos(this.store, photoStorage, state =>
      addAlertsDisabledNotice(state, {
        account: this.advanceCursor(state, snapshot),
        removedRecordIds: [...state.records]
          .filter(([id, record]) => record.hasSynced && !remoteIds.has(id))
          .map(([id]) => id),
        upsertedRecords: mergeRecords(
          state.records,
          parseRemoteLocations(snapshot.locations)
        ),
      })
    );
  }

  private advanceCursor(state: StoreState, page: SyncResponse): Account {
    const account = requireAccount(state, this.session);
    const lastSyncAt = page.hasMore
      ? account.lastSyncAt
      : this.adapters.clock.getNow().toISOString();
    return { ...account, cursor: page.cursor, lastSyncAt };
  }
}
