import {
  findCurrentExamDate,
  getNearExamDateRange,
  hasAdditionalRisk,
  type ChatMessage,
  type ChatStreamEvent,
  type CrisisMatch,
} from '@wellness/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../../data/api/api-error';
import { useRecords } from '../../data/records/use-records';
import { useAccountServices, useServices } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { announceMessage } from '../../ui/announce';
import { useCrisisCheck } from '../crisis/use-crisis-check';
import type { ChatDraft, DraftStore } from './draft-store';
import { streamMessage } from './stream-message';
import { applyMessageUpdate } from './use-chat-history';

export interface PendingReply {
  message: ChatMessage;
  sentences: string[];
}

export function isLimitError(error: unknown): boolean {
  return hasErrorCode(error, 'chat_limit_reached', 'chat_limit_unclassified');
}

export function useSendMessage(draftStore: DraftStore) {
  const { clock } = useServices();
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  const { reportMatch } = useCrisisCheck();
  const today = useToday();
  const examDates = useRecords('exam_date', { range: getNearExamDateRange(today) }).data?.map(({ data }) => data) ?? [];
  const [pendingReply, setPendingReply] = useState<PendingReply | null>(null);
  const [error, setError] = useState<unknown>(null);

  /** Rejects when the server did not confirm the message. */
  async function requestReply(message: ChatMessage): Promise<void> {
    const { id, text } = message;
    let reportedMatch = message.crisisMatch;
    // The stream can outlast its reply, and the next message may be pending by then.
    const finishReply = () => setPendingReply((pending) => (pending?.message.id === id ? null : pending));

    function handleEvent(event: ChatStreamEvent): void {
      if (event.type === 'sentence') {
        setPendingReply((pending) => pending && { ...pending, sentences: [...pending.sentences, event.text] });
        return;
      }
      const { crisisMatch, reply } = event.message;
      if (crisisMatch && hasAdditionalRisk(crisisMatch, reportedMatch)) {
        reportMatch({ match: crisisMatch, source: 'chat', eventId: id });
        reportedMatch = crisisMatch;
      }
      applyMessageUpdate(queryClient, event);
      draftStore.getState().confirmSending(id);
      if (reply !== null) {
        announceMessage(reply.text);
        finishReply();
      }
    }

    setError(null);
    setPendingReply({ message, sentences: [] });
    const isNearOwnExam = findCurrentExamDate(examDates, today) !== undefined;
    await streamMessage(apiClient.sendRawRequest, { id, text, isNearOwnExam }, handleEvent).finally(finishReply);
  }

  /** crisisMatch is the result of the on-device check, which the caller has already reported. */
  function sendDraft(draft: ChatDraft, crisisMatch: CrisisMatch | null): void {
    const createdAt = clock.getCurrentTime().toISOString();
    const message = {
      id: draft.id,
      text: draft.text.trim(),
      crisisMatch,
      createdAt,
      hasBreakReminder: false,
      reply: null,
    };
    draftStore.getState().startSending();
    requestReply(message).catch((sendError: unknown) => {
      draftStore.getState().restoreDraft(draft);
      setError(sendError);
    });
  }

  function retryReply(message: ChatMessage): void {
    requestReply(message).catch((retryError: unknown) => {
      if (isLimitError(retryError)) draftStore.getState().restoreDraft({ id: message.id, text: message.text });
      setError(retryError);
    });
  }

  return { pendingReply, error, dismissError: () => setError(null), sendDraft, retryReply };
}
