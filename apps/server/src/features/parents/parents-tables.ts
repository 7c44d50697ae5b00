import type { GeneratedAlways } from 'kysely';

export interface ParentChildIds {
  childId: string;
  parentId: string;
}

interface ParentNoteTable extends ParentChildIds {
  id: string;
  sequenceNumber: GeneratedAlways<number>;
  submissionHash: Buffer;
  /** text and authorName, under the child's data key. Deleting a note sets it to null, so a retry cannot restore it. */
  encryptedContent: Buffer | null;
  createdAt: Date;
}

interface ContactOfferTable extends ParentChildIds {
  /** Encrypted with the parent's data key. */
  encryptedPhoneNumber: Buffer;
}

interface ParentPageTokenTable {
  tokenHash: Buffer;
  parentId: string;
  expiresAt: Date;
}

export interface ParentsTables {
  parentNotes: ParentNoteTable;
  /** A row means that the child has muted notes. */
  parentNoteMutes: { childId: string };
  contactOffers: ContactOfferTable;
  parentPageTokens: ParentPageTokenTable;
}
