import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface AlertCardProps {
  title?: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function AlertCard({ title, message, children }: AlertCardProps) {
  return (
    <Card color="surfaceRaised">
      <Column gap="xxs" style={styles.text}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: spacing.xs },
});
