/** Includes the owner. */
export const BOOK_MAX_MEMBER_COUNT = 8;
export const BOOK_MAX_COUNT_PER_USER = 20;
export const BOOK_TITLE_MAX_GRAPHEME_COUNT = 30;

export const BOOK_TYPES = ['family', 'friends'] as const;

export const BOOK_COVERS = ['stones', 'chatter', 'breeze', 'moon', 'books'] as const;
export type BookCoverName = (typeof BOOK_COVERS)[number];

export const BOOK_REPORT_REASONS = ['bullying', 'sexual', 'danger', 'other'] as const;
export type BookReportReason = (typeof BOOK_REPORT_REASONS)[number];

export interface BookDetails {
  title: string;
  type: (typeof BOOK_TYPES)[number];
  cover: BookCoverName;
}

/** All that one member learns about another's account. */
export interface BookPerson {
  id: string;
  name: string;
}

export interface JoinRequest extends BookPerson {
  /** Who the link was meant for. It differs from name when the link was forwarded. */
  inviteName: string;
}

export interface SharedBook extends BookDetails {
  id: string;
  ownerId: string;
  /** False while the owner lacks the add-on. */
  isWritable: boolean;
  /** In the order in which they joined. */
  members: BookPerson[];
  /** People who are no longer members, and whose entries are still in the book. */
  formerAuthors: BookPerson[];
  /** Empty for everyone but the owner. */
  joinRequests: JoinRequest[];
}

export function findBookPerson(book: SharedBook, userId: string): BookPerson | undefined {
  return [...book.members, ...book.formerAuthors].find(({ id }) => id === userId);
}
