import { listAutoAlertContacts } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { AlertMessageBubbles } from './alert-message-bubble';
import { useAlertPanelState } from './use-alert-panel-state';
import { useFormatNames } from './use-alert-text';

/** Repeats the alert message and its trigger before a questionnaire. Renders nothing when nobody would be alerted. */
export function AutoAlertNotice() {
  const { t } = useTranslation('contacts');
  const formatNames = useFormatNames();
  const { contacts, isPaused } = useAlertPanelState();
  const recipients = listAutoAlertContacts({ contacts, areAlertsPaused: isPaused });
  if (recipients.length === 0) return null;

  return (
    <Card>
      <Text variant="bodyStrong">
        {t('questionnaireNotice.title', { names: formatNames(recipients.map((contact) => contact.name)) })}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('questionnaireNotice.message')}
      </Text>
      <AlertMessageBubbles recipients={recipients} />
    </Card>
  );
}
