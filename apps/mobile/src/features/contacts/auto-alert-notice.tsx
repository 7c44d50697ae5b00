import { listAutoAlertContacts } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { AlertMessageBubbles } from './alert-message-bubble';
import { useFormatNames } from './use-alert-text';
import { useContacts } from './use-contacts';

/** Repeats the alert message and its trigger before a questionnaire. Renders nothing when nobody would be alerted. */
export function AutoAlertNotice() {
  const { t } = useTranslation('contacts');
  const formatNames = useFormatNames();
  const { data: contactList } = useContacts();
  const contacts = contactList ? listAutoAlertContacts(contactList) : [];
  if (contacts.length === 0) return null;

  return (
    <Card>
      <Text variant="bodyStrong">
        {t('questionnaireNotice.title', { names: formatNames(contacts.map((contact) => contact.name)) })}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('questionnaireNotice.message')}
      </Text>
      <AlertMessageBubbles recipients={contacts} />
    </Card>
  );
}
