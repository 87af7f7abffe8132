// The relying party's WebAuthn policy, applied through @simplewebauthn/server.
import { Inject, Injectable, UnauthorizedException } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import type { ServerConfig } from '../config/environment.js';
import { serverConfig } from '../config/server.config.js';
import { CHALLENGE_TIMEOUT_MS } from './challenges.repository.js';
import type {
  AuthenticationCredential,
  RegistrationCredential,
} from './credential.schema.js';

const ES256 = -7;
const RS256 = -257;
const ALGORITHM_IDS = [ES256, RS256];

interface VerificationPolicy {
  expectedRPID: string;
  expectedOrigin: string[];
  requireUserVerification: true;
}

function getAndroidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
}

export function refuseCredential(reason: unknown): never {
  const message = reason instanceof Error ? reason.message : String(reason);
  throw new UnauthorizedException(`credential: ${message}`);
}

@Injectable()
export class WebAuthnService {
  private readonly rpId: string;
  private readonly verificationPolicy: VerificationPolicy;

  constructor(@Inject(serverConfig.KEY) config: ServerConfig) {
    this.rpId = config.WEBAUTHN_RP_ID;
    this.verificationPolicy = {
      expectedRPID: this.rpId,
      expectedOrigin: [
        ...config.WEBAUTHN_ORIGINS,
        ...config.ANDROID_CERT_FINGERPRINTS.map(getAndroidOrigin),
      ],
      requireUserVerification: true,
    };
  }

  createRegistrationOptions(
    accountId: string
  ): Promise<PublicKeyCredentialCreationOptionsJSON> {
    // An account has no name. The suffix tells passkeys apart in the OS picker.
    const label = `CurbClock ${accountId.slice(0, 4).toUpperCase()}`;
    return generateRegistrationOptions({
      rpName: 'CurbClock',
      rpID: this.rpId,
      userID: Uint8Array.from(Buffer.from(accountId)),
      userName: label,
      userDisplayName: label,
      timeout: CHALLENGE_TIMEOUT_MS,
      attestationType: 'none',
      supportedAlgorithmIDs: ALGORITHM_IDS,
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
    });
  }

  createAuthenticationOptions(): Promise<PublicKeyCredentialRequestOptionsJSON> {
    return generateAuthenticationOptions({
      rpID: this.rpId,
      timeout: CHALLENGE_TIMEOUT_MS,
      userVerification: 'required',
    });
  }

  async verifyRegistration(
    credential: RegistrationCredential,
    expectedChallenge: string
  ): Promise<WebAuthnCredential> {
    const result = await verifyRegistrationResponse({
      response: { ...credential, clientExtensionResults: {} },
      supportedAlgorithmIDs: ALGORITHM_IDS,
      expectedChallenge,
      ...this.verificationPolicy,
    }).catch(refuseCredential);
    if (!result.verified) {
      refuseCredential('invalid attestation');
    }
    if (result.registrationInfo.credential.id !== credential.id) {
      refuseCredential('id differs from the attested credential id');
    }
    return result.registrationInfo.credential;
  }

  /** Returns the authenticator's new signature count. */
  async verifyAuthentication(
    credential: AuthenticationCredential,
    expectedChallenge: string,
    passkey: WebAuthnCredential
  ): Promise<number> {
    const result = await verifyAuthenticationResponse({
      response: { ...credential, clientExtensionResults: {} },
      credential: passkey,
      expectedChallenge,
      ...this.verificationPolicy,
    }).catch(refuseCredential);
    if (!result.verified) {
      refuseCredential('invalid signature');
    }
    return result.authenticationInfo.newCounter;
  }
}
