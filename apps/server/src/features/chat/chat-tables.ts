import type { ChatReportReason } from '@wellness/domain';
import type { GeneratedAlways } from 'kysely';

interface ChatMessageTable {
  userId: string;
  id: string;
  sequence: GeneratedAlways<number>;
  /** The text and crisisMatch of a ChatMessage. */
  encryptedContent: Buffer;
  /** A ChatReply. */
  encryptedReply: Buffer | null;
  /** The resetsAt of the usage period that counts this message. Null when none does. */
  countedUntil: Date | null;
  breakTimerStartedAt: Date;
  hasBreakReminder: boolean;
  createdAt: Date;
}

interface ChatUsageTable {
  userId: string;
  messageCount: number;
  resetsAt: Date;
}

interface ChatReportTable {
  userId: string;
  messageId: string;
  reason: ChatReportReason;
  /** A copy of the reply's text and isAiGenerated, so that the report outlives a deleted history. */
  encryptedReply: Buffer;
  createdAt: Date;
}

export interface ChatTables {
  chatMessages: ChatMessageTable;
  chatUsage: ChatUsageTable;
  chatReports: ChatReportTable;
}
