import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';

/** Returns the refresh props of Screen and ScreenList. */
export function usePullToRefresh() {
  const { t } = useTranslation('home');
  const { syncEngine } = useAccountServices();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => Promise.all([syncEngine.syncNow(), queryClient.refetchQueries({ type: 'active' })]),
    onSuccess() {
      // Neither call rejects; the sync engine's activity holds the outcome.
      if (syncEngine.activity.getState().errorCode !== null)
        showToast({ kind: 'offline', message: t('refreshFailed') });
    },
  });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
