import { shouldPauseAlerts, type CrisisMatch } from '@wellness/domain';
import { router } from 'expo-router';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { AlertCard } from './alert-card';
import { AlertPrompt } from './alert-prompt';
import { AlertStatusCard } from './alert-status-card';
import { QueuedAlertCard } from './queued-alert-card';
import { useAlertPanelState } from './use-alert-panel-state';

function ManualChoiceCard({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation('contacts');
  return (
    <AlertCard title={isPaused ? t('paused.title') : undefined} message={t('pending.pausedMessage')}>
      <Button
        size="small"
        variant="secondary"
        icon={UsersIcon}
        label={t('pending.choose')}
        onPress={() => router.push('/help/notify')}
      />
    </AlertCard>
  );
}

/** The alerts on the crisis screen. Renders nothing when there are none. */
export function AlertPanel({ match }: { match: CrisisMatch | null }) {
  const { t } = useTranslation('contacts');
  const { isPaused, isCancelling, queuedAlert, undecidedAlerts, decidedAlerts, contacts, serverTime } =
    useAlertPanelState();
  const shouldOfferManualChoice = match !== null && contacts.length > 0 && (isPaused || shouldPauseAlerts(match));

  return (
    <>
      {shouldOfferManualChoice && undecidedAlerts.length === 0 && <ManualChoiceCard isPaused={isPaused} />}
      {queuedAlert && <QueuedAlertCard {...queuedAlert} />}
      {isCancelling && <Notice isAnnounced title={t('pending.cancellingTitle')} message={t('pending.cancelling')} />}
      {!isCancelling && undecidedAlerts.length > 0 && (
        <AlertPrompt alerts={undecidedAlerts} contacts={contacts} serverTime={serverTime} />
      )}
      <AlertStatusCard alerts={decidedAlerts} contacts={contacts} serverTime={serverTime} />
    </>
  );
}
