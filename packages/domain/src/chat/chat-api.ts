import type { ChatQuota } from './chat-limit.ts';
import type { ChatMessage, ChatReportReason } from './chat-message.ts';

/** The body of POST /v1/chat/messages. Sending an id again retries its reply and stores no second message. */
export interface ChatMessageInput {
  id: string;
  text: string;
  /** The phone reads the user's own exam dates. The server adds the exam windows of the country. */
  isNearOwnExam: boolean;
}

export interface ChatMessageUpdate {
  message: ChatMessage;
  /** Null when no limit applies: with Premium, and in a crisis window. */
  quota: ChatQuota | null;
}

/**
 * One JSON line of the response to POST /v1/chat/messages. A message event is sent when the message is stored and
 * whenever it changes. Its reply replaces all sentences sent before it.
 */
export type ChatStreamEvent = ({ type: 'message' } & ChatMessageUpdate) | { type: 'sentence'; text: string };

export interface ChatHistoryPage {
  /** Newest first. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  quota: ChatQuota | null;
}

export interface ChatApi {
  'GET /v1/chat/messages': { query: { beforeId?: string }; response: ChatHistoryPage };
  'DELETE /v1/chat/messages': { response: void };
  'PUT /v1/chat/messages/:messageId/report': {
    params: { messageId: string };
    body: { reason: ChatReportReason };
    response: void;
  };
}

export const CHAT_ERROR_STATUS = {
  chat_restricted: 403,
  chat_limit_reached: 429,
  /** The limit is reached and the classifier failed, so the phone shows hotlines in place of the paywall. */
  chat_limit_unclassified: 429,
} as const;
