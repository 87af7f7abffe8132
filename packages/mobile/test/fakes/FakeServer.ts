import { v4 as generateUuid } from 'uuid';
import type { Clock } from '../../src/adapters/Clock';
import type { NetworkMonitor } from '../../src/adapters/NetworkMonitor';
import type {
  ApiClient,
  Ceremony,
  PasskeyOptionsResponse,
  PasskeyVerifyRequest,
  SessionResponse,
  SyncRequest,
  SyncResponse,
} from '../../src/api/ApiClient';
import { ApiError } from '../../src/api/ApiError';
import { MAX_SYNC_RECORD_COUNT } from '../../src/domain/limits';
import type { RemoteLocation } from '../../src/domain/sync/remoteLocation';
import { FakeServerAccount } from './FakeServerAccount';
import { FakeServerTransport } from './FakeServerTransport';

const MAX_PHOTO_BYTES = 2 * 1024 * 1024;

/** The server in memory. A fault's route is the name of an `ApiClient` method. */
export class FakeServer extends FakeServerTransport<keyof ApiClient> {
  /** By user id. */
  readonly accounts = new Map<string, FakeServerAccount>();
  private readonly userIdsByToken = new Map<string, string>();
  private readonly userIdsByCredentialId = new Map<unknown, string>();
  private readonly ceremoniesByChallengeId = new Map<string, Ceremony>();

  constructor(private readonly clock: Clock) {
    super();
  }

  get sessionCount(): number {
    return [...this.userIdsByToken.values()].filter(userId =>
      this.accounts.has(userId)
    ).length;
  }

  createClient(networkMonitor: NetworkMonitor): ApiClient {
    const send = <Response>(route: keyof ApiClient, handle: () => Response) =>
      this.sendRequest(networkMonitor, route, handle);
    return {
      getPasskeyOptions: ceremony =>
        send('getPasskeyOptions', () => this.createChallenge(ceremony)),
      verifyPasskey: request =>
        send('verifyPasskey', () => this.verifyPasskey(request)),
      signOut: token =>
        send('signOut', () => void this.userIdsByToken.delete(token)),
      deleteAccount: token =>
        send('deleteAccount', () => {
          this.accounts.delete(this.authenticate(token).userId);
        }),
      syncLocations: (token, request) =>
        send('syncLocations', () => this.syncLocations(token, request)),
      uploadPhoto: (token, key, bytes) =>
        send('uploadPhoto', () => this.storePhoto(token, key, bytes)),
      downloadPhoto: (token, key) =>
        send('downloadPhoto', () => this.readPhoto(token, key)),
    };
  }

  /** Returns the undeleted locations of `userId`, or of every account. */
  getLocations(userId?: string): RemoteLocation[] {
    return this.selectAccounts(userId).flatMap(account =>
      account.getLocations()
    );
  }

  /** Returns the photos of `userId`, or of every account. */
  getPhotos(userId?: string): ArrayBuffer[] {
    return this.selectAccounts(userId).flatMap(account => [
      ...account.photos.values(),
    ]);
  }

  expireSessions(): void {
    this.userIdsByToken.clear();
  }

  /** Runs the scheduled purge of tombstones received over 30 days ago. */
  purgeTombstones(): void {
    this.accounts.forEach(account => account.purgeTombstones());
  }

  private selectAccounts(userId?: string): FakeServerAccount[] {
    return [...this.accounts]
      .filter(([id]) => userId === undefined || id === userId)
      .map(([, account]) => account);
  }

  private authenticate(token: string): {
    userId: string;
    account: FakeServerAccount;
  } {
    const userId = this.userIdsByToken.get(token);
    const account = userId && this.accounts.get(userId);
    if (!account) {
      throw new ApiError('unauthorized');
    }
    return { userId, account };
  }

  private createChallenge(ceremony: Ceremony): PasskeyOptionsResponse {
    const challengeId = generateUuid();
    this.ceremoniesByChallengeId.set(challengeId, ceremony);
    return { challengeId, options: { challenge: generateUuid() } };
  }

  private verifyPasskey({
    challengeId,
    credential,
  }: PasskeyVerifyRequest): SessionResponse {
    const ceremony = this.ceremoniesByChallengeId.get(challengeId);
    this.ceremoniesByChallengeId.delete(challengeId);
    if (ceremony === 'registration') {
      const newUserId = generateUuid();
      this.accounts.set(newUserId, new FakeServerAccount(this.clock));
      this.userIdsByCredentialId.set(credential.id, newUserId);
    }
    const userId = this.userIdsByCredentialId.get(credential.id);
    if (!ceremony || !userId || !this.accounts.has(userId)) {
      throw new ApiError('unauthorized');
    }
    const token = generateUuid();
    this.userIdsByToken.set(token, userId);
    return { token, userId };
  }

  private syncLocations(token: string, request: SyncRequest): SyncResponse {
    const { account } = this.authenticate(token);
    if (request.locations.length > MAX_SYNC_RECORD_COUNT) {
      throw new ApiError('refused');
    }
    return account.syncLocations(request);
  }

  private storePhoto(token: string, key: string, bytes: ArrayBuffer): void {
    const { account } = this.authenticate(token);
    if (bytes.byteLength > MAX_PHOTO_BYTES) {
      throw new ApiError('refused');
    }
    account.photos.set(key, bytes);
  }

  private readPhoto(token: string, key: string): ArrayBuffer {
    const bytes = this.authenticate(token).account.photos.get(key);
    if (!bytes) {
      throw new ApiError('notFound');
    }
    return bytes;
  }
}
