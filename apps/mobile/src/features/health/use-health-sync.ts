import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountValue } from '../../data/values/use-stored-value';
import { showToast } from '../../ui/toast';
import { useEntitlements } from '../premium/use-entitlements';
import { HEALTH_QUERY_KEY, HEALTH_SYNC_MODE, type HealthSyncMode } from './health-settings';

export function useHealthSync() {
  const { t } = useTranslation('health');
  const queryClient = useQueryClient();
  const { hasPremium } = useEntitlements();
  const [mode, setMode] = useAccountValue(HEALTH_SYNC_MODE);

  const { mutate: changeMode } = useMutation({
    mutationFn: (nextMode: HealthSyncMode) => Promise.resolve(setMode(nextMode)),
    onSuccess(_result, nextMode) {
      if (nextMode === 'off') queryClient.removeQueries({ queryKey: HEALTH_QUERY_KEY });
    },
    onError: () => showToast({ kind: 'error', message: t('saveFailed') }),
  });

  return { mode, changeMode, hasPremium, isSyncOn: mode === 'read' || mode === 'read_write' };
}
