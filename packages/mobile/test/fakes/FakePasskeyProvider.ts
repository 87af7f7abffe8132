import { v4 as generateUuid } from 'uuid';
import {
  type PasskeyCredential,
  PasskeyError,
  type PasskeyErrorReason,
  type PasskeyProvider,
} from '../../src/adapters/PasskeyProvider';

export interface FakeKeychain {
  /** The passkey that was created last. */
  credentialId: string | null;
}

/** `new FakePasskeyProvider(other.keychain)` shares the passkey of `other`. */
export class FakePasskeyProvider implements PasskeyProvider {
  isDeviceSupported = true;
  /** While set, each ceremony rejects with it, such as `canceled`. */
  failureReason: PasskeyErrorReason | null = null;

  constructor(readonly keychain: FakeKeychain = { credentialId: null }) {}

  isSupported(): boolean {
    return this.isDeviceSupported;
  }

  async createCredential(): Promise<PasskeyCredential> {
    this.throwInjectedFailure();
    this.keychain.credentialId = generateUuid();
    return { id: this.keychain.credentialId };
  }

  async getCredential(): Promise<PasskeyCredential> {
    this.throwInjectedFailure();
    if (this.keychain.credentialId === null) {
      throw new PasskeyError('noPasskey');
    }
    return { id: this.keychain.credentialId };
  }

  private throwInjectedFailure(): void {
    if (this.failureReason) {
      throw new PasskeyError(this.failureReason);
    }
  }
}
