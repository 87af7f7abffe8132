import { v4 as generateUuid } from 'uuid';
import type { Adapters } from '../../adapters/Adapters';
import { PasskeyError } from '../../adapters/PasskeyProvider';
import type { Ceremony, SessionResponse } from '../../api/ApiClient';
import { hasUnsyncedChange } from '../../domain/sync/locationRecord';
import type { Store } from '../../store/Store';
import { discardToken, runWithSession } from '../sync/session';
import type { SyncService } from '../sync/SyncService';
import { updateAndDeletePhotos } from '../sync/updateAndDeletePhotos';
import {
  eraseLocalData,
  getSyncResetChanges,
  type LocalDataOptions,
  removeAccount,
  updateAccount,
} from './localData';
import { runCeremony } from './runCeremony';
import { getSignInErrorReason, SignInError } from './SignInError';

type SignInResult = 'signedIn' | 'canceled' | 'accountChanged';
export type AccountChangeChoice = 'merge' | 'discard' | 'cancel';

type AccountAdapters = Pick<
  Adapters,
  | 'alertScheduler'
  | 'apiClient'
  | 'networkMonitor'
  | 'passkeyProvider'
  | 'photoStorage'
  | 'tokenStorage'
>;

export class AccountService {
  /** A verified sign-in that awaits `resolveAccountChange`. */
  private pendingSession: SessionResponse | null = null;

  constructor(
    private readonly store: Store,
    private readonly syncService: SyncService,
    private readonly adapters: AccountAdapters
  ) {}

  isPasskeySupported(): boolean {
    return this.adapters.passkeyProvider.isSupported();
  }

  /**
   * Rejects with a `SignInError`. It starts the first sync without awaiting it.
   * After `accountChanged`, nothing changes until `resolveAccountChange`.
   */
  async signIn(ceremony: Ceremony): Promise<SignInResult> {
    const { networkMonitor } = this.adapters;
    if (this.store.getState().account?.signedIn) {
      return 'signedIn';
    }
    if (!networkMonitor.isConnected()) {
      throw new SignInError('offline');
    }
    try {
      const session = await runCeremony(ceremony, this.adapters);
      const { account, locations } = this.store.getState();
      if (
        account &&
        account.userId !== session.userId &&
        locations.length > 0
      ) {
        this.pendingSession = session;
        return 'accountChanged';
      }
      await this.startSession(session);
      return 'signedIn';
    } catch (error) {
      if (error instanceof PasskeyError && error.reason === 'canceled') {
        return 'canceled';
      }
      const reason = getSignInErrorReason(error, networkMonitor.isConnected());
      throw new SignInError(reason, error);
    }
  }

  /** Only the first call after `accountChanged` has an effect. */
  async resolveAccountChange(choice: AccountChangeChoice): Promise<void> {
    const session = this.pendingSession;
    this.pendingSession = null;
    if (!session) {
      return;
    }
    if (choice === 'cancel') {
      this.revokeToken(session.token);
      return;
    }
    if (choice === 'discard') {
      await removeAccount(this.store, this.adapters.photoStorage, {
        keepLocations: false,
      });
    }
    await this.startSession(session);
  }

  /** Syncs, then counts the locations whose edit, deletion or photo is not backed up. */
  async prepareSignOut(): Promise<{ unsyncedCount: number }> {
    await this.syncService.syncNow();
    const records = [...this.store.getState().records.values()];
    return { unsyncedCount: records.filter(hasUnsyncedChange).length };
  }

  /** Works offline. With `keepLocations`, the same account later resumes its sync. */
  async signOut({ keepLocations }: LocalDataOptions): Promise<void> {
    const { tokenStorage } = this.adapters;
    const token = await tokenStorage.getToken().catch(() => null);
    if (keepLocations) {
      await updateAccount(this.store, { signedIn: false });
    } else {
      await removeAccount(this.store, this.adapters.photoStorage, {
        keepLocations,
      });
    }
    if (token !== null) {
      this.revokeToken(token);
    }
    await discardToken(tokenStorage);
  }

  /** Rejects and erases nothing unless the server confirms. */
  async deleteAccount({ keepLocations }: LocalDataOptions): Promise<void> {
    const { apiClient, tokenStorage } = this.adapters;
    await runWithSession(this.store, tokenStorage, ({ token }) =>
      apiClient.deleteAccount(token)
    );
    if (keepLocations) {
      await removeAccount(this.store, this.adapters.photoStorage, {
        keepLocations,
      });
    } else {
      await this.deleteLocalData();
    }
    await discardToken(tokenStorage);
  }

  async deleteLocalData(): Promise<void> {
    await eraseLocalData(this.store, this.adapters.photoStorage);
    // Displayed notifications name locations too.
    await this.adapters.alertScheduler.cancelAll();
  }

  dismissSessionExpiry(): Promise<void> {
    return updateAccount(this.store, { isSessionExpired: false });
  }

  private async startSession({
    token,
    userId,
  }: SessionResponse): Promise<void> {
    const { photoStorage, tokenStorage } = this.adapters;
    const session = {
      userId,
      sessionId: generateUuid(),
      signedIn: true,
      isSessionExpired: false,
    };
    // The token goes first: it is ignored until the account is signed in.
    await tokenStorage.setToken(token);
    await updateAndDeletePhotos(this.store, photoStorage, state =>
      state.account?.userId === userId
        ? { account: { ...state.account, ...session } }
        : {
            ...getSyncResetChanges(state),
            account: { ...session, cursor: null, lastSyncAt: null },
          }
    );
    void this.syncService.syncNow();
  }

  /** Best effort: the server expires a session that is no longer used. */
  private revokeToken(token: string): void {
    this.adapters.apiClient.signOut(token).catch(() => undefined);
  }
}
