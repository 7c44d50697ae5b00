import { isAlertOverdue, type ContactAlert, type EmergencyContact } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../data/api/query-client';
import { Column } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { AlertStatus } from './alert-status';
import { ComposeAlertButton } from './compose-alert-button';

interface AlertOutcomeProps {
  alert: ContactAlert;
  contacts: EmergencyContact[];
  serverTime: Date;
  isAnnounced?: boolean;
}

/** Shows the status of alert, and offers the SMS composer when it may not have arrived. */
export function AlertOutcome({ alert, contacts, serverTime, isAnnounced }: AlertOutcomeProps) {
  const isOnline = useIsOnline();
  const contact = contacts.find(({ id }) => id === alert.contactId);
  const shouldOfferComposer =
    alert.status === 'failed' || isAlertOverdue(alert, serverTime) || (alert.status === 'scheduled' && !isOnline);

  return (
    <View>
      <AlertStatus isAnnounced={isAnnounced} alert={alert} serverTime={serverTime} />
      {contact && shouldOfferComposer && (
        <Column style={styles.composer}>
          <ComposeAlertButton contact={contact} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingBottom: spacing.md },
});
