import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';

export function useBackUpNow() {
  const { t } = useTranslation('sync');
  const { recordStore, syncEngine } = useAccountServices();
  return useMutation({
    async mutationFn() {
      recordStore.retryRejectedRecords();
      await syncEngine.syncNow();
      return { isComplete: syncEngine.activity.getState().errorCode === null && syncEngine.countUnsynced() === 0 };
    },
    onSuccess({ isComplete }) {
      if (isComplete) showToast({ message: t('finished') });
    },
    onError: () => showToast({ kind: 'error', message: t('deviceError') }),
  });
}
