import { describe, expect, it } from 'vitest';
import { startServer, type TestServer } from './support/server.js';

const LIMITS = {
  RATE_LIMIT_GEOCODE: '1',
  RATE_LIMIT_AUTH: '1',
  RATE_LIMIT_DEFAULT: '2',
};
const directServer = await startServer(LIMITS);
const proxiedServer = await startServer({
  ...LIMITS,
  TRUSTED_PROXIES: '127.0.0.1',
});

function getAddress(server: TestServer, forwardedFor: string) {
  return server.request
    .get('/geocode/reverse?lat=41.88&lon=-87.63')
    .set('X-Forwarded-For', forwardedFor);
}

describe('rate limits', () => {
  it('apply to each client behind a trusted proxy', async () => {
    await getAddress(proxiedServer, '192.0.2.1').expect(200);

    await getAddress(proxiedServer, '192.0.2.1')
      .expect(429)
      .expect('Retry-After', /^\d+$/);
    await getAddress(proxiedServer, '192.0.2.2').expect(200);
  });

  it('ignore an address that the client prepends', async () => {
    await getAddress(proxiedServer, '192.0.2.3').expect(200);

    await getAddress(proxiedServer, '192.0.2.4, 192.0.2.3').expect(429);
  });

  it('ignore X-Forwarded-For without a trusted proxy', async () => {
    await getAddress(directServer, '192.0.2.1').expect(200);

    await getAddress(directServer, '192.0.2.2').expect(429);
  });

  it('use RATE_LIMIT_AUTH for passkey routes', async () => {
    const postOptions = () =>
      directServer.request
        .post('/auth/passkey/options')
        .send({ ceremony: 'registration' });
    await postOptions().expect(200);

    await postOptions().expect(429);
  });

  it('count requests that fail authentication', async () => {
    await directServer.request.post('/sync').expect(401);
    await directServer.request.post('/sync').expect(401);

    await directServer.request.post('/sync').expect(429);
  });
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', undefined],
])(
  'answers a preflight from %s with the allowed origin %s',
  async (origin, expected) => {
    const { headers } = await directServer.request
      .options('/sync')
      .set({ Origin: origin, 'Access-Control-Request-Method': 'POST' });

    expect(headers['access-control-allow-origin']).toBe(expected);
  }
);

it('sets security headers', async () => {
  await directServer.request
    .get('/health')
    .expect(200)
    .expect('X-Content-Type-Options', 'nosniff')
    .expect('Strict-Transport-Security', /max-age/);
});
