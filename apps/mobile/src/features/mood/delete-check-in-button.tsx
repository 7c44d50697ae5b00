import { TRASH_RETENTION_DAY_COUNT } from '@wellness/domain';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast';

export function DeleteCheckInButton({ recordId, onDeleted }: { recordId: string; onDeleted: () => void }) {
  const { t } = useTranslation(['mood', 'common']);
  const { recordStore } = useAccountServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function restoreCheckIn() {
    try {
      recordStore.restoreFromTrash(recordId);
    } catch {
      showToast({ kind: 'error', message: t('common:errors.unknown') });
    }
  }

  function trashCheckIn() {
    try {
      recordStore.trashRecord(recordId);
    } catch {
      return setHasFailed(true);
    }
    setIsSheetVisible(false);
    showToast({ message: t('delete.done'), action: { label: t('delete.undo'), onPress: restoreCheckIn } });
    onDeleted();
  }

  return (
    <>
      <IconButton icon={TrashIcon} label={t('delete.action')} onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('delete.title')}
        message={t('delete.message', { dayCount: TRASH_RETENTION_DAY_COUNT })}
        confirmLabel={t('delete.action')}
        confirmIcon={TrashIcon}
        cancelLabel={t('delete.cancel')}
        error={hasFailed ? t('common:errors.unknown') : null}
        isDestructive
        onConfirm={trashCheckIn}
      />
    </>
  );
}
