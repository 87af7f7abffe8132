// Every method that takes a transaction requires the account's row lock.
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../database/database.js';

// A device can sync a location weeks after it uploaded the photo.
const UNREFERENCED_RETENTION = '30 days';

const IS_REFERENCED = `EXISTS (
  SELECT FROM locations
  WHERE locations.account_id = photos.account_id
    AND photo_key = photos.key AND tombstoned_at IS NULL
)`;

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async findContent(
    accountId: string,
    key: string
  ): Promise<Buffer | undefined> {
    const { rows } = await this.database.query<{ content: Buffer }>(
      'SELECT content FROM photos WHERE account_id = $1 AND key = $2',
      [accountId, key]
    );
    return rows[0]?.content;
  }

  async countOtherPhotos(
    transaction: Transaction,
    accountId: string,
    key: string
  ): Promise<number> {
    const { rows } = await transaction.query<{ count: number }>(
      'SELECT count(*) FROM photos WHERE account_id = $1 AND key <> $2',
      [accountId, key]
    );
    return rows[0]?.count ?? 0;
  }

  async upsertPhoto(
    transaction: Transaction,
    accountId: string,
    key: string,
    content: Buffer
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO photos (account_id, key, content) VALUES ($1, $2, $3)
       ON CONFLICT (account_id, key)
       DO UPDATE SET content = excluded.content, unreferenced_since = now()`,
      [accountId, key, content]
    );
  }

  /** Lists accounts with an outdated or expired `unreferenced_since`. */
  async listAccountIdsToPurge(): Promise<string[]> {
    const { rows } = await this.database.query<{ accountId: string }>(
      `SELECT account_id AS "accountId" FROM photos
       WHERE unreferenced_since IS NOT NULL AND ${IS_REFERENCED}
       UNION
       SELECT account_id FROM photos
       WHERE (unreferenced_since IS NULL OR unreferenced_since < now() - $1::interval)
         AND NOT ${IS_REFERENCED}`,
      [UNREFERENCED_RETENTION]
    );
    return rows.map(row => row.accountId);
  }

  /** Brings `unreferenced_since` up to date, then deletes expired photos. */
  async purgeOrphans(
    transaction: Transaction,
    accountId: string
  ): Promise<void> {
    await transaction.query(
      `UPDATE photos SET unreferenced_since = NULL
       WHERE account_id = $1 AND unreferenced_since IS NOT NULL AND ${IS_REFERENCED}`,
      [accountId]
    );
    await transaction.query(
      `UPDATE photos SET unreferenced_since = now()
       WHERE account_id = $1 AND unreferenced_since IS NULL AND NOT ${IS_REFERENCED}`,
      [accountId]
    );
    await transaction.query(
      `DELETE FROM photos
       WHERE account_id = $1 AND unreferenced_since < now() - $2::interval`,
      [accountId, UNREFERENCED_RETENTION]
    );
  }
}
