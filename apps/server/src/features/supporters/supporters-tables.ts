/** A row exists only while the note awaits its recipient's decision. */
interface SupporterNoteTable {
  id: string;
  userId: string;
  encryptedContent: Buffer;
  createdAt: Date;
}

export interface SupportersTables {
  supporterNotes: SupporterNoteTable;
}
