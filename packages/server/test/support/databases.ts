// Disposable databases, named after DATABASE_URL's with a suffix.
import pg from 'pg';
import { loadDatabaseUrl } from '../../src/config/server.config.js';
import { applyMigrations } from '../../src/database/apply-migrations.js';
import { checkConnection } from '../../src/database/check-connection.js';
import { Database } from '../../src/database/database.js';

async function runAdminStatement(statement: string) {
  const databaseUrl = await loadDatabaseUrl();
  await checkConnection(databaseUrl);
  const database = new Database(databaseUrl);
  try {
    await database.query(statement);
  } finally {
    await database.close();
  }
}

function getIdentifier(databaseUrl: string) {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

export async function dropDatabase(databaseUrl: string) {
  await runAdminStatement(
    `DROP DATABASE IF EXISTS ${getIdentifier(databaseUrl)}`
  );
}

export async function createDatabase(suffix: string) {
  if (!/^\w+$/.test(suffix)) {
    throw new Error(`suffix: expected letters, digits or _, got "${suffix}"`);
  }
  const url = new URL(await loadDatabaseUrl());
  url.pathname += `_${suffix}`;
  await dropDatabase(url.href);
  await runAdminStatement(
    `CREATE DATABASE ${getIdentifier(url.href)} TEMPLATE template0 ENCODING 'UTF8'`
  );
  await applyMigrations(url.href);
  return url.href;
}
