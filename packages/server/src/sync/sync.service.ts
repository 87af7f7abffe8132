// The sync protocol is described in docs/server.md.
import { Injectable } from '@nestjs/common';
import type { Account } from '../account/account.repository.js';
import { AccountService } from '../account/account.service.js';
import type { Transaction } from '../database/database.js';
import {
  type Cursor,
  decodeCursor,
  encodeCursor,
  getFinalCursor,
  isFromLostHistory,
  isUpToDate,
  resolveCursor,
} from './cursor.js';
import { type Change, LocationsRepository } from './locations.repository.js';
import { type MergeResult, mergeUploads } from './merge-uploads.js';
import {
  PAGE_SIZE,
  type SyncEnvelopeDto,
  type SyncResponseDto,
} from './sync.dto.js';
import {
  type Upload,
  type ValidatedBatch,
  validateUploads,
} from './validate-uploads.js';

type Page = Pick<SyncResponseDto, 'locations' | 'cursor' | 'hasMore'>;

const EMPTY_BATCH: ValidatedBatch = { uploads: [], rejections: [] };

@Injectable()
export class SyncService {
  constructor(
    private readonly accounts: AccountService,
    private readonly locations: LocationsRepository
  ) {}

  async syncLocations(
    accountId: string,
    request: SyncEnvelopeDto
  ): Promise<SyncResponseDto> {
    const cursor =
      request.cursor === null ? null : decodeCursor(request.cursor);

    // Most requests have nothing to send or receive, and need no transaction.
    if (
      cursor &&
      request.locations.length === 0 &&
      isUpToDate(cursor, await this.accounts.getAccount(accountId))
    ) {
      return {
        locations: [],
        cursor: encodeCursor(cursor),
        hasMore: false,
        isSnapshot: false,
        rejections: [],
      };
    }

    const batch = validateUploads(request.locations);
    return this.accounts.runWithLock(accountId, (transaction, account) =>
      this.exchangeRecords(transaction, account, cursor, batch)
    );
  }

  private async exchangeRecords(
    transaction: Transaction,
    account: Account,
    requestCursor: Cursor | null,
    batch: ValidatedBatch
  ): Promise<SyncResponseDto> {
    const cursor = resolveCursor(requestCursor, account);
    // A device that missed purged tombstones could restore deleted locations.
    const { uploads, rejections } = cursor.isSnapshot ? EMPTY_BATCH : batch;
    const merge = await this.applyUploads(transaction, account, uploads);

    const response: SyncResponseDto = {
      ...(await this.readPage(transaction, account, cursor, merge)),
      isSnapshot: cursor.isSnapshot,
      rejections: [...rejections, ...merge.rejections].sort(
        (first, second) => first.index - second.index
      ),
    };
    if (requestCursor && isFromLostHistory(requestCursor, account)) {
      response.shouldReupload = true;
    }
    return response;
  }

  private async applyUploads(
    transaction: Transaction,
    account: Account,
    uploads: Upload[]
  ): Promise<MergeResult> {
    const ids = uploads.map(upload => upload.record.id);
    const stored =
      ids.length > 0
        ? await this.locations.findLocations(transaction, account.id, ids)
        : [];
    const merge = mergeUploads(uploads, stored, account, new Date());
    if (merge.writes.length > 0) {
      await this.locations.saveLocations(
        transaction,
        account,
        merge.writes,
        merge.counts
      );
    }
    return merge;
  }

  /** `account` is the state from before this request's writes. */
  private async readPage(
    transaction: Transaction,
    account: Account,
    cursor: Cursor,
    { writes, corrections }: MergeResult
  ): Promise<Page> {
    const capacity = PAGE_SIZE - corrections.length;
    let changes: Change[] = [];
    if (cursor.revision < account.revision) {
      changes = await this.locations.listChanges(transaction, {
        accountId: account.id,
        afterRevision: cursor.revision,
        excludedIds: [
          ...writes.map(write => write.record.id),
          ...corrections.map(record => record.id),
        ],
        limit: capacity + 1,
      });
    }

    const hasMore = changes.length > capacity;
    const pageChanges = changes.slice(0, capacity);
    const nextCursor = hasMore
      ? { ...cursor, revision: pageChanges.at(-1)?.revision ?? cursor.revision }
      : getFinalCursor(cursor, account.revision + writes.length);
    return {
      locations: [...corrections, ...pageChanges.map(change => change.record)],
      cursor: encodeCursor(nextCursor),
      hasMore,
    };
  }
}
