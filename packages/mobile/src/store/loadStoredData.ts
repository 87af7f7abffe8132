import { v4 as generateUuid } from 'uuid';
import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import {
  type LocationRecord,
  locationRecordSchema,
} from '../domain/sync/locationRecord';
import {
  DEFAULT_SECTIONS,
  isSectionKey,
  LOCATION_KEY_PREFIX,
  parseEntry,
  type Sections,
  sectionsSchema,
  serializeEntry,
  UNREADABLE_KEY_PREFIX,
} from './storageFormat';

export interface StoredData extends Sections {
  /** By location id, tombstones included. */
  records: ReadonlyMap<string, LocationRecord>;
  /** Storage keys that hold entries which failed validation. */
  unreadableKeys: string[];
}

export async function loadStoredData(
  storage: KeyValueStorage
): Promise<StoredData> {
  const records = new Map<string, LocationRecord>();
  const sections = { ...DEFAULT_SECTIONS };
  const unreadableKeys: string[] = [];
  const invalidEntries = new Map<string, string>();

  for (const [key, value] of Object.entries(await storage.getAllEntries())) {
    try {
      if (key.startsWith(LOCATION_KEY_PREFIX)) {
        const record = parseEntry(value, locationRecordSchema);
        records.set(record.location.id, record);
      } else if (key.startsWith(UNREADABLE_KEY_PREFIX)) {
        unreadableKeys.push(key);
      } else if (isSectionKey(key)) {
        const section = parseEntry<unknown>(value, sectionsSchema.shape[key]);
        Object.assign(sections, { [key]: section });
      }
    } catch {
      invalidEntries.set(key, value);
    }
  }

  if (invalidEntries.size > 0) {
    unreadableKeys.push(...(await moveInvalidEntries(storage, invalidEntries)));
    sections.hasUnreadableDataNotice = true;
  }
  return { ...sections, records, unreadableKeys };
}

/** Moves entries to keys that no later write can overwrite, and returns those keys. */
async function moveInvalidEntries(
  storage: KeyValueStorage,
  invalidEntries: Map<string, string>
): Promise<string[]> {
  const copies: Record<string, string> = {};
  for (const [key, value] of invalidEntries) {
    copies[`${UNREADABLE_KEY_PREFIX}${generateUuid()}:${key}`] = value;
  }
  await storage.setEntries({
    ...copies,
    hasUnreadableDataNotice: serializeEntry(true),
  });
  await storage.removeEntries([...invalidEntries.keys()]);
  return Object.keys(copies);
}
