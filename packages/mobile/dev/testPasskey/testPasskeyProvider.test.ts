import { createHash, createPublicKey, verify } from 'node:crypto';
import { decodeCBOR } from '@levischuck/tiny-cbor';
import { createTestPasskeyProvider } from './testPasskeyProvider';

const ORIGIN = 'http://localhost:8081';
const CREATION_OPTIONS = { challenge: 'Y3JlYXRl', rp: { id: 'localhost' } };
const REQUEST_OPTIONS = { challenge: 'Z2V0', rpId: 'localhost' };
// The RP id hash, flags, signature count, AAGUID, id length and id come first.
const PUBLIC_KEY_OFFSET = 32 + 1 + 4 + 16 + 2 + 32;

const createProvider = name => createTestPasskeyProvider(() => name, ORIGIN);
const decodeBytes = text => Buffer.from(text, 'base64url');

function readPublicKey({ attestationObject }) {
  const attestation = decodeCBOR(
    new Uint8Array(decodeBytes(attestationObject))
  );
  const coseKey = decodeCBOR(
    attestation.get('authData').slice(PUBLIC_KEY_OFFSET)
  );
  const [x, y] = [-2, -3].map(label =>
    Buffer.from(coseKey.get(label)).toString('base64url')
  );
  return createPublicKey({
    format: 'jwk',
    key: { kty: 'EC', crv: 'P-256', x, y },
  });
}

test('a second provider with the same name signs with the registered key', async () => {
  const registration =
    await createProvider('Alex').createCredential(CREATION_OPTIONS);

  const { id, response } =
    await createProvider('Alex').getCredential(REQUEST_OPTIONS);

  const signedData = Buffer.concat([
    decodeBytes(response.authenticatorData),
    createHash('sha256').update(decodeBytes(response.clientDataJSON)).digest(),
  ]);
  const publicKey = readPublicKey(registration.response);
  expect(id).toBe(registration.id);
  expect(
    verify('sha256', signedData, publicKey, decodeBytes(response.signature))
  ).toBe(true);
});

test('another name is another passkey', async () => {
  const first = await createProvider('Alex').getCredential(REQUEST_OPTIONS);
  const second = await createProvider('Sam').getCredential(REQUEST_OPTIONS);

  expect(second.id).not.toBe(first.id);
});

test('the client data holds the challenge and the origin', async () => {
  const { response } =
    await createProvider('Alex').getCredential(REQUEST_OPTIONS);

  expect(JSON.parse(decodeBytes(response.clientDataJSON).toString())).toEqual({
    type: 'webauthn.get',
    challenge: 'Z2V0',
    origin: ORIGIN,
  });
});
