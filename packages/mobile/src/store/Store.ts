import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../adapters/KeyValueStorage';
import type { Location } from '../domain/location';
import {
  type LocationRecord,
  locationRecordSchema,
} from '../domain/sync/locationRecord';
import { loadStoredData, type StoredData } from './loadStoredData';
import {
  DEFAULT_SECTIONS,
  LOCATION_KEY_PREFIX,
  type Sections,
  sectionsSchema,
  serializeEntry,
} from './storageFormat';

export interface StoreState extends StoredData {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** The locations of `records` that are not deleted. */
  locations: Location[];
}

export interface StoreChanges extends Partial<Sections> {
  upsertedRecords?: LocationRecord[];
  removedRecordIds?: string[];
}

const sectionChangesSchema = sectionsSchema.partial();

/**
 * The app's persisted state. Operations run one at a time, and `state` changes
 * only after the write succeeds, so a screen never shows unsaved data as saved.
 */
export class Store {
  readonly state = createStore<StoreState>(() => ({
    ...DEFAULT_SECTIONS,
    loadStatus: 'loading',
    records: new Map(),
    locations: [],
    unreadableKeys: [],
  }));

  private readonly runSerially = pLimit(1);

  constructor(private readonly storage: KeyValueStorage) {}

  getState(): StoreState {
    return this.state.getState();
  }

  /** Reads storage unless it is already loaded. Call it again to retry a failure. */
  load(): Promise<void> {
    return this.runSerially(async () => {
      if (this.getState().loadStatus === 'loaded') {
        return;
      }
      try {
        const data = await loadStoredData(this.storage);
        const locations = listLocations(data.records);
        this.state.setState({ ...data, locations, loadStatus: 'loaded' });
      } catch (error) {
        this.state.setState({ loadStatus: 'failed' });
        throw error;
      }
    });
  }

  /**
   * Runs a read-modify-write: `getChanges` sees every earlier update. Removals
   * are written first, then all other changes atomically.
   */
  update(getChanges: (state: StoreState) => StoreChanges): Promise<void> {
    return this.runSerially(async () => {
      const state = this.getState();
      if (state.loadStatus !== 'loaded') {
        throw new Error(`Cannot update: loadStatus is "${state.loadStatus}"`);
      }
      const {
        removedRecordIds = [],
        upsertedRecords = [],
        ...sections
      } = getChanges(state);
      await this.removeRecords(removedRecordIds);
      await this.writeChanges(upsertedRecords, sections);
    });
  }

  eraseUnreadableData(): Promise<void> {
    return this.runSerially(async () => {
      await this.storage.removeEntries(this.getState().unreadableKeys);
      this.state.setState({ unreadableKeys: [] });
    });
  }

  private async removeRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    await this.storage.removeEntries(ids.map(id => LOCATION_KEY_PREFIX + id));
    const records = new Map(this.getState().records);
    ids.forEach(id => records.delete(id));
    this.state.setState({ records, locations: listLocations(records) });
  }

  private async writeChanges(
    upsertedRecords: LocationRecord[],
    sections: Partial<Sections>
  ): Promise<void> {
    const entries = serializeChanges(upsertedRecords, sections);
    if (Object.keys(entries).length === 0) {
      return;
    }
    await this.storage.setEntries(entries);
    if (upsertedRecords.length === 0) {
      this.state.setState(sections);
      return;
    }
    const records = new Map(this.getState().records);
    upsertedRecords.forEach(record => records.set(record.location.id, record));
    const locations = listLocations(records);
    this.state.setState({ ...sections, records, locations });
  }
}

/** Validates first, so that nothing is written that the next launch cannot read. */
function serializeChanges(
  records: LocationRecord[],
  sections: Partial<Sections>
): Record<string, string> {
  const entries: Record<string, string> = {};
  for (const record of records) {
    entries[LOCATION_KEY_PREFIX + record.location.id] = serializeEntry(
      locationRecordSchema.parse(record)
    );
  }
  const validSections = sectionChangesSchema.parse(sections);
  for (const [key, section] of Object.entries(validSections)) {
    entries[key] = serializeEntry(section);
  }
  return entries;
}

function listLocations(
  records: ReadonlyMap<string, LocationRecord>
): Location[] {
  return [...records.values()]
    .map(record => record.location)
    .filter(location => location.deletedAt === null);
}
