// Every method that takes a transaction requires the account's row lock.
import { Injectable } from '@nestjs/common';
import type { Account, LocationCounts } from '../account/account.repository.js';
import {
  Database,
  type Queryable,
  type Transaction,
} from '../database/database.js';
import type { LocationDto } from './location.dto.js';

const TOMBSTONE_RETENTION = '30 days';

export interface StoredLocation {
  record: LocationDto;
  /** The uploaded updatedAt of the location's recent clamped writes. */
  unclampedTimes: string[];
}

export interface Change {
  record: LocationDto;
  revision: number;
}

interface ChangeFilter {
  accountId: string;
  afterRevision: number;
  excludedIds: string[];
  limit: number;
}

@Injectable()
export class LocationsRepository {
  constructor(private readonly database: Database) {}

  async findLocations(
    client: Queryable,
    accountId: string,
    ids: string[]
  ): Promise<StoredLocation[]> {
    const { rows } = await client.query<StoredLocation>({
      name: 'find-locations',
      text: `SELECT record, unclamped_times AS "unclampedTimes"
             FROM locations WHERE account_id = $1 AND id = ANY($2)`,
      values: [accountId, ids],
    });
    return rows;
  }

  async listChanges(
    transaction: Transaction,
    { accountId, afterRevision, excludedIds, limit }: ChangeFilter
  ): Promise<Change[]> {
    const { rows } = await transaction.query<Change>({
      name: 'list-changes',
      text: `SELECT record, revision FROM locations
             WHERE account_id = $1 AND revision > $2 AND id <> ALL($3)
             ORDER BY revision LIMIT $4`,
      values: [accountId, afterRevision, excludedIds, limit],
    });
    return rows;
  }

  /**
   * Gives each write the account's next revision, under the account's row lock.
   * Writes nothing and returns false when `account` is no longer current.
   */
  async saveLocations(
    client: Queryable,
    account: Account,
    writes: StoredLocation[],
    counts: LocationCounts
  ): Promise<boolean> {
    const rows = writes.map(({ record, unclampedTimes }, index) => ({
      id: record.id,
      revision: account.revision + index + 1,
      record,
      photo_key: record.photoRemoteKey,
      unclamped_times: unclampedTimes,
      is_tombstone: record.deletedAt !== null,
    }));
    const { rowCount } = await client.query({
      name: 'save-locations',
      text: `WITH updated_account AS (
               UPDATE accounts
               SET revision = $3, live_location_count = $4, stored_location_count = $5
               WHERE id = $1 AND revision = $6 AND stored_location_count = $7
               RETURNING id AS account_id
             )
             INSERT INTO locations (account_id, id, revision, record, photo_key,
                                    unclamped_times, tombstoned_at)
             SELECT account_id, id, revision, record, photo_key,
                    unclamped_times, CASE WHEN is_tombstone THEN now() END
             FROM updated_account, json_to_recordset($2) AS uploads (
               id uuid, revision bigint, record json, photo_key uuid,
               unclamped_times text[], is_tombstone boolean
             )
             ON CONFLICT (account_id, id) DO UPDATE SET
               revision = excluded.revision,
               record = excluded.record,
               photo_key = excluded.photo_key,
               unclamped_times = excluded.unclamped_times,
               tombstoned_at = excluded.tombstoned_at`,
      values: [
        account.id,
        JSON.stringify(rows),
        account.revision + writes.length,
        counts.liveCount,
        counts.storedCount,
        account.revision,
        account.storedCount,
      ],
    });
    return rowCount === writes.length;
  }

  async listAccountIdsToPurge(): Promise<string[]> {
    const { rows } = await this.database.query<{ accountId: string }>(
      `SELECT DISTINCT account_id AS "accountId" FROM locations
       WHERE tombstoned_at < now() - $1::interval`,
      [TOMBSTONE_RETENTION]
    );
    return rows.map(row => row.accountId);
  }

  async purgeTombstones(
    transaction: Transaction,
    accountId: string
  ): Promise<void> {
    await transaction.query(
      `WITH purged AS (
         DELETE FROM locations
         WHERE account_id = $1 AND tombstoned_at < now() - $2::interval
         RETURNING revision
       )
       UPDATE accounts SET
         purged_revision = GREATEST(purged_revision, (SELECT max(revision) FROM purged)),
         stored_location_count = stored_location_count - (SELECT count(*) FROM purged)
       WHERE id = $1`,
      [accountId, TOMBSTONE_RETENTION]
    );
  }
}
