import {
  AuthenticatorEmulator,
  type AuthenticatorParameters,
  PasskeysCredentialsMemoryRepository,
  WebAuthnEmulator,
} from 'nid-webauthn-emulator';
import type supertest from 'supertest';

type Client = ReturnType<typeof supertest>;
export type Ceremony = 'registration' | 'authentication';

export function createAuthenticator(
  parameters: Partial<AuthenticatorParameters> = {}
) {
  const credentialsRepository = new PasskeysCredentialsMemoryRepository();
  return new WebAuthnEmulator(
    new AuthenticatorEmulator({ credentialsRepository, ...parameters })
  );
}

/** Requests a challenge and returns the signed body for /auth/passkey/verify. */
export async function signChallenge(
  request: Client,
  authenticator: WebAuthnEmulator,
  ceremony: Ceremony,
  origin = 'http://localhost:8081'
) {
  const { body } = await request
    .post('/auth/passkey/options')
    .send({ ceremony })
    .expect(200);
  const credential =
    ceremony === 'registration'
      ? authenticator.createJSON(origin, body.options)
      : authenticator.getJSON(origin, body.options);
  return { challengeId: body.challengeId, credential };
}

export async function createSession(
  request: Client,
  authenticator = createAuthenticator(),
  ceremony: Ceremony = 'registration'
): Promise<{ token: string; userId: string }> {
  const signed = await signChallenge(request, authenticator, ceremony);
  const { body } = await request
    .post('/auth/passkey/verify')
    .send(signed)
    .expect(200);
  return body;
}
