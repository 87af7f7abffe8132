// The sync protocol is described in docs/server.md.
import { Injectable } from '@nestjs/common';
import assert from 'node:assert';
import type { Account } from '../account/account.repository.js';
import { AccountService } from '../account/account.service.js';
import {
  Database,
  type Queryable,
  type Transaction,
} from '../database/database.js';
import {
  type Cursor,
  decodeCursor,
  isFromLostHistory,
  isUpToDate,
  resolveCursor,
} from './cursor.js';
import { LocationsRepository } from './locations.repository.js';
import { type MergeResult, mergeUploads } from './merge-uploads.js';
import { createPage } from './page.js';
import {
  PAGE_SIZE,
  type SyncEnvelopeDto,
  type SyncResponseDto,
} from './sync.dto.js';
import { type ValidatedBatch, validateUploads } from './validate-uploads.js';

const EMPTY_BATCH: ValidatedBatch = { uploads: [], rejections: [] };

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly accounts: AccountService,
    private readonly locations: LocationsRepository
  ) {}

  async syncLocations(
    account: Account,
    request: SyncEnvelopeDto
  ): Promise<SyncResponseDto> {
    const cursor =
      request.cursor === null ? null : decodeCursor(request.cursor);
    const batch = validateUploads(request.locations);

    // Usually the device has nothing to receive. That needs no transaction,
    // unless another write to the account gets in first.
    if (cursor && isUpToDate(cursor, account)) {
      const merge = await this.applyBatch(this.database, account, batch);
      if (merge) {
        return createPage(account, cursor, merge, []);
      }
    }
    return this.accounts.runWithLock(account.id, (transaction, lockedAccount) =>
      this.syncWithLock(transaction, lockedAccount, cursor, batch)
    );
  }

  private async syncWithLock(
    transaction: Transaction,
    account: Account,
    requestCursor: Cursor | null,
    batch: ValidatedBatch
  ): Promise<SyncResponseDto> {
    const cursor = resolveCursor(requestCursor, account);
    // A device that missed purged tombstones could restore deleted locations.
    const acceptedBatch = cursor.isSnapshot ? EMPTY_BATCH : batch;
    const merge = await this.applyBatch(transaction, account, acceptedBatch);
    assert(merge, 'The account changed while its row was locked');

    const changes = await this.locations.listChanges(transaction, {
      accountId: account.id,
      afterRevision: cursor.revision,
      excludedIds: [
        ...merge.writes.map(write => write.record.id),
        ...merge.corrections.map(record => record.id),
      ],
      limit: PAGE_SIZE + 1,
    });
    const page = createPage(account, cursor, merge, changes);
    if (requestCursor && isFromLostHistory(requestCursor, account)) {
      page.shouldReupload = true;
    }
    return page;
  }

  /** Returns undefined, having written nothing, when `account` is outdated. */
  private async applyBatch(
    client: Queryable,
    account: Account,
    batch: ValidatedBatch
  ): Promise<MergeResult | undefined> {
    const ids = batch.uploads.map(upload => upload.record.id);
    const stored =
      ids.length > 0
        ? await this.locations.findLocations(client, account.id, ids)
        : [];
    const merge = mergeUploads(batch, stored, account, new Date());
    if (merge.writes.length === 0) {
      return merge;
    }
    const isSaved = await this.locations.saveLocations(
      client,
      account,
      merge.writes,
      merge.counts
    );
    return isSaved ? merge : undefined;
  }
}
