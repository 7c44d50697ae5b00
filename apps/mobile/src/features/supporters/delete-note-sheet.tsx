import type { SupporterNoteSummary } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { showToast } from '../../ui/toast';
import { useDeleteNote } from './use-supporter-notes';

interface DeleteNoteSheetProps {
  note: SupporterNoteSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteNoteSheet({ note, onClose, onDeleted }: DeleteNoteSheetProps) {
  const { t } = useTranslation('supporters');
  const getErrorMessage = useErrorMessage();
  const { mutate: deleteNote, isPending, error } = useDeleteNote(note.id);

  function handleDeleted() {
    onClose();
    onDeleted?.();
    showToast({ message: t('delete.done') });
  }

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      onClose={onClose}
      title={t('delete.title', { name: note.authorName })}
      message={t('delete.message', { name: note.authorName })}
      confirmLabel={t('delete.confirm')}
      confirmIcon={TrashIcon}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => deleteNote(undefined, { onSuccess: handleDeleted })}
    />
  );
}
