// Last-write-wins merging, clamping and account limits, as pure functions.
import type { LocationCounts } from '../account/account.repository.js';
import type { LocationDto } from './location.dto.js';
import type { StoredLocation } from './locations.repository.js';
import type { SyncRejectionDto } from './sync.dto.js';
import type { ValidatedBatch } from './validate-uploads.js';

const MAX_LIVE_LOCATIONS = 1_000;
// Without this limit, tombstones would give an account unbounded storage.
const MAX_STORED_RECORDS = 10_000;
const MAX_UNCLAMPED_TIMES = 20;

export interface MergeResult {
  writes: StoredLocation[];
  /** The stored record for each losing or clamped upload. */
  corrections: LocationDto[];
  rejections: SyncRejectionDto[];
  /** The account's counts after `writes`. */
  counts: LocationCounts;
}

function isLive(record: LocationDto | undefined): boolean {
  return record?.deletedAt === null;
}

function isWinningWrite(record: LocationDto, stored: StoredLocation): boolean {
  // The retry of a clamped write still carries its future time. Applying it
  // again would undo any edit that was made in between.
  const isRetry = stored.unclampedTimes.includes(record.updatedAt);
  return !isRetry && record.updatedAt > stored.record.updatedAt;
}

/** Returns a clamped copy, or undefined when no time is in the future. */
function clampFutureTimes(
  record: LocationDto,
  previous: LocationDto | undefined,
  now: Date
): LocationDto | undefined {
  // The result stays later than `previous` even if instances' clocks differ.
  const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  const limit = new Date(Math.max(now.getTime(), minimumMs)).toISOString();
  const clampTime = (time: string): string => (time > limit ? limit : time);

  const { createdAt, updatedAt, deletedAt } = record;
  if (![createdAt, updatedAt, deletedAt].some(time => time && time > limit)) {
    return undefined;
  }
  return {
    ...record,
    createdAt: clampTime(createdAt),
    updatedAt: clampTime(updatedAt),
    deletedAt: deletedAt && clampTime(deletedAt),
  };
}

function getCountsAfterWrite(
  counts: LocationCounts,
  record: LocationDto,
  previous: LocationDto | undefined
): LocationCounts {
  return {
    liveCount:
      counts.liveCount + Number(isLive(record)) - Number(isLive(previous)),
    storedCount: counts.storedCount + (previous ? 0 : 1),
  };
}

function findLimitViolation(counts: LocationCounts): string | undefined {
  if (counts.liveCount > MAX_LIVE_LOCATIONS) {
    return `locations: an account holds at most ${MAX_LIVE_LOCATIONS}`;
  }
  if (counts.storedCount > MAX_STORED_RECORDS) {
    return `locations: an account holds at most ${MAX_STORED_RECORDS} including tombstones`;
  }
  return undefined;
}

export function mergeUploads(
  { uploads, rejections }: ValidatedBatch,
  storedLocations: StoredLocation[],
  initialCounts: LocationCounts,
  now: Date
): MergeResult {
  const storedById = new Map(
    storedLocations.map(stored => [stored.record.id, stored])
  );
  // Deletions go first, so that they free capacity for the same batch.
  const orderedUploads = [
    ...uploads.filter(upload => !isLive(upload.record)),
    ...uploads.filter(upload => isLive(upload.record)),
  ];
  const result: MergeResult = {
    writes: [],
    corrections: [],
    rejections: [...rejections],
    counts: initialCounts,
  };

  for (const { index, record } of orderedUploads) {
    const stored = storedById.get(record.id);
    if (stored && !isWinningWrite(record, stored)) {
      result.corrections.push(stored.record);
      continue;
    }

    const counts = getCountsAfterWrite(result.counts, record, stored?.record);
    const message = findLimitViolation(counts);
    if (message) {
      result.rejections.push({
        index,
        id: record.id,
        code: 'limitExceeded',
        message,
      });
      continue;
    }
    result.counts = counts;

    const clamped = clampFutureTimes(record, stored?.record, now);
    let unclampedTimes = stored?.unclampedTimes ?? [];
    if (clamped) {
      unclampedTimes = [...unclampedTimes, record.updatedAt].slice(
        -MAX_UNCLAMPED_TIMES
      );
      result.corrections.push(clamped);
    }
    result.writes.push({ record: clamped ?? record, unclampedTimes });
  }
  return result;
}
