import { vi } from 'vitest';
import type { Database } from '../../src/database/database.js';

/** Resolves when a query in this database is blocked on a lock. */
export async function waitForBlockedQuery(database: Database) {
  await vi.waitUntil(
    async () => {
      const { rowCount } = await database.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`
      );
      return rowCount;
    },
    { timeout: 20_000 }
  );
}
