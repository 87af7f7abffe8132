// The binary formats are those of https://www.w3.org/TR/webauthn-3/, section 6.

import { type CBORType, encodeCBOR } from '@levischuck/tiny-cbor';
import { p256 } from '@noble/curves/nist';
import { sha256 } from '@noble/hashes/sha2';
import { concatBytes } from '@noble/hashes/utils';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;
/** Zero, as for any passkey that several devices share. */
const SIGNATURE_COUNT = new Uint8Array(4);
const ANONYMOUS_AAGUID = new Uint8Array(16);

/** One ES256 credential. Anyone who knows its name can derive its private key. */
export class SoftwareAuthenticator {
  readonly credentialId: Uint8Array;
  private readonly privateKey: Uint8Array;

  constructor(passkeyName: string) {
    this.credentialId = sha256(`test passkey id:${passkeyName}`);
    this.privateKey = sha256(`test passkey key:${passkeyName}`);
  }

  createAttestationObject(rpId: string): Uint8Array {
    const authenticatorData = concatBytes(
      createAuthenticatorData(rpId, HAS_CREDENTIAL_DATA),
      ANONYMOUS_AAGUID,
      Uint8Array.of(0, this.credentialId.length),
      this.credentialId,
      this.encodePublicKey()
    );
    return encodeCBOR(
      new Map<string, CBORType>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', authenticatorData],
      ])
    );
  }

  createAssertion(
    rpId: string,
    clientData: Uint8Array
  ): { authenticatorData: Uint8Array; signature: Uint8Array } {
    const authenticatorData = createAuthenticatorData(rpId);
    const digest = sha256(concatBytes(authenticatorData, sha256(clientData)));
    const signature = p256.sign(digest, this.privateKey).toBytes('der');
    return { authenticatorData, signature };
  }

  /** Returns the public key as a COSE_Key. */
  private encodePublicKey(): Uint8Array {
    const uncompressedPoint = p256.getPublicKey(this.privateKey, false);
    return encodeCBOR(
      new Map<number, CBORType>([
        [1, 2], // kty: EC2
        [3, -7], // alg: ES256
        [-1, 1], // crv: P-256
        [-2, uncompressedPoint.slice(1, 33)], // x
        [-3, uncompressedPoint.slice(33)], // y
      ])
    );
  }
}

function createAuthenticatorData(rpId: string, extraFlags = 0): Uint8Array {
  const flags = Uint8Array.of(USER_PRESENT | USER_VERIFIED | extraFlags);
  return concatBytes(sha256(rpId), flags, SIGNATURE_COUNT);
}
