import type { Clock } from '../../src/adapters/Clock';
import type { SyncRequest, SyncResponse } from '../../src/api/ApiClient';
import {
  MAX_LOCATION_COUNT,
  MAX_SYNC_RECORD_COUNT,
} from '../../src/domain/limits';
import type { RemoteLocation } from '../../src/domain/sync/remoteLocation';
import { TOMBSTONE_RETENTION_MS } from '../../src/domain/sync/tombstones';

interface Row {
  location: RemoteLocation;
  revision: number;
  receivedAtMs: number;
  /** The uploaded `updatedAt` of each clamped write, which identifies its retry. */
  unclampedTimes: string[];
}

interface Cursor {
  /** Changes when the server loses its data. */
  epoch: number;
  revision: number;
  /** The account's revision when a first sync or a snapshot began. */
  startRevision: number;
  isSnapshot: boolean;
}

// A fake clock stands still, so without latency each edit would be in the future.
export const REQUEST_LATENCY_MS = 100;

/** One account's data, and the server's side of the sync protocol. */
export class FakeServerAccount {
  readonly photos = new Map<string, ArrayBuffer>();
  pageSize = MAX_SYNC_RECORD_COUNT;
  maxLocationCount = MAX_LOCATION_COUNT;
  private readonly rows = new Map<string, Row>();
  private epoch = 0;
  private revision = 0;
  private purgedRevision = 0;

  constructor(private readonly clock: Clock) {}

  /** Excludes tombstones. */
  getLocations(): RemoteLocation[] {
    return [...this.rows.values()]
      .map(row => row.location)
      .filter(location => location.deletedAt === null);
  }

  /** Stores `location` as it is, with no validation, comparison or clamping. */
  putLocation(location: RemoteLocation, unclampedTimes: string[] = []): void {
    this.revision += 1;
    this.rows.set(location.id, {
      location,
      revision: this.revision,
      receivedAtMs: this.clock.getNow().getTime(),
      unclampedTimes,
    });
  }

  purgeTombstones(): void {
    const cutoffMs = this.clock.getNow().getTime() - TOMBSTONE_RETENTION_MS;
    for (const [id, { location, receivedAtMs, revision }] of this.rows) {
      if (location.deletedAt !== null && receivedAtMs < cutoffMs) {
        this.rows.delete(id);
        this.photos.delete(location.photoRemoteKey ?? '');
        this.purgedRevision = Math.max(this.purgedRevision, revision);
      }
    }
  }

  /** Restores a backup from before the account's first sync. */
  restoreEmptyBackup(): void {
    this.rows.clear();
    this.photos.clear();
    this.epoch += 1;
  }

  syncLocations(request: SyncRequest): SyncResponse {
    const requestCursor = JSON.parse(request.cursor ?? 'null') as Cursor | null;
    const cursor = this.resolveCursor(requestCursor);
    const uploads = cursor.isSnapshot ? [] : request.locations;
    const rejections: SyncResponse['rejections'] = [];
    const corrections: RemoteLocation[] = [];
    const acknowledgedIds = new Set<string>();
    uploads.forEach((upload, index) => {
      if (this.exceedsLimit(upload)) {
        const message = `locations: an account holds at most ${this.maxLocationCount}`;
        rejections.push({
          index,
          id: upload.id,
          code: 'limitExceeded',
          message,
        });
        return;
      }
      acknowledgedIds.add(upload.id);
      const stored = this.applyUpload(upload);
      if (stored !== upload) {
        corrections.push(stored);
      }
    });
    return {
      ...this.readPage(cursor, corrections, acknowledgedIds),
      isSnapshot: cursor.isSnapshot,
      rejections,
      shouldReupload:
        requestCursor !== null && requestCursor.epoch !== this.epoch,
    };
  }

  private resolveCursor(cursor: Cursor | null): Cursor {
    const start = {
      epoch: this.epoch,
      revision: 0,
      startRevision: this.revision,
    };
    if (cursor?.epoch !== this.epoch) {
      return { ...start, isSnapshot: false };
    }
    const isStale =
      Math.max(cursor.revision, cursor.startRevision) < this.purgedRevision;
    return isStale && !cursor.isSnapshot
      ? { ...start, isSnapshot: true }
      : cursor;
  }

  private exceedsLimit(upload: RemoteLocation): boolean {
    return (
      upload.deletedAt === null &&
      this.rows.get(upload.id)?.location.deletedAt !== null &&
      this.getLocations().length >= this.maxLocationCount
    );
  }

  /** Returns `upload` itself unless it lost or was clamped. */
  private applyUpload(upload: RemoteLocation): RemoteLocation {
    const row = this.rows.get(upload.id);
    if (
      row &&
      (upload.updatedAt <= row.location.updatedAt ||
        row.unclampedTimes.includes(upload.updatedAt))
    ) {
      return { ...row.location };
    }
    const nowMs = this.clock.getNow().getTime() + REQUEST_LATENCY_MS;
    const minimumMs = row ? Date.parse(row.location.updatedAt) + 1 : 0;
    const limit = new Date(Math.max(nowMs, minimumMs)).toISOString();
    if (upload.updatedAt <= limit) {
      this.putLocation(upload, row?.unclampedTimes);
      return upload;
    }
    const clampTime = (time: string): string => (time > limit ? limit : time);
    const clamped = {
      ...upload,
      createdAt: clampTime(upload.createdAt),
      updatedAt: limit,
      deletedAt: upload.deletedAt && clampTime(upload.deletedAt),
    };
    this.putLocation(clamped, [
      ...(row?.unclampedTimes ?? []),
      upload.updatedAt,
    ]);
    return clamped;
  }

  private readPage(
    cursor: Cursor,
    corrections: RemoteLocation[],
    excludedIds: Set<string>
  ): Pick<SyncResponse, 'locations' | 'cursor' | 'hasMore'> {
    const changedRows = [...this.rows.values()]
      .filter(row => row.revision > cursor.revision)
      .filter(row => !excludedIds.has(row.location.id))
      .sort((first, second) => first.revision - second.revision);
    const capacity = Math.max(0, this.pageSize - corrections.length);
    const pageRows = changedRows.slice(0, capacity);
    const hasMore = changedRows.length > capacity;
    const finalRevision = cursor.isSnapshot
      ? cursor.startRevision
      : this.revision;
    const nextCursor: Cursor = hasMore
      ? { ...cursor, revision: pageRows.at(-1)?.revision ?? cursor.revision }
      : { ...cursor, revision: finalRevision, isSnapshot: false };
    return {
      locations: [...corrections, ...pageRows.map(row => row.location)],
      cursor: JSON.stringify(nextCursor),
      hasMore,
    };
  }
}
