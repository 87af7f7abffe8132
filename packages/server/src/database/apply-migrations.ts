import { runner } from 'node-pg-migrate';
import { join } from 'node:path';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: join(import.meta.dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: () => undefined, warn: console.warn, error: console.error },
  });
  return migrations.map(migration => migration.name);
}
