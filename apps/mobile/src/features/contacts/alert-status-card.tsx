import type { ContactAlert, EmergencyContact } from '@wellness/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { List } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import { AlertOutcome } from './alert-outcome';

interface AlertStatusCardProps {
  alerts: ContactAlert[];
  contacts: EmergencyContact[];
  serverTime: Date;
  children?: ReactNode;
}

export function AlertStatusCard({ alerts, contacts, serverTime, children }: AlertStatusCardProps) {
  if (alerts.length === 0) return null;

  return (
    <Card color="surfaceRaised" style={styles.card}>
      <List>
        {alerts.map((alert) => (
          <AlertOutcome key={alert.id} isAnnounced alert={alert} contacts={contacts} serverTime={serverTime} />
        ))}
      </List>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});
