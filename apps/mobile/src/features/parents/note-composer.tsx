import { useMutation } from '@tanstack/react-query';
import {
  appendNoteOpening,
  findParentNoteError,
  NOTE_MAX_GRAPHEME_COUNT,
  PARENT_NOTE_OPENINGS,
  type LinkedChild,
} from '@wellness/domain';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { playHaptic } from '../../ui/haptics';
import { SectionHeader } from '../../ui/headings';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { NoteInput } from './note-input';
import { useNoteDraft } from './use-note-draft';

export function NoteComposer({ child }: { child: LinkedChild }) {
  const { t } = useTranslation(['consent-message', 'parents']);
  const getErrorMessage = useErrorMessage();
  const { apiClient } = useAccountServices();
  const { draft, changeText, hasStorageError } = useNoteDraft(child.id);

  const sending = useMutation({
    async mutationFn() {
      const errorCode = findParentNoteError(draft.text);
      if (errorCode !== null) throw new ApiError(errorCode, 'draft.text is empty or too long');
      await apiClient.request('POST /v1/children/:childId/notes', { params: { childId: child.id }, body: draft });
    },
    onSuccess() {
      changeText('');
      playHaptic('success');
      showToast({ kind: 'success', message: t('note.sent') });
    },
  });

  function handleTextChange(text: string): void {
    if (sending.isPending) return;
    sending.reset();
    changeText(text);
  }

  return (
    <Column gap="md">
      <SectionHeader title={t('note.title')} />
      <NoteInput
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        maxGraphemeCount={NOTE_MAX_GRAPHEME_COUNT}
        value={draft.text}
        onChangeText={handleTextChange}
        readOnly={sending.isPending}
      />
      <Row wrap>
        {PARENT_NOTE_OPENINGS.map((opening) => (
          <Chip
            key={opening}
            variant="suggestion"
            label={t(`note.openings.${opening}.label`)}
            onPress={() => handleTextChange(appendNoteOpening(draft.text, t(`note.openings.${opening}.text`)))}
          />
        ))}
      </Row>
      {hasStorageError && <Notice message={t('parents:composer.draftFailed')} />}
      {sending.isError && (
        <Notice
          kind="error"
          message={hasErrorCode(sending.error, 'rate_limited') ? t('note.dailyLimit') : getErrorMessage(sending.error)}
        />
      )}
      <Button
        icon={PaperPlaneTiltIcon}
        label={t('note.send', { name: child.name })}
        loading={sending.isPending}
        onPress={() => sending.mutate()}
      />
    </Column>
  );
}
