import type { InvitePreview } from '../invites/index.ts';
import type { BookDetails, BookPerson, BookReportReason, SharedBook } from './shared-book.ts';

export interface BookOverview {
  books: SharedBook[];
  /** The books that the user has asked to join. */
  requestedBooks: { id: string; title: string; ownerName: string }[];
  blockedPeople: BookPerson[];
}

export interface BookReportInput {
  id: string;
  reportedUserId: string;
  /** Null for a report about the person and no particular entry. */
  entryId: string | null;
  reason: BookReportReason;
}

export interface BookMemberIds {
  bookId: string;
  userId: string;
}

export interface SharedBooksApi {
  'GET /v1/books': { response: BookOverview };
  /** Creates the book, or changes the details of one that the caller owns. */
  'PUT /v1/books/:bookId': { params: { bookId: string }; body: BookDetails; response: BookOverview };
  /** The owner removes a member, or a member leaves. */
  'DELETE /v1/books/:bookId/members/:userId': { params: BookMemberIds; response: BookOverview };
  'GET /v1/join-links/:token': { params: { token: string }; response: InvitePreview<BookDetails> };
  /** Asks the owner for approval. For a caller who is a member already, it changes nothing. */
  'POST /v1/join-links/:token': { params: { token: string }; response: { isMember: boolean } };
  'POST /v1/books/:bookId/join-requests/:userId/approval': { params: BookMemberIds; response: BookOverview };
  /** The owner declines a request, or its sender withdraws it. */
  'DELETE /v1/books/:bookId/join-requests/:userId': { params: BookMemberIds; response: BookOverview };
  'POST /v1/books/:bookId/reports': { params: { bookId: string }; body: BookReportInput; response: void };
  'PUT /v1/blocks/:userId': { params: { userId: string }; response: BookOverview };
  'DELETE /v1/blocks/:userId': { params: { userId: string }; response: BookOverview };
}

export const SHARED_BOOKS_ERROR_STATUS = {
  /** The same for an unknown book and for another group's. */
  book_not_found: 404,
  book_full: 409,
  book_limit_reached: 409,
  book_add_on_required: 403,
} as const;
