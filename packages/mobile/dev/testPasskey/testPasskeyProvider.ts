import { utf8ToBytes } from '@noble/hashes/utils';
import { base64urlnopad as base64Url } from '@scure/base';
import { z } from 'zod';
import type {
  PasskeyCredential,
  PasskeyProvider,
} from '../../src/adapters/PasskeyProvider';
import { SoftwareAuthenticator } from './SoftwareAuthenticator';

const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string() }),
});
const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
});

/**
 * Signs without a prompt. The same name is the same passkey in every browser
 * profile, so the server refuses to register a name until its account is deleted.
 * `origin` must be one of the server's WEBAUTHN_ORIGINS.
 */
export function createTestPasskeyProvider(
  getPasskeyName: () => string,
  origin: string = location.origin
): PasskeyProvider {
  const encodeClientData = (type: string, challenge: string): Uint8Array =>
    utf8ToBytes(JSON.stringify({ type, challenge, origin }));

  return {
    isSupported: () => true,

    createCredential(options) {
      const { challenge, rp } = creationOptionsSchema.parse(options);
      const authenticator = new SoftwareAuthenticator(getPasskeyName());
      const credential = encodeCredential(authenticator.credentialId, {
        clientDataJSON: encodeClientData('webauthn.create', challenge),
        attestationObject: authenticator.createAttestationObject(rp.id),
      });
      return Promise.resolve(credential);
    },

    getCredential(options) {
      const { challenge, rpId } = requestOptionsSchema.parse(options);
      const authenticator = new SoftwareAuthenticator(getPasskeyName());
      const clientData = encodeClientData('webauthn.get', challenge);
      const credential = encodeCredential(authenticator.credentialId, {
        clientDataJSON: clientData,
        ...authenticator.createAssertion(rpId, clientData),
      });
      return Promise.resolve(credential);
    },
  };
}

function encodeCredential(
  credentialId: Uint8Array,
  responseFields: Record<string, Uint8Array>
): PasskeyCredential {
  const id = base64Url.encode(credentialId);
  const response = Object.fromEntries(
    Object.entries(responseFields).map(([name, bytes]) => [
      name,
      base64Url.encode(bytes),
    ])
  );
  return { id, rawId: id, type: 'public-key', response };
}
