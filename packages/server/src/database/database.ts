import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';

export const CONNECTION_TIMEOUT_MS = 5_000;
// Releases the row locks of an instance that stopped inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Transaction = Pick<pg.PoolClient, 'query'>;

/** The pool or a transaction. */
export type Queryable = Pick<Database, 'query'>;

export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly pool: pg.Pool;

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
    });
    // An 'error' event without a listener ends the process. The pool emits one
    // for an idle connection, and a checked-out client emits its own.
    this.pool.on('error', error => {
      this.logger.warn(`Idle connection removed: ${error.message}`);
    });
    this.pool.on('connect', client => {
      client.on('error', error => {
        this.logger.debug(`Connection lost: ${error.message}`);
      });
      // Revisions and counts stay far below Number.MAX_SAFE_INTEGER.
      client.setTypeParser(pg.types.builtins.INT8, Number);
    });
  }

  query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig,
    values?: unknown[]
  ): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(statement, values);
  }

  async runTransaction<T>(
    callback: (transaction: Transaction) => Promise<T>
  ): Promise<T> {
    const client = await this.pool.connect();
    let isConnectionBroken = false;
    try {
      await client.query('BEGIN');
      const result = await callback(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  // Nest calls this hook after the HTTP server has finished its requests.
  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
