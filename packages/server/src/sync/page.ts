import type { Account } from '../account/account.repository.js';
import { type Cursor, encodeCursor, getFinalCursor } from './cursor.js';
import type { Change } from './locations.repository.js';
import type { MergeResult } from './merge-uploads.js';
import { PAGE_SIZE, type SyncResponseDto } from './sync.dto.js';

/**
 * Fills a page with the merge's corrections, then as many `changes` as fit.
 * `account` is the state from before the merge's writes.
 */
export function createPage(
  account: Account,
  cursor: Cursor,
  { writes, corrections, rejections }: MergeResult,
  changes: Change[]
): SyncResponseDto {
  const pageChanges = changes.slice(0, PAGE_SIZE - corrections.length);
  const hasMore = pageChanges.length < changes.length;
  const nextCursor = hasMore
    ? { ...cursor, revision: pageChanges.at(-1)?.revision ?? cursor.revision }
    : getFinalCursor(cursor, account.revision + writes.length);
  return {
    locations: [...corrections, ...pageChanges.map(change => change.record)],
    cursor: encodeCursor(nextCursor),
    hasMore,
    isSnapshot: cursor.isSnapshot,
    rejections: rejections.toSorted(
      (first, second) => first.index - second.index
    ),
  };
}
