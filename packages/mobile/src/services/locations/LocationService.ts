import type { Adapters } from '../../adapters/Adapters';
import { MAX_LOCATION_COUNT } from '../../domain/limits';
import { getNextUpdatedAt, type Location } from '../../domain/location';
import { getUpcomingOccurrences } from '../../domain/schedule/occurrences';
import type { LocationRecord } from '../../domain/sync/locationRecord';
import type { Store } from '../../store/Store';

export type LocationChanges = Partial<
  Omit<Location, 'id' | 'createdAt' | 'updatedAt'>
>;

type ChangesByLocationId = Record<string, LocationChanges>;

export class LocationLimitError extends Error {
  constructor() {
    super(`The location count is at its limit of ${MAX_LOCATION_COUNT}`);
  }
}

const PARKED: LocationChanges = { parkedHere: true, movedForOccurrence: null };
const NOT_PARKED: LocationChanges = {
  parkedHere: false,
  movedForOccurrence: null,
};

/** The driver's changes to locations. Each method rejects if its write fails. */
export class LocationService {
  constructor(
    private readonly store: Store,
    private readonly adapters: Pick<Adapters, 'clock'>
  ) {}

  /** Idempotent for one `id`, so a double tap on Save creates one location. */
  createLocation(draft: Location): Promise<void> {
    return this.store.update(({ records, locations }) => {
      if (records.has(draft.id)) {
        return {};
      }
      if (locations.length >= MAX_LOCATION_COUNT) {
        throw new LocationLimitError();
      }
      const createdAt = this.adapters.clock.getNow().toISOString();
      const location = { ...draft, createdAt, updatedAt: createdAt };
      return {
        upsertedRecords: [{ location, isDirty: true, hasSynced: false }],
      };
    });
  }

  updateLocation(id: string, changes: LocationChanges): Promise<void> {
    return this.updateLocations({ [id]: changes });
  }

  /** Applies the changes atomically, skipping deleted locations. */
  updateLocations(changesById: ChangesByLocationId): Promise<void> {
    return this.store.update(({ records }) => ({
      upsertedRecords: Object.entries(changesById).flatMap(([id, changes]) => {
        const record = records.get(id);
        return record?.location.deletedAt === null
          ? this.applyChanges(record, changes)
          : [];
      }),
    }));
  }

  setParkedHere(id: string, isParked: boolean): Promise<void> {
    return this.updateLocation(id, isParked ? PARKED : NOT_PARKED);
  }

  /** Parks at `destinationId` and not at `sourceId`. Resolves to the changes that undo it. */
  async transferParking(
    sourceId: string,
    destinationId: string
  ): Promise<ChangesByLocationId> {
    const undoChanges = Object.fromEntries(
      this.store
        .getState()
        .locations.filter(({ id }) => id === sourceId || id === destinationId)
        .map(({ id, parkedHere, movedForOccurrence }) => [
          id,
          { parkedHere, movedForOccurrence },
        ])
    );
    await this.updateLocations({
      [sourceId]: NOT_PARKED,
      [destinationId]: PARKED,
    });
    return undoChanges;
  }

  /**
   * Does nothing if the occurrence has ended or no longer exists, so the action
   * on an old notification cannot affect a later sweep.
   */
  async markMoved(id: string, occurrenceStart: string): Promise<void> {
    const location = this.store.getState().records.get(id)?.location;
    if (location && this.isUpcoming(location, occurrenceStart)) {
      await this.updateLocation(id, { movedForOccurrence: occurrenceStart });
    }
  }

  undoMoved(id: string): Promise<void> {
    return this.updateLocation(id, { movedForOccurrence: null });
  }

  /** Leaves a tombstone, so that the deletion syncs. */
  deleteLocation(id: string): Promise<void> {
    const deletedAt = this.adapters.clock.getNow().toISOString();
    return this.updateLocation(id, { deletedAt });
  }

  private isUpcoming(location: Location, occurrenceStart: string): boolean {
    const now = this.adapters.clock.getNow().toISOString();
    // Each rule can have one sweep in progress at `occurrenceStart`.
    return getUpcomingOccurrences(
      location,
      new Date(occurrenceStart),
      location.rules.length
    ).some(({ start, end }) => start === occurrenceStart && end > now);
  }

  private applyChanges(
    record: LocationRecord,
    changes: LocationChanges
  ): LocationRecord {
    const updatedAt = getNextUpdatedAt(
      record.location.updatedAt,
      this.adapters.clock.getNow()
    );
    const location = { ...record.location, ...changes, updatedAt };
    return { ...record, location, isDirty: true };
  }
}
