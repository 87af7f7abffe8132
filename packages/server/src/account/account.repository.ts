import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';

export interface LocationCounts {
  liveCount: number;
  /** Live locations and tombstones. */
  storedCount: number;
}

export interface Account extends LocationCounts {
  id: string;
  syncEpoch: string;
  revision: number;
  purgedRevision: number;
}

export const ACCOUNT_COLUMNS = `
  id, sync_epoch AS "syncEpoch", revision, purged_revision AS "purgedRevision",
  live_location_count AS "liveCount", stored_location_count AS "storedCount"`;

@Injectable()
export class AccountRepository {
  constructor(private readonly database: Database) {}

  async lockAccount(
    transaction: Transaction,
    accountId: string
  ): Promise<Account | undefined> {
    const { rows } = await transaction.query<Account>({
      name: 'lock-account',
      text: `SELECT ${ACCOUNT_COLUMNS} FROM accounts
             WHERE id = $1 FOR NO KEY UPDATE`,
      values: [accountId],
    });
    return rows[0];
  }

  /** Foreign keys cascade, so this one statement removes all of its rows. */
  async deleteAccount(accountId: string): Promise<void> {
    await this.database.query('DELETE FROM accounts WHERE id = $1', [
      accountId,
    ]);
  }
}
