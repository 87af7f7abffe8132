import type {
  PasskeyOptionsResponse,
  PasskeyVerifyRequest,
} from '../api/ApiClient';

/** WebAuthn's creation or request options, in their JSON form. */
type PasskeyOptions = PasskeyOptionsResponse['options'];
/** WebAuthn's registration or authentication response, in its JSON form. */
export type PasskeyCredential = PasskeyVerifyRequest['credential'];

export type PasskeyErrorReason =
  'canceled' | 'noPasskey' | 'timeout' | 'failed';

export class PasskeyError extends Error {
  constructor(
    readonly reason: PasskeyErrorReason,
    readonly originalError?: unknown
  ) {
    super(`Passkey ceremony ended with reason "${reason}"`);
  }
}

/** Both ceremonies reject with a `PasskeyError`. */
export interface PasskeyProvider {
  isSupported(): boolean;
  createCredential(options: PasskeyOptions): Promise<PasskeyCredential>;
  getCredential(options: PasskeyOptions): Promise<PasskeyCredential>;
}
