import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccount, useAccountServices, useServices } from '../../data/services-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { showToast } from '../../ui/toast';
import { useAppLock } from './app-lock-context';
import { lockArtworks } from './lock-artworks';

/** Follows every unlock for as long as a PIN reset is pending. */
export function ResetRequestScreen() {
  const { t } = useTranslation(['app-lock', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { sessionManager } = useServices();
  const { apiClient } = useAccountServices();
  const { pinResetAt } = useAccount();
  const { dismissResetRequest } = useAppLock();
  const {
    mutate: cancelReset,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => sessionManager.saveAccount(await apiClient.request('DELETE /v1/pin/reset')),
    onSuccess: () => showToast({ message: t('resetRequest.cancelled') }),
  });

  if (pinResetAt === null) return null;
  return (
    <Screen
      navigation="none"
      footer={
        <>
          {error && <Notice kind="error" message={getErrorMessage(error)} />}
          <Button label={t('resetRequest.cancel')} loading={isPending} onPress={() => cancelReset()} />
          <Button variant="secondary" label={t('common:actions.notNow')} onPress={dismissResetRequest} />
        </>
      }
    >
      <StateView
        kind="permission"
        artwork={lockArtworks.hourglass}
        title={t('resetRequest.title')}
        message={t('resetRequest.message', {
          date: formatDate(pinResetAt, 'weekdayDayMonth'),
          time: formatTime(pinResetAt),
        })}
      >
        <Notice message={t('resetRequest.advice')} />
      </StateView>
    </Screen>
  );
}
