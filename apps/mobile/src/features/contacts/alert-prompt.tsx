import { ALERT_DELAY_MS, SECOND_MS, type ContactAlert, type EmergencyContact } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../data/api/query-client';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAnnouncement } from '../../ui/announce';
import { Button } from '../../ui/button';
import { Grid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/tokens';
import { AlertCard } from './alert-card';
import { ComposeAlertButton } from './compose-alert-button';
import { useFormatNames } from './use-alert-text';
import { useCancelAlerts, useSendAlertsNow } from './use-alerts';

interface AlertPromptProps {
  /** At least one. Each is counting down or awaits confirmation. */
  alerts: ContactAlert[];
  contacts: EmergencyContact[];
  serverTime: Date;
}

/** Offers "Send now" and "Don't send". */
export function AlertPrompt({ alerts, contacts, serverTime }: AlertPromptProps) {
  const { t } = useTranslation('contacts');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const sendNow = useSendAlertsNow();
  const cancel = useCancelAlerts();
  const error = sendNow.error ?? cancel.error;

  const names = useFormatNames()(alerts.map((alert) => alert.contactName));
  const recipients = contacts.filter(({ id }) => alerts.some((alert) => alert.contactId === id));
  const dueAt = alerts.find((alert) => alert.status === 'scheduled')?.dueAt;
  const title = t(dueAt ? 'pending.title' : 'pending.confirmTitle', { names });
  useAnnouncement(dueAt ? t('pending.announcement', { names }) : title);

  function formatCountdown(endTime: string): string {
    const remainingMs = Math.min(Date.parse(endTime) - serverTime.getTime(), ALERT_DELAY_MS);
    return t('pending.countdown', { count: Math.ceil(remainingMs / SECOND_MS) });
  }

  return (
    <AlertCard title={title} message={dueAt ? formatCountdown(dueAt) : t('pending.confirmMessage')}>
      <Grid columnCount={2}>
        <Button
          size="small"
          label={t('pending.sendNow')}
          loading={sendNow.isPending}
          style={styles.button}
          onPress={() => sendNow.mutate(alerts.map((alert) => alert.id))}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('pending.cancel')}
          style={styles.button}
          onPress={cancel.mutate}
        />
      </Grid>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      {(sendNow.isError || !isOnline) &&
        recipients.map((contact) => <ComposeAlertButton key={contact.id} variant="secondary" contact={contact} />)}
    </AlertCard>
  );
}

const styles = StyleSheet.create({
  // Both buttons take the height of the one whose label wraps.
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
