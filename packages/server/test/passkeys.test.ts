import { describe, expect, it } from 'vitest';
import { registerDevice } from './support/device.js';
import {
  type Ceremony,
  createAuthenticator,
  signChallenge,
} from './support/passkey.js';
import { startServer } from './support/server.js';

const FINGERPRINT = Array(32).fill('FB').join(':');
const server = await startServer({
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  IOS_APP_IDS: 'ABCDE12345.app.curbclock',
});

function postOptions(ceremony: string) {
  return server.request.post('/auth/passkey/options').send({ ceremony });
}

function postVerify(body: object) {
  return server.request.post('/auth/passkey/verify').send(body);
}

async function signCeremony(ceremony: Ceremony, origin?: string) {
  const authenticator = createAuthenticator();
  if (ceremony === 'authentication') {
    await registerDevice(server, authenticator);
  }
  return signChallenge(server.request, authenticator, ceremony, origin);
}

async function expectRefusal(body: object, message: RegExp) {
  const response = await postVerify(body).expect(401);
  expect(response.body.message).toMatch(message);
}

describe.each(['registration', 'authentication'] as const)('%s', ceremony => {
  it('returns a session for a valid credential', async () => {
    const { body } = await postVerify(await signCeremony(ceremony)).expect(200);

    expect(body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      userId: expect.any(String),
    });
  });

  it('refuses a replayed challenge', async () => {
    const signed = await signCeremony(ceremony);
    await postVerify(signed).expect(200);

    await expectRefusal(signed, /^challengeId/);
  });

  it('accepts only one of several concurrent uses of a challenge', async () => {
    const signed = await signCeremony(ceremony);

    const responses = await Promise.all(
      [signed, signed, signed].map(postVerify)
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  it('refuses an expired challenge', async () => {
    const signed = await signCeremony(ceremony);
    await server.database.query(
      `UPDATE challenges SET expires_at = expires_at - interval '5 minutes'`
    );

    await expectRefusal(signed, /^challengeId/);
  });

  it('refuses a credential that signs another challenge', async () => {
    const { credential } = await signCeremony(ceremony);
    const { challengeId } = (await postOptions(ceremony)).body;

    await expectRefusal({ challengeId, credential }, /^credential.*challenge/);
  });

  it('refuses a wrong origin', async () => {
    const signed = await signCeremony(ceremony, 'http://localhost:9999');

    await expectRefusal(signed, /origin/);
  });

  it('accepts a credential without the members that iOS omits', async () => {
    const { challengeId, credential } = await signCeremony(ceremony);
    const response = { ...credential.response, transports: undefined };

    await postVerify({
      challengeId,
      credential: {
        ...credential,
        response,
        clientExtensionResults: undefined,
      },
    }).expect(200);
  });

  it('names a malformed member of the credential', async () => {
    const { challengeId, credential } = await signCeremony(ceremony);

    const { body } = await postVerify({
      challengeId,
      credential: { ...credential, id: 'a\0b' },
    }).expect(400);

    expect(body.message).toMatch(/^credential\.id:/);
  });
});

describe('registration policy', () => {
  it('requests a discoverable, user-verified ES256 or RS256 key', async () => {
    const { body } = await postOptions('registration');

    expect(body.options).toMatchObject({
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
      pubKeyCredParams: [{ alg: -7 }, { alg: -257 }],
    });
  });

  it('refuses an authenticator that did not verify the user', async () => {
    const authenticator = createAuthenticator({
      userMakeCredentialInteraction: user => ({
        user,
        options: { up: true, uv: false },
      }),
    });
    const signed = await signChallenge(
      server.request,
      authenticator,
      'registration'
    );

    await expectRefusal(signed, /verif/);
  });

  it('accepts the origin of a configured Android certificate', async () => {
    const signed = await signCeremony('registration');
    const { response } = signed.credential;
    // Attestation "none" does not sign the client data, so it can be replaced.
    const clientData = JSON.parse(
      Buffer.from(response.clientDataJSON, 'base64url').toString()
    );
    clientData.origin = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;
    Object.assign(response, {
      clientDataJSON: Buffer.from(JSON.stringify(clientData)).toString(
        'base64url'
      ),
    });

    await postVerify(signed).expect(200);
  });

  it('refuses a credential id that is already registered', async () => {
    const first = await signCeremony('registration');
    await postVerify(first).expect(200);
    const second = await signCeremony('registration');
    const { clientDataJSON } = second.credential.response;
    Object.assign(first.credential.response, { clientDataJSON });

    await expectRefusal(
      { ...second, credential: first.credential },
      /already registered/
    );
  });

  it('refuses an attestation object that is not CBOR', async () => {
    const signed = await signCeremony('registration');
    Object.assign(signed.credential.response, { attestationObject: '____' });

    await expectRefusal(signed, /^credential:/);
  });
});

describe('sign-in', () => {
  it.each(['ES256', 'RS256'] as const)(
    'finds the account of an %s passkey',
    async algorithm => {
      const device = await registerDevice(
        server,
        createAuthenticator({ algorithmIdentifiers: [algorithm] })
      );

      expect((await device.addDevice()).userId).toBe(device.userId);
    }
  );

  it('refuses a bad signature', async () => {
    const signed = await signCeremony('authentication');
    const other = await signCeremony('authentication');
    const { signature } = other.credential.response as { signature: string };
    Object.assign(signed.credential.response, { signature });

    await expectRefusal(signed, /invalid signature/);
  });

  it('refuses a passkey whose registration was never verified', async () => {
    const authenticator = createAuthenticator();
    await signChallenge(server.request, authenticator, 'registration');
    const signed = await signChallenge(
      server.request,
      authenticator,
      'authentication'
    );

    await expectRefusal(signed, /not registered/);
  });
});

describe('association files', () => {
  it('lists the iOS app', async () => {
    await server.request
      .get('/.well-known/apple-app-site-association')
      .expect('Content-Type', /^application\/json/)
      .expect(200, { webcredentials: { apps: ['ABCDE12345.app.curbclock'] } });
  });

  it('lists the Android app and its certificate', async () => {
    const { body } = await server.request.get('/.well-known/assetlinks.json');

    expect(body).toEqual([
      {
        relation: expect.arrayContaining([
          'delegate_permission/common.get_login_creds',
        ]),
        target: {
          namespace: 'android_app',
          package_name: 'app.curbclock',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
});
