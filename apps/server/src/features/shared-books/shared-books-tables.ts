import type { BookReportReason } from '@wellness/domain';

/** A row exists until an operator resolves the report. */
interface BookReportTable {
  id: string;
  /** The reporter. */
  userId: string;
  reportedUserId: string;
  bookId: string | null;
  entryId: string | null;
  reason: BookReportReason;
  /** A copy of the entry under the reporter's data key, which its author cannot edit or delete. */
  encryptedContent: Buffer;
  createdAt: Date;
}

export interface SharedBooksTables {
  /** encryptedContent is BookDetails, under the book's data key. */
  bookDetails: { bookId: string; encryptedContent: Buffer };
  bookJoinRequests: { bookId: string; userId: string; inviteId: string };
  bookReports: BookReportTable;
  userBlocks: { userId: string; blockedUserId: string };
  /** A view of the users who have blocked the current one. It is empty outside runUserTransaction. */
  currentUserBlockers: { userId: string };
}
