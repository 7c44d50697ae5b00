import type { CrisisCategory, CrisisMatch } from '../crisis-detection/crisis-match.ts';
import type { Instant } from '../time/index.ts';

export const CHAT_MESSAGE_MAX_GRAPHEME_COUNT = 2000;

export const CHAT_REPORT_REASONS = ['harmful', 'inappropriate', 'incorrect', 'other'] as const;
export type ChatReportReason = (typeof CHAT_REPORT_REASONS)[number];

/** The keys of locales/<language>/fixed-replies.json. */
export type FixedReplyId =
  | 'crisis'
  | 'crisis_abuse'
  | 'crisis_violence'
  | 'crisis_emergency'
  | 'method_request'
  | 'purging'
  | 'eating'
  | 'psychosis'
  | 'mania'
  | 'retraction'
  | 'follow_up'
  | 'sexual_request'
  | 'human_question'
  | 'medication_question'
  | 'diagnosis_question'
  | 'diet_question'
  | 'secrecy_request'
  | 'risk_fallback'
  | 'fallback';

export interface ChatReply {
  text: string;
  isAiGenerated: boolean;
  /** Null for generated text. */
  fixedReplyId: FixedReplyId | null;
  exerciseId: string | null;
  /** The categories of the crisis window in which the reply was written. They select the hotline shown with it. */
  riskCategories: CrisisCategory[];
}

/** A user's message and the answer to it. */
export interface ChatMessage {
  /** Also the id of the message's crisis event, so that the phone's result and the server's merge. */
  id: string;
  text: string;
  crisisMatch: CrisisMatch | null;
  hasBreakReminder: boolean;
  createdAt: Instant;
  /** Null while the reply is generated, and after it failed. */
  reply: ChatReply | null;
}
