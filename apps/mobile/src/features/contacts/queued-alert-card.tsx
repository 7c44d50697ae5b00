import { SECOND_MS, type EmergencyContact, type Instant } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../data/api/query-client';
import { useCurrentTime } from '../../data/use-current-time';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { AlertCard } from './alert-card';
import { ComposeAlertButton } from './compose-alert-button';
import { useFormatNames } from './use-alert-text';
import { useCancelAlerts } from './use-alerts';

/** A phone with a weak signal reports being online while its requests stall. */
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

/** For an event that would alert recipients, and that the server has not confirmed yet. */
export function QueuedAlertCard({ recipients, queuedAt }: { recipients: EmergencyContact[]; queuedAt: Instant }) {
  const { t } = useTranslation('contacts');
  const cancel = useCancelAlerts();
  const elapsedMs = useCurrentTime(SECOND_MS).getTime() - Date.parse(queuedAt);
  const isConnecting = useIsOnline() && elapsedMs < CONNECTION_TIMEOUT_MS;
  const names = useFormatNames()(recipients.map((contact) => contact.name));
  const title = t(isConnecting ? 'pending.title' : 'pending.queuedTitle', { names });
  useAnnouncement(isConnecting ? null : title);

  return (
    <AlertCard title={title} message={t(isConnecting ? 'pending.connecting' : 'pending.queued')}>
      {!isConnecting && recipients.map((contact) => <ComposeAlertButton key={contact.id} contact={contact} />)}
      <Button size="small" variant="secondary" label={t('pending.cancel')} onPress={cancel.mutate} />
    </AlertCard>
  );
}
