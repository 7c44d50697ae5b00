import type { LocalDate, Mood } from '@wellness/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { paperColors } from '../../ui/colors';
import { Column, Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { pagePadding } from './page-layout';

interface PageHeaderProps {
  localDate: LocalDate;
  detail: string;
  mood?: Mood;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function PageHeader({ localDate, detail, mood, trailing, children }: PageHeaderProps) {
  const { t } = useTranslation('common');
  const { formatLocalDate } = useFormatters();
  return (
    <Column gap="md" style={styles.header}>
      <Row wrap gap="xxs" align="flex-start" justify="flex-end">
        <Column gap="xxs" style={styles.title}>
          <Text role="heading" variant="heading">
            {formatLocalDate(localDate, 'weekdayDay')}
          </Text>
          <Row>
            <Text variant="caption" color={paperColors.textSecondary} style={styles.detail}>
              {mood ? `${detail} · ${t(`moods.${mood}`)}` : detail}
            </Text>
            {mood && <MoodCharacter mood={mood} size={24} isAnimated={false} />}
          </Row>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...pagePadding, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  detail: { flexShrink: 1 },
  title: { flexGrow: 1, maxWidth: '100%' },
});
