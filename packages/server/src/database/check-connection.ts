import pg from 'pg';
import { CONNECTION_TIMEOUT_MS } from './database.js';

/** Throws an error that names the address, without its password, and the fix. */
export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { username, host, pathname } = new URL(databaseUrl);
    // A refusal on both IPv4 and IPv6 has a code but an empty message.
    const { message, code = 'connection failed' } =
      error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at postgres://${username}@${host}${pathname} (${message || code}). ` +
        'Start PostgreSQL and create that role and database (see docs/server.md), ' +
        'or set DATABASE_URL in packages/server/.env.',
      { cause: error }
    );
  } finally {
    await client.end();
  }
}
