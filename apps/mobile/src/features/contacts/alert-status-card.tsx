import { isAlertOverdue, type ContactAlert, type EmergencyContact } from '@wellness/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../data/api/query-client';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import { AlertStatus } from './alert-status';
import { ComposeAlertButton } from './compose-alert-button';

interface AlertStatusCardProps {
  alerts: ContactAlert[];
  contacts: EmergencyContact[];
  serverTime: Date;
  children?: ReactNode;
}

/** Shows what happened to each alert, and offers the SMS composer for one that may not have arrived. */
export function AlertStatusCard({ alerts, contacts, serverTime, children }: AlertStatusCardProps) {
  const isOnline = useIsOnline();
  if (alerts.length === 0) return null;

  function shouldOfferComposer(alert: ContactAlert): boolean {
    return (
      alert.status === 'failed' || isAlertOverdue(alert, serverTime) || (alert.status === 'scheduled' && !isOnline)
    );
  }

  return (
    <Card color="surfaceRaised" style={styles.card}>
      <List>
        {alerts.map((alert) => {
          const contact = contacts.find(({ id }) => id === alert.contactId);
          return (
            <View key={alert.id}>
              <AlertStatus isAnnounced alert={alert} serverTime={serverTime} />
              {contact && shouldOfferComposer(alert) && (
                <Column style={styles.composer}>
                  <ComposeAlertButton contact={contact} />
                </Column>
              )}
            </View>
          );
        })}
      </List>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  composer: { paddingBottom: spacing.md },
});
