import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { StateView } from '../../ui/state-view';
import { SyncFailureNotice } from './sync-failure-notice';

export function MalformedRecordsView({ count }: { count: number }) {
  const { t } = useTranslation('sync');
  const { recordStore, syncEngine } = useAccountServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: discardRecords, isPending } = useMutation({
    mutationFn() {
      setIsSheetVisible(false);
      recordStore.repair.discardUnsynced();
      return syncEngine.syncNow();
    },
  });

  return (
    <StateView
      kind="error"
      title={t('malformed.title')}
      message={t('malformed.message', { count })}
      action={{
        variant: 'secondary',
        label: t('malformed.action'),
        loading: isPending,
        onPress: () => setIsSheetVisible(true),
      }}
    >
      <SyncFailureNotice />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('malformed.confirmTitle')}
        message={t('malformed.confirmMessage')}
        confirmLabel={t('malformed.confirm')}
        isDestructive
        onConfirm={() => discardRecords()}
      />
    </StateView>
  );
}
