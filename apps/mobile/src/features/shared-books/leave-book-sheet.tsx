import { useMutation } from '@tanstack/react-query';
import type { SharedBook } from '@wellness/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices } from '../../data/services-context';
import { Checkbox } from '../../ui/choice';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { navigateBack } from '../../ui/navigate-back';
import { showToast } from '../../ui/toast';
import { copyOwnEntries } from './copy-own-entries';
import { useRemoveMember } from './use-books';

export function LeaveBookSheet({ book, onClose }: { book: SharedBook; onClose: () => void }) {
  const { t } = useTranslation('shared-books');
  const { userId, recordStore, syncEngine } = useAccountServices();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: removeMember } = useRemoveMember();
  const [shouldCopy, setShouldCopy] = useState(true);
  const {
    mutate: leaveBook,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      const ids = { bookId: book.id, userId };
      // Deletions must reach the book, and entries from other devices this phone, while the user is still a member.
      await syncEngine.syncNow();
      if (shouldCopy) copyOwnEntries(recordStore, ids);
      await removeMember(ids);
    },
    onSuccess() {
      void syncEngine.syncNow();
      navigateBack();
      showToast({ message: t('leave.done') });
    },
  });
  const role = book.ownerId === userId ? 'owner' : 'member';

  return (
    <ConfirmSheet
      isVisible
      isDestructive
      onClose={onClose}
      title={t('leave.title', { title: book.title })}
      message={t(book.members.length === 1 ? 'leave.last' : `leave.${role}`)}
      confirmLabel={t('leave.confirm')}
      loading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => leaveBook()}
    >
      <Checkbox
        label={t('leave.copy')}
        description={t('leave.copyDescription')}
        isChecked={shouldCopy}
        onChange={setShouldCopy}
      />
    </ConfirmSheet>
  );
}
