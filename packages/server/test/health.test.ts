import { expect, inject, it } from 'vitest';
import { startServer } from './support/server.js';

const missingDatabaseUrl = new URL(inject('databaseUrl'));
missingDatabaseUrl.pathname += '_missing';
const server = await startServer();
const disconnectedServer = await startServer({
  DATABASE_URL: missingDatabaseUrl.href,
});

it('answers 200 while the database responds', async () => {
  const { body } = await server.request.get('/health').expect(200);

  expect(body.details.database.status).toBe('up');
});

it('answers 503 while the database is unavailable', async () => {
  const { body } = await disconnectedServer.request.get('/health').expect(503);

  expect(body.details.database.status).toBe('down');
});
