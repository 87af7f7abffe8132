// The sync cursor: its encoding, and the rules for where a request resumes.
import { BadRequestException } from '@nestjs/common';
import type { Account } from '../account/account.repository.js';

export interface Cursor {
  syncEpoch: string;
  /** The device has received every stored record up to this revision. */
  revision: number;
  /**
   * The account's revision when a first sync or a snapshot began, otherwise 0.
   * Such a listing needs no tombstone from before its start.
   */
  startRevision: number;
  isSnapshot: boolean;
}

const CURSOR_PATTERN =
  /^([0-9a-f-]{36})\.(\d{1,15})\.(\d{1,15})\.(snapshot|changes)$/;

export function encodeCursor(cursor: Cursor): string {
  const mode = cursor.isSnapshot ? 'snapshot' : 'changes';
  return `${cursor.syncEpoch}.${cursor.revision}.${cursor.startRevision}.${mode}`;
}

export function decodeCursor(text: string): Cursor {
  const [, syncEpoch, revision, startRevision, mode] =
    CURSOR_PATTERN.exec(text) ?? [];
  if (!syncEpoch) {
    throw new BadRequestException(
      'cursor: expected null or the cursor of an earlier response'
    );
  }
  return {
    syncEpoch,
    revision: Number(revision),
    startRevision: Number(startRevision),
    isSnapshot: mode === 'snapshot',
  };
}

function getObservedRevision(cursor: Cursor): number {
  return Math.max(cursor.revision, cursor.startRevision);
}

/** True when `cursor` refers to revisions that the database does not have. */
export function isFromLostHistory(cursor: Cursor, account: Account): boolean {
  return (
    cursor.syncEpoch !== account.syncEpoch ||
    getObservedRevision(cursor) > account.revision
  );
}

export function isUpToDate(cursor: Cursor, account: Account): boolean {
  return (
    !cursor.isSnapshot &&
    !isFromLostHistory(cursor, account) &&
    cursor.revision === account.revision
  );
}

/** Returns the cursor from which to answer a request that sent `cursor`. */
export function resolveCursor(cursor: Cursor | null, account: Account): Cursor {
  const firstSyncCursor: Cursor = {
    syncEpoch: account.syncEpoch,
    revision: 0,
    startRevision: account.revision,
    isSnapshot: false,
  };
  // After a database restore, a snapshot would make the device drop the records
  // that the backup lacks. A first sync drops nothing.
  if (cursor === null || isFromLostHistory(cursor, account)) {
    return firstSyncCursor;
  }
  // A snapshot in progress never restarts: the client could not tell the new
  // pages from the old ones. getFinalCursor covers a purge between its pages.
  if (
    !cursor.isSnapshot &&
    getObservedRevision(cursor) < account.purgedRevision
  ) {
    return { ...firstSyncCursor, isSnapshot: true };
  }
  return cursor;
}

/** Returns the cursor for the last page of a listing. */
export function getFinalCursor(
  cursor: Cursor,
  accountRevision: number
): Cursor {
  return {
    syncEpoch: cursor.syncEpoch,
    // A snapshot is complete only as of its start. If a later tombstone was
    // purged between its pages, this revision causes another snapshot.
    revision: cursor.isSnapshot ? cursor.startRevision : accountRevision,
    startRevision: 0,
    isSnapshot: false,
  };
}
