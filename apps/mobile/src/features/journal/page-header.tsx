import type { LocalDate } from '@wellness/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { paperColors } from '../../ui/colors';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { pagePadding } from './page-layout';

interface PageHeaderProps {
  localDate: LocalDate;
  detail: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function PageHeader({ localDate, detail, trailing, children }: PageHeaderProps) {
  const { formatLocalDate } = useFormatters();
  return (
    <Column gap="md" style={styles.header}>
      <Row wrap gap="xxs" align="flex-start" justify="flex-end">
        <View style={styles.title}>
          <Text role="heading" variant="heading">
            {formatLocalDate(localDate, 'weekdayDay')}
          </Text>
          <Text variant="caption" color={paperColors.textSecondary}>
            {detail}
          </Text>
        </View>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...pagePadding, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  title: { flexGrow: 1, maxWidth: '100%' },
});
