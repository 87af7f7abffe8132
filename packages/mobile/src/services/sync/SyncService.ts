import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../adapters/Adapters';
import type { Unsubscribe } from '../../adapters/Unsubscribe';
import type { Store, StoreState } from '../../store/Store';
import { coalesceCalls } from '../coalesceCalls';
import { PhotoSync } from './PhotoSync';
import { purgeTombstones } from './purgeTombstones';
import { RecordSync } from './RecordSync';
import { RetryTimer } from './RetryTimer';
import { runWithSession } from './session';

type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

export interface SyncState {
  /** Describes records only, and is `idle` for a guest. */
  status: SyncStatus;
  /** The number of records that the server refused in the last sync. */
  rejectedCount: number;
}

type SyncAdapters = Pick<
  Adapters,
  | 'apiClient'
  | 'appStateMonitor'
  | 'clock'
  | 'networkMonitor'
  | 'photoStorage'
  | 'tokenStorage'
>;

const INITIAL_STATE: SyncState = { status: 'idle', rejectedCount: 0 };

/** Decides when to sync and reports the result. */
export class SyncService {
  readonly state = createStore<SyncState>(() => INITIAL_STATE);

  /** Syncs records without photos and resolves to the resulting status. */
  readonly syncRecords = coalesceCalls(() => this.runRecordSync());
  /** A separate queue, so that a slow photo never delays a record. */
  private readonly syncPhotos = coalesceCalls(() => this.runPhotoSync());
  /** Null unless the service is started. */
  private retryTimer: RetryTimer | null = null;

  constructor(
    private readonly store: Store,
    private readonly adapters: SyncAdapters
  ) {}

  /** Call it after the store has loaded. */
  start(): Unsubscribe {
    const { appStateMonitor, clock, networkMonitor } = this.adapters;
    const retryTimer = new RetryTimer(clock, () => void this.syncNow());
    this.retryTimer = retryTimer;
    const subscriptions = [
      appStateMonitor.subscribe(isForeground =>
        isForeground ? this.handleForeground() : retryTimer.reset()
      ),
      networkMonitor.subscribe(() => void this.syncNow()),
      this.store.state.subscribe((state, previousState) => {
        if (!state.account?.signedIn) {
          retryTimer.reset();
          this.state.setState(INITIAL_STATE, true);
        } else if (hasLocalChange(state, previousState)) {
          void this.syncNow();
        }
      }),
    ];
    this.handleForeground();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      retryTimer.reset();
      this.retryTimer = null;
    };
  }

  /** Syncs records, then photos. Never rejects, and does nothing for a guest. */
  async syncNow(): Promise<void> {
    if (!this.isSignedIn()) {
      return;
    }
    if ((await this.syncRecords()) === 'idle') {
      await this.syncPhotos();
    }
  }

  private handleForeground(): void {
    // The next foreground repeats a purge that fails.
    purgeTombstones(this.store, this.adapters).catch(() => undefined);
    void this.syncNow();
  }

  private async runRecordSync(): Promise<SyncStatus> {
    const { store, adapters } = this;
    if (!this.isSignedIn()) {
      return 'idle';
    }
    if (!adapters.networkMonitor.isConnected()) {
      this.state.setState({ status: 'offline' });
      return 'offline';
    }
    this.state.setState({ status: 'syncing' });
    try {
      const { rejectedCount } = await runWithSession(
        store,
        adapters.tokenStorage,
        session => new RecordSync(store, adapters, session).syncRecords()
      );
      this.state.setState({ status: 'idle', rejectedCount });
    } catch {
      this.state.setState({ status: this.getStatusAfterFailure() });
      this.scheduleRetry();
    }
    return this.state.getState().status;
  }

  private async runPhotoSync(): Promise<void> {
    const { store, adapters } = this;
    try {
      const { uploadCount } = await runWithSession(
        store,
        adapters.tokenStorage,
        session => new PhotoSync(store, adapters, session).transferPhotos()
      );
      if (uploadCount > 0) {
        await this.syncRecords();
      }
      if (this.state.getState().status === 'idle') {
        this.retryTimer?.reset();
      }
    } catch {
      this.scheduleRetry();
    }
  }

  private getStatusAfterFailure(): SyncStatus {
    if (!this.isSignedIn()) {
      return 'idle';
    }
    return this.adapters.networkMonitor.isConnected() ? 'failed' : 'offline';
  }

  private scheduleRetry(): void {
    if (this.isSignedIn() && this.adapters.appStateMonitor.isForeground()) {
      this.retryTimer?.schedule();
    }
  }

  private isSignedIn(): boolean {
    return this.store.getState().account?.signedIn ?? false;
  }
}

/** Ignores a record that merely stays dirty, so a rejection causes no loop. */
function hasLocalChange(state: StoreState, previousState: StoreState): boolean {
  return (
    state.records !== previousState.records &&
    [...state.records].some(
      ([id, { isDirty, location }]) =>
        isDirty &&
        location.updatedAt !== previousState.records.get(id)?.location.updatedAt
    )
  );
}
