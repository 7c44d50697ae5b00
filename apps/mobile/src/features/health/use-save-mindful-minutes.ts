import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getMindfulSession, type CompletedExercise } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useServices, useSessionState } from '../../data/services-context';
import { showToast } from '../../ui/toast';
import { HEALTH_QUERY_KEY, HEALTH_SYNC_MODE } from './health-settings';
import { useHealthProvider } from './use-health-provider';

/** Needs no account. The returned function writes only if the user turned mindful minutes on, and never throws. */
export function useSaveMindfulMinutes(): (exercise: CompletedExercise) => void {
  const { t } = useTranslation('health');
  const { healthStore } = useServices();
  const { provider } = useHealthProvider();
  const sessionState = useSessionState();
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    async mutationFn(exercise: CompletedExercise) {
      const session = getMindfulSession(exercise);
      if (session === null || sessionState.status !== 'signed_in') return;
      const { accountValues } = sessionState.accountServices;
      if (accountValues.getValue(HEALTH_SYNC_MODE) !== 'read_write') return;

      if ((await healthStore.saveMindfulSession(session)) === 'saved') {
        await queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY });
      } else {
        accountValues.setValue(HEALTH_SYNC_MODE, 'read');
        showToast({ kind: 'info', message: t('mindful.denied', { provider }) });
      }
    },
    onError: () => showToast({ kind: 'info', message: t('mindful.failed', { provider }) }),
  });
  return mutate;
}
