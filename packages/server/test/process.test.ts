// Runs the compiled server as a child process: a crash, a signal and the log
// stream can be observed only from outside.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import supertest from 'supertest';
import {
  afterAll,
  beforeAll,
  expect,
  inject,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { Database } from '../src/database/database.js';
import { createLocation } from './support/locations.js';
import { waitForBlockedQuery } from './support/locks.js';
import { createSession } from './support/passkey.js';

const APPLICATION_NAME = 'server-under-test';
const database = new Database(inject('databaseUrl'));

beforeAll(async () => {
  await promisify(execFile)('npm', ['run', 'build']);
}, 180_000);
afterAll(() => database.close());

function spawnServer(environment = {}) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: {
      NODE_ENV: 'test',
      PORT: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: inject('databaseUrl'),
      PGAPPNAME: APPLICATION_NAME,
      ...environment,
    },
  });
  const server = {
    child,
    output: '',
    closed: once(child, 'close'),
    waitForOutput(pattern: string | RegExp) {
      return vi.waitUntil(() => this.output.match(pattern), {
        timeout: 50_000,
      });
    },
  };
  child.stdout.on('data', chunk => (server.output += chunk));
  child.stderr.on('data', chunk => (server.output += chunk));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await server.closed;
  });
  return server;
}

async function startSignedInServer() {
  const server = spawnServer();
  const [, port] = await server.waitForOutput(/Listening at \S+:(\d+)/);
  const url = `http://127.0.0.1:${port}`;
  const session = await createSession(supertest(url));
  const request = supertest.agent(url).auth(session.token, { type: 'bearer' });
  const postSync = () =>
    request.post('/sync').send({ cursor: null, locations: [createLocation()] });
  return { server, request, postSync, ...session };
}

/** Runs `interrupt` while a sync is inside its transaction; returns its status. */
async function interruptSync(
  { postSync, userId }: Awaited<ReturnType<typeof startSignedInServer>>,
  interrupt: () => Promise<unknown>
) {
  const { pendingStatus } = await database.runTransaction(async transaction => {
    await transaction.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [
      userId,
    ]);
    const pendingStatus = postSync().then(({ status }) => status);
    await waitForBlockedQuery(database);
    await interrupt();
    return { pendingStatus };
  });
  return pendingStatus;
}

async function dropConnections() {
  const { rowCount } = await database.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [APPLICATION_NAME]
  );
  expect(rowCount).toBeGreaterThan(0);
}

it('survives the loss of idle database connections', async () => {
  const { server, postSync } = await startSignedInServer();

  await dropConnections();
  await server.waitForOutput('Idle connection removed');

  await postSync().expect(200);
});

it('survives the loss of a connection inside a transaction', async () => {
  const context = await startSignedInServer();

  expect(await interruptSync(context, dropConnections)).toBe(500);

  await context.postSync().expect(200);
});

it('finishes a request in progress on SIGTERM, then exits', async () => {
  const context = await startSignedInServer();

  const status = await interruptSync(context, async () => {
    context.server.child.kill('SIGTERM');
    await vi.waitFor(
      () =>
        expect(context.request.get('/health')).rejects.toThrow('ECONNREFUSED'),
      { timeout: 20_000 }
    );
  });

  expect(status).toBe(200);
  await context.server.closed;
});

it('logs paths but no token, coordinates or client address', async () => {
  const { server, request, postSync, token } = await startSignedInServer();
  server.output = '';

  await postSync().expect(200);
  await request.post('/sync').type('json').send('{"lat":37.7593,}').expect(400);
  await request.get('/unknown?lat=37.7593').expect(404);
  await request.get('/geocode/reverse?lat=37.7593&lon=-122.4213').expect(200);
  await server.waitForOutput('"path":"/geocode/reverse"');

  expect(server.output).not.toContain(token);
  expect(server.output).not.toMatch(/37\.7593|122\.4213|127\.0\.0\.1/);
});

it('logs a database error without the failing row', async () => {
  const { server, postSync, userId } = await startSignedInServer();
  await database.query(
    'ALTER TABLE locations ADD CONSTRAINT always_fails CHECK (false) NOT VALID'
  );
  onTestFinished(async () => {
    await database.query('ALTER TABLE locations DROP CONSTRAINT always_fails');
  });

  await postSync().expect(500);
  await server.waitForOutput('always_fails');

  expect(server.output).not.toContain(userId);
});

it('refuses to start in production without relying-party settings', async () => {
  const server = spawnServer({ NODE_ENV: 'production', WEBAUTHN_RP_ID: '' });

  expect(await server.closed).toEqual([1, null]);
  expect(server.output).toMatch(/^Invalid configuration\. WEBAUTHN_RP_ID.*\n$/);
});

it('names an unreachable database in one line, without its password', async () => {
  const url = new URL(inject('databaseUrl'));
  url.pathname += '_missing';
  url.password = 'secret-password';

  const server = spawnServer({ DATABASE_URL: url.href });

  expect(await server.closed).toEqual([1, null]);
  expect(server.output).toMatch(
    /^Cannot connect to PostgreSQL at .*_missing .*DATABASE_URL.*\n$/
  );
  expect(server.output).not.toContain('secret-password');
});
