import { PasskeyError } from '../../adapters/PasskeyProvider';
import { ApiError } from '../../api/ApiError';

export type SignInErrorReason =
  | 'offline'
  | 'timeout'
  /** The device has no passkey for this app. */
  | 'noPasskey'
  /** The server did not accept the passkey, as after its account is deleted. */
  | 'refused'
  /** The server, the passkey provider or device storage failed. */
  | 'unavailable';

export class SignInError extends Error {
  constructor(
    readonly reason: SignInErrorReason,
    readonly originalError?: unknown
  ) {
    super(`Sign-in failed with reason "${reason}"`);
  }
}

export function getSignInErrorReason(
  error: unknown,
  isConnected: boolean
): SignInErrorReason {
  if (!(error instanceof ApiError || error instanceof PasskeyError)) {
    return 'unavailable';
  }
  switch (error.reason) {
    case 'timeout':
    case 'noPasskey':
    case 'refused':
      return error.reason;
    case 'unauthorized':
      return 'refused';
    default:
      return isConnected ? 'unavailable' : 'offline';
  }
}
