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
import { HealthIconRow } from './health-icons';
import { HEALTH_QUERY_KEY } from './health-settings';
import { useAccessProblem } from './use-access-problem';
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
  const accessProblem = useAccessProblem(request.data);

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

  const sheetProps = { isVisible, onClose: closeSheet, header: <HealthIconRow /> };
  const notNowButton = <Button variant="link" label={t('common:actions.notNow')} onPress={closeSheet} />;

  // Both branches render Sheet at the same position, so one modal stays open while its content changes.
  if (accessProblem) {
    const { title, message, action } = accessProblem;
    const footer = action ? (
      <>
        <Button {...action} />
        <Button variant="secondary" label={t('common:actions.retry')} onPress={requestAccess} />
        {notNowButton}
      </>
    ) : (
      <Button label={t('common:actions.done')} onPress={closeSheet} />
    );
    return <Sheet {...sheetProps} title={title} message={message} footer={footer} />;
  }

  return (
    <Sheet
      {...sheetProps}
      hasSystemView={request.isPending}
      title={t('sheet.title', { provider })}
      message={t('sheet.message')}
      footer={
        <>
          <Button
            label={request.isError ? t('common:actions.retry') : t('common:actions.continue')}
            loading={request.isPending}
            onPress={requestAccess}
          />
          {notNowButton}
        </>
      }
    >
      {request.isError && <Notice kind="error" message={t('readFailed.message', { provider })} />}
      <Column gap="md">
        <IconLine icon={HouseIcon}>{t('sheet.tiles')}</IconLine>
        <IconLine icon={ChartLineIcon}>{t('sheet.insights')}</IconLine>
        <IconLine icon={LockSimpleIcon}>{t('sheet.privacy')}</IconLine>
        <IconLine icon={UsersIcon}>{t('sheet.sharedPhone')}</IconLine>
      </Column>
    </Sheet>
  );
}
