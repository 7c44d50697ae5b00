import { useMutation } from '@tanstack/react-query';
import { findParentNoteError } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices } from '../../data/services-context';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useNoteDraft } from './use-note-draft';

export interface NoteForm {
  text: string;
  hasStorageError: boolean;
  sendError: string | null;
  isSending: boolean;
  changeText: (text: string) => void;
  submitForm: () => void;
}

export function useNoteForm(childId: string): NoteForm {
  const { t } = useTranslation('consent-message');
  const getErrorMessage = useErrorMessage();
  const { apiClient } = useAccountServices();
  const { draft, changeText, hasStorageError } = useNoteDraft(childId);

  const {
    mutate: sendNote,
    reset: clearError,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      const errorCode = findParentNoteError(draft.text);
      if (errorCode !== null) throw new ApiError(errorCode, 'draft.text is empty or too long');
      await apiClient.request('POST /v1/children/:childId/notes', { params: { childId }, body: draft });
    },
    onSuccess() {
      changeText('');
      playHaptic('success');
      showToast({ kind: 'success', message: t('note.sent') });
    },
  });

  return {
    text: draft.text,
    hasStorageError,
    sendError: error && (hasErrorCode(error, 'rate_limited') ? t('note.dailyLimit') : getErrorMessage(error)),
    isSending: isPending,
    changeText(text) {
      if (isPending) return;
      clearError();
      changeText(text);
    },
    submitForm: () => sendNote(),
  };
}
