import { useMutation } from '@tanstack/react-query';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { showToast } from '../../ui/toast';

export function DeleteResultRow({ resultId }: { resultId: string }) {
  const { t } = useTranslation('screenings');
  const { recordStore } = useAccountServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => Promise.resolve(recordStore.deleteForever(resultId)),
    onSuccess() {
      navigateBack();
      showToast({ message: t('deletion.done') });
    },
  });

  return (
    <>
      <ListRow icon={TrashIcon} tint="cbt" title={t('deletion.action')} onPress={() => setIsSheetVisible(true)} />
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        confirmIcon={TrashIcon}
        cancelLabel={t('deletion.cancel')}
        error={deletion.isError ? t('deletion.failed') : undefined}
        onConfirm={() => deletion.mutate()}
      />
    </>
  );
}
