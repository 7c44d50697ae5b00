import type { SyncRecord } from './sync-record.ts';

export const PUSH_MAX_RECORD_COUNT = 100;

/** The last sequence number received, by scope id. A missing scope starts from 0. */
export type SyncCursor = Record<string, number>;

export type RecordRejectionReason = 'invalid' | 'too_large';

export type PushResult =
  /** The server holds the record exactly as it was pushed. */
  | { status: 'accepted' }
  /**
   * The server holds record instead: a later version, a conflict's winner, or a copy with a clamped updatedAt.
   * Its revisions come with it, so that a losing text never exists only on the server.
   */
  | { status: 'replaced'; record: SyncRecord; revisions: SyncRecord[] }
  | { status: 'rejected'; reason: RecordRejectionReason }
  /** The book does not take this writing. The phone moves it to its author's own journal. */
  | { status: 'refused_by_book' };

/** The push's results cover every record in the range, so a cursor at fromSequence can skip to toSequence. */
export interface CursorAdvance {
  scopeId: string;
  fromSequence: number;
  toSequence: number;
}

export interface PushResponse {
  syncEpoch: string;
  /** One result per pushed record, in the same order. */
  results: PushResult[];
  cursorAdvances: CursorAdvance[];
}

/** Another member's entry that has left a book. */
export interface RemovedBookRecord {
  bookId: string;
  id: string;
}

export interface PullResponse {
  /** Changes when the server is restored from a backup. */
  syncEpoch: string;
  records: SyncRecord[];
  removedRecords: RemovedBookRecord[];
  /** Has a key for every scope that the user can read now, and for no other. */
  cursor: SyncCursor;
  hasMore: boolean;
}

export interface SyncApi {
  /** Each element is a SyncRecord. The server validates them one by one, so that an invalid one blocks no other. */
  'POST /v1/sync/push': { body: { records: unknown[] }; response: PushResponse };
  'POST /v1/sync/pull': { body: { cursor: SyncCursor }; response: PullResponse };
}

export const SYNC_ERROR_STATUS = {} as const;
