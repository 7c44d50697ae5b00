import type { LocalDate, RecordState } from '@wellness/domain';
import type { Generated, GeneratedAlways } from 'kysely';

interface BookTable {
  id: string;
  ownerId: string;
  createdAt: Date;
}

/** A row grants access to the book. The owner has one too. */
interface BookMemberTable {
  bookId: string;
  userId: string;
  joinedAt: Date;
}

interface SyncCounterTable {
  scopeId: GeneratedAlways<string>;
  userId: string | null;
  bookId: string | null;
  lastSequence: number;
  /** The UTC date on which the user pushed quotaByteCount bytes. */
  quotaDate: LocalDate | null;
  quotaByteCount: Generated<number>;
}

interface SyncRecordTable {
  scopeId: GeneratedAlways<string>;
  id: string;
  /** Null in the tombstone of a book entry whose author was purged. */
  authorId: string | null;
  bookId: string | null;
  state: RecordState;
  revisionOf: string | null;
  sequence: number;
  attachmentIds: string[];
  encryptedContent: Buffer;
  /** The server's time of the last write. Trash expiry uses it, because a phone's clock can be wrong. */
  storedAt: Date;
}

export interface SyncTables {
  books: BookTable;
  bookMembers: BookMemberTable;
  /** Has exactly one row. */
  syncEpoch: { id: string; restoredAt: Date | null };
  syncCounters: SyncCounterTable;
  syncRecords: SyncRecordTable;
  /** A view of other members' trash, revisions and tombstones. It is empty outside runUserTransaction. */
  hiddenBookRecords: { bookId: string; id: string; sequence: number; isRevision: boolean };
}
