import { CHAT_MESSAGE_MAX_GRAPHEME_COUNT, countGraphemes, type CrisisMatch } from '@wellness/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../ui/toast';
import { useCrisisCheck } from '../crisis/use-crisis-check';
import { useOpenEditorWithText } from '../journal-editor/use-open-editor-with-text';
import type { ChatDraft, DraftStore } from './draft-store';

interface DraftActionOptions {
  draftStore: DraftStore;
  isReplyPending: boolean;
  sendDraft: (draft: ChatDraft, crisisMatch: CrisisMatch | null) => void;
}

/** Both actions check the text on the phone, so help never waits for the server. */
export function useDraftActions({ draftStore, isReplyPending, sendDraft }: DraftActionOptions) {
  const { t } = useTranslation('chat');
  const { checkText } = useCrisisCheck();
  const openEditorWithText = useOpenEditorWithText();
  const checkDraft = ({ id, text }: ChatDraft) => checkText({ text, source: 'chat', eventId: id });

  function submitDraft(): void {
    const { draft } = draftStore.getState();
    if (draft.text.trim() === '') return;
    const crisisMatch = checkDraft(draft);
    if (countGraphemes(draft.text) > CHAT_MESSAGE_MAX_GRAPHEME_COUNT) {
      showToast({ kind: 'info', message: t('composer.tooLong') });
    } else if (isReplyPending) {
      showToast({ kind: 'info', message: t('composer.replyPending') });
    } else {
      sendDraft(draft, crisisMatch);
    }
  }

  function moveDraftToJournal(): void {
    const { draft, setText } = draftStore.getState();
    if (draft.text.trim() === '') return router.push('/write');
    if (openEditorWithText(draft.text)) setText('');
    checkDraft(draft);
  }

  return { submitDraft, moveDraftToJournal };
}
