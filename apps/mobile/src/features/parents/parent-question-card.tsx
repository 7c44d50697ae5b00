import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../data/api/use-error-message';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface ParentQuestionCardProps {
  parentName: string;
  title: string;
  message: string;
  error: Error | null;
  children: ReactNode;
}

/** A choice about a parent that only the young person makes. children are its buttons. */
export function ParentQuestionCard({ parentName, title, message, error, children }: ParentQuestionCardProps) {
  const getErrorMessage = useErrorMessage();
  return (
    <Card color="accentContainer" style={styles.card}>
      <Row gap="md">
        <Avatar name={parentName} tint="cbt" />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text variant="bodySmall">{message}</Text>
      {error && <Notice kind="error" message={getErrorMessage(error)} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  title: { flex: 1 },
});
