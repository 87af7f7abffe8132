import { Injectable } from '@nestjs/common';
import {
  type Account,
  ACCOUNT_COLUMNS,
} from '../account/account.repository.js';
import { Database } from '../database/database.js';

const IDLE_TIMEOUT = '90 days';
// Recording each use would add a write to every request.
const RENEWAL_INTERVAL = '1 hour';

interface SessionAccount extends Account {
  needsRenewal: boolean;
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  /** Returns false when the account no longer exists. */
  async insertSession(tokenHash: Buffer, accountId: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      `INSERT INTO sessions (token_hash, account_id)
       SELECT $1, id FROM accounts WHERE id = $2 FOR KEY SHARE`,
      [tokenHash, accountId]
    );
    return rowCount === 1;
  }

  async findSessionAccount(
    tokenHash: Buffer
  ): Promise<SessionAccount | undefined> {
    const { rows } = await this.database.query<SessionAccount>({
      name: 'find-session-account',
      text: `SELECT ${ACCOUNT_COLUMNS},
                    last_used_at < now() - $3::interval AS "needsRenewal"
             FROM sessions JOIN accounts ON accounts.id = account_id
             WHERE token_hash = $1 AND last_used_at > now() - $2::interval`,
      values: [tokenHash, IDLE_TIMEOUT, RENEWAL_INTERVAL],
    });
    return rows[0];
  }

  async renewSession(tokenHash: Buffer): Promise<void> {
    await this.database.query(
      'UPDATE sessions SET last_used_at = now() WHERE token_hash = $1',
      [tokenHash]
    );
  }

  async deleteSession(tokenHash: Buffer): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE token_hash = $1', [
      tokenHash,
    ]);
  }

  async deleteExpiredSessions(): Promise<void> {
    await this.database.query(
      `DELETE FROM sessions WHERE token_hash IN (
         SELECT token_hash FROM sessions
         WHERE last_used_at <= now() - $1::interval
         FOR UPDATE SKIP LOCKED
       )`,
      [IDLE_TIMEOUT]
    );
  }
}
