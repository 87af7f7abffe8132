import type { Location } from '../location';
import type { LocationRecord } from './locationRecord';
import type { RemoteLocation } from './remoteLocation';

/**
 * Returns the records that one sync response changes. Runs in time linear in
 * the lengths of `remoteLocations` and `acknowledgedUploads`.
 */
export function mergeRecords(
  records: ReadonlyMap<string, LocationRecord>,
  remoteLocations: RemoteLocation[],
  acknowledgedUploads: RemoteLocation[] = []
): LocationRecord[] {
  const changedRecords = new Map<string, LocationRecord>();

  // Acknowledgements go first, so that a clamped upload is no longer dirty and
  // adopts the server's earlier `updatedAt`.
  for (const { id, updatedAt } of acknowledgedUploads) {
    const record = records.get(id);
    if (record) {
      const isDirty = record.location.updatedAt !== updatedAt;
      changedRecords.set(id, { ...record, isDirty, hasSynced: true });
    }
  }

  for (const remote of remoteLocations) {
    const record = changedRecords.get(remote.id) ?? records.get(remote.id);
    changedRecords.set(remote.id, mergeRecord(record, remote));
  }
  return [...changedRecords.values()];
}

function mergeRecord(
  record: LocationRecord | undefined,
  remote: RemoteLocation
): LocationRecord {
  if (!record) {
    const location = { ...remote, photoLocalUri: null };
    return { location, isDirty: false, hasSynced: true };
  }
  const local = record.location;
  if (record.isDirty && isLater(local.updatedAt, remote.updatedAt)) {
    return { ...record, hasSynced: true };
  }
  const photoLocalUri = isPhotoReplaced(local, remote)
    ? null
    : local.photoLocalUri;
  return {
    location: { ...remote, photoLocalUri },
    isDirty: false,
    hasSynced: true,
    unclampedTimes: [...(record.unclampedTimes ?? []), local.updatedAt].filter(
      time => isLater(time, remote.updatedAt)
    ),
  };
}

function isLater(time: string, otherTime: string): boolean {
  return Date.parse(time) > Date.parse(otherTime);
}

/** A null key means "not uploaded yet", so only two different keys conflict. */
function isPhotoReplaced(local: Location, remote: RemoteLocation): boolean {
  return (
    local.photoRemoteKey !== null &&
    remote.photoRemoteKey !== null &&
    local.photoRemoteKey !== remote.photoRemoteKey
  );
}
