import type { Language } from '@wellness/domain';

interface InviteTable {
  id: string;
  /** The inviter. */
  userId: string;
  bookId: string | null;
  tokenHash: Buffer;
  /** The invitee's name and the URL, under the inviter's data key. The URL is kept so that it can be shared again. */
  encryptedContent: Buffer;
  language: Language;
  expiresAt: Date;
  usedAt: Date | null;
  revokedAt: Date | null;
  /** Identifies the submission that used the invite, so that its repetition succeeds. */
  submissionHash: Buffer | null;
}

export interface InvitesTables {
  invites: InviteTable;
}
