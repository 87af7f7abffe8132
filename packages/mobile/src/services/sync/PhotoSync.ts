import { v5 as deriveUuid } from 'uuid';
import type { Adapters } from '../../adapters/Adapters';
import { isApiError, isTransientError } from '../../api/ApiError';
import { applyBackgroundChanges } from '../../domain/sync/applyBackgroundChanges';
import type { LocationRecord } from '../../domain/sync/locationRecord';
import { isTombstone } from '../../domain/sync/tombstones';
import type { Store } from '../../store/Store';
import { isCurrentSession, requireAccount, type Session } from './session';

/** One pass over the photos that exist only on the device or only on the server. */
export class PhotoSync {
  private uploadCount = 0;

  constructor(
    private readonly store: Store,
    private readonly adapters: Pick<Adapters, 'apiClient' | 'photoStorage'>,
    private readonly session: Session
  ) {}

  async transferPhotos(): Promise<{ uploadCount: number }> {
    for (const { id } of this.store.getState().locations) {
      requireAccount(this.store.getState(), this.session);
      try {
        await this.transferPhoto(id);
      } catch (error) {
        // Any other failure concerns this photo alone; the next pass retries it.
        if (isTransientError(error) || isApiError(error, 'unauthorized')) {
          throw error;
        }
      }
    }
    return { uploadCount: this.uploadCount };
  }

  private async transferPhoto(id: string): Promise<void> {
    const record = this.store.getState().records.get(id);
    // The server purges a photo that none of its records references.
    if (!record?.hasSynced || isTombstone(record)) {
      return;
    }
    const { photoLocalUri, photoRemoteKey } = record.location;
    if (photoLocalUri !== null && photoRemoteKey === null) {
      await this.uploadPhoto(id, photoLocalUri);
    } else if (photoLocalUri === null && photoRemoteKey !== null) {
      await this.downloadPhoto(id, photoRemoteKey);
    }
  }

  private async uploadPhoto(id: string, photoPath: string): Promise<void> {
    const { apiClient, photoStorage } = this.adapters;
    // A derived key makes the retry of an interrupted upload store no second copy.
    const photoRemoteKey = deriveUuid(photoPath, id);
    const bytes = await photoStorage.readPhoto(photoPath);
    await apiClient.uploadPhoto(this.session.token, photoRemoteKey, bytes);
    await this.updateRecord(id, record =>
      record.location.photoLocalUri === photoPath &&
      record.location.photoRemoteKey === null
        ? applyBackgroundChanges(record, { photoRemoteKey })
        : null
    );
    this.uploadCount += 1;
  }

  private async downloadPhoto(id: string, photoKey: string): Promise<void> {
    const { apiClient, photoStorage } = this.adapters;
    const bytes = await apiClient.downloadPhoto(this.session.token, photoKey);
    const photoLocalUri = await photoStorage.writePhoto(bytes);
    // `photoLocalUri` never syncs, so the record does not become dirty.
    await this.updateRecord(id, ({ location, ...flags }) =>
      location.photoRemoteKey === photoKey && location.photoLocalUri === null
        ? { ...flags, location: { ...location, photoLocalUri } }
        : null
    );
    const record = this.store.getState().records.get(id);
    if (record?.location.photoLocalUri !== photoLocalUri) {
      await photoStorage.deletePhoto(photoLocalUri);
    }
  }

  /** Does nothing if the record was deleted or the session ended during the transfer. */
  private updateRecord(
    id: string,
    getUpdatedRecord: (record: LocationRecord) => LocationRecord | null
  ): Promise<void> {
    return this.store.update(state => {
      const record = state.records.get(id);
      if (
        !record ||
        isTombstone(record) ||
        !isCurrentSession(state.account, this.session.id)
      ) {
        return {};
      }
      const updatedRecord = getUpdatedRecord(record);
      return updatedRecord ? { upsertedRecords: [updatedRecord] } : {};
    });
  }
}
