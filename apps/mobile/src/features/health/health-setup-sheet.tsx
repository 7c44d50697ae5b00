import { useMutation, useQueryClient } from '@tanstack/react-query';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { Button } from '../../ui/button';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { HealthAccessNotice } from './health-access-notice';
import { HealthIconRow } from './health-icons';
import { HEALTH_QUERY_KEY } from './health-settings';
import { useHealthProvider } from './use-health-provider';
import { useHealthSync } from './use-health-sync';

/** Explains health sync, then opens the system's permission dialog. */
export function HealthSetupSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation(['health', 'common']);
  const { healthStore } = useServices();
  const { provider } = useHealthProvider();
  const { changeMode } = useHealthSync();
  const queryClient = useQueryClient();
  const request = useMutation({ mutationFn: () => healthStore.requestReadAccess() });
  const blockedAccess = request.data === 'granted' ? undefined : request.data;

  function closeSheet() {
    request.reset();
    onClose();
  }

  function requestAccess() {
    request.mutate(undefined, {
      onSuccess(access) {
        if (access !== 'granted') return;
        changeMode('read');
        void queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY });
        closeSheet();
      },
    });
  }

  const footer =
    blockedAccess === 'unavailable' ? (
      <Button label={t('common:actions.done')} onPress={closeSheet} />
    ) : (
      <>
        <Button
          label={blockedAccess || request.isError ? t('common:actions.retry') : t('common:actions.continue')}
          loading={request.isPending}
          onPress={requestAccess}
        />
        <Button variant="link" label={t('common:actions.notNow')} onPress={closeSheet} />
      </>
    );

  return (
    <Sheet
      isVisible={isVisible}
      hasSystemView={request.isPending}
      onClose={closeSheet}
      header={<HealthIconRow />}
      title={t('sheet.title', { provider })}
      message={blockedAccess ? undefined : t('sheet.message')}
      footer={footer}
    >
      {request.isError && <Notice kind="error" message={t('readFailed.message', { provider })} />}
      {blockedAccess ? (
        <HealthAccessNotice access={blockedAccess} isAnnounced />
      ) : (
        <Column gap="md">
          <IconLine icon={HouseIcon}>{t('sheet.tiles')}</IconLine>
          <IconLine icon={ChartLineIcon}>{t('sheet.insights')}</IconLine>
          <IconLine icon={LockSimpleIcon}>{t('sheet.privacy')}</IconLine>
          <IconLine icon={UsersIcon}>{t('sheet.sharedPhone')}</IconLine>
        </Column>
      )}
    </Sheet>
  );
}
