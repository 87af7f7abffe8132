import type { TokenStorage } from '../../adapters/TokenStorage';
import { ApiError, isApiError } from '../../api/ApiError';
import type { Account } from '../../domain/sync/account';
import type { Store, StoreState } from '../../store/Store';

export interface Session {
  id: string;
  token: string;
}

class SessionEndedError extends Error {
  constructor() {
    super('The session has ended, or no account is signed in');
  }
}

export function isCurrentSession(
  account: Account | null,
  sessionId: string
): account is Account {
  return (
    account !== null && account.signedIn && account.sessionId === sessionId
  );
}

/**
 * Returns the account of `session`. Throws after a sign-out, so that a late
 * response cannot restore erased data or reach another account.
 */
export function requireAccount(
  { account }: StoreState,
  session: Session
): Account {
  if (!isCurrentSession(account, session.id)) {
    throw new SessionEndedError();
  }
  return account;
}

/** Runs `task` with the current session. A 401 signs out and is rethrown. */
export async function runWithSession<Result>(
  store: Store,
  tokenStorage: TokenStorage,
  task: (session: Session) => Promise<Result>
): Promise<Result> {
  const { account } = store.getState();
  // The keychain survives a reinstall, so a token alone is not a session.
  if (!account?.signedIn) {
    throw new SessionEndedError();
  }
  try {
    const token = await tokenStorage.getToken();
    if (token === null) {
      throw new ApiError('unauthorized', 'tokenStorage holds no token');
    }
    return await task({ id: account.sessionId, token });
  } catch (error) {
    if (isApiError(error, 'unauthorized')) {
      await expireSession(store, tokenStorage, account.sessionId);
    }
    throw error;
  }
}

/** Never rejects: a token that stays behind is ignored while signed out. */
export async function discardToken(tokenStorage: TokenStorage): Promise<void> {
  await tokenStorage.deleteToken().catch(() => undefined);
}

async function expireSession(
  store: Store,
  tokenStorage: TokenStorage,
  sessionId: string
): Promise<void> {
  await store.update(({ account }) =>
    isCurrentSession(account, sessionId)
      ? { account: { ...account, signedIn: false, isSessionExpired: true } }
      : {}
  );
  if (store.getState().account?.sessionId === sessionId) {
    await discardToken(tokenStorage);
  }
}
