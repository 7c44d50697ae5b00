import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { FailureView } from './failure-view';

export function StorageFailureScreen() {
  const { t } = useTranslation('crisis');
  const { sessionManager } = useServices();
  const { mutate: retry, isPending } = useMutation({
    mutationFn: () => sessionManager.restoreSession(),
    onSuccess() {
      if (sessionManager.store.getState().status !== 'storage_failed') return;
      showToast({ kind: 'error', message: t('failure.retryFailed') });
    },
  });

  return (
    <Screen navigation="none">
      <FailureView
        cause="storage"
        onRetry={retry}
        isRetrying={isPending}
        onOpenHotlines={() => router.push('/help/hotlines')}
      />
    </Screen>
  );
}
