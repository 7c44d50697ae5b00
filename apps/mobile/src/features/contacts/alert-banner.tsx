import { useTranslation } from 'react-i18next';
import { useAccountValue } from '../../data/values/use-stored-value';
import { defineValue } from '../../data/values/value-store';
import { Button } from '../../ui/button';
import { BannerFrame } from '../crisis/banner-frame';
import { AlertPrompt } from './alert-prompt';
import { AlertStatusCard } from './alert-status-card';
import { useAlertPanelState } from './use-alert-panel-state';

const DISMISSED_ALERT_IDS = defineValue<string[]>('contacts/dismissedAlertIds', []);

/**
 * Outside the crisis screen, shows an alert that awaits the user's choice or that failed.
 * Mounting it also stores the contacts on the phone, before they are needed offline.
 */
export function AlertBanner() {
  const { t } = useTranslation('ui');
  const { undecidedAlerts, decidedAlerts, isCancelling, contacts, serverTime } = useAlertPanelState();
  const [dismissedIds, setDismissedIds] = useAccountValue(DISMISSED_ALERT_IDS);
  const failedAlerts = decidedAlerts.filter((alert) => alert.status === 'failed');

  if (undecidedAlerts.length > 0 && !isCancelling) {
    return (
      <BannerFrame>
        <AlertPrompt alerts={undecidedAlerts} contacts={contacts} serverTime={serverTime} />
      </BannerFrame>
    );
  }
  if (failedAlerts.every(({ id }) => dismissedIds.includes(id))) return null;
  return (
    <BannerFrame>
      <AlertStatusCard alerts={failedAlerts} contacts={contacts} serverTime={serverTime}>
        <Button variant="link" label={t('dismiss')} onPress={() => setDismissedIds(failedAlerts.map(({ id }) => id))} />
      </AlertStatusCard>
    </BannerFrame>
  );
}
