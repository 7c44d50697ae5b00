import type { LocalDate, Mood } from '@wellness/domain';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { IconLine } from '../../ui/icon-line';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { MoodPicker } from './mood-picker';

const COMPACT_WINDOW_HEIGHT = 760;

interface MoodPickerStepProps {
  localDate: LocalDate | undefined;
  onSelect: (mood: Mood) => void;
  onClose: () => void;
}

export function MoodPickerStep({ localDate, onSelect, onClose }: MoodPickerStepProps) {
  const { t } = useTranslation('mood');
  const { formatLocalDate } = useFormatters();
  const { isLargeText } = useTheme();
  const today = useToday();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT || isLargeText;
  const isPastDate = localDate !== undefined && localDate < today;

  return (
    <Screen navigation="close" onBack={onClose} contentStyle={styles.content}>
      <Column>
        <Text role="heading" variant={isCompact ? 'title' : 'displayLarge'} align="center">
          {t(isPastDate ? 'picker.pastTitle' : 'picker.title')}
        </Text>
        <Text variant={isCompact ? 'bodySmall' : 'body'} color="textSecondary" align="center">
          {isPastDate
            ? t('picker.pastMessage', { date: formatLocalDate(localDate, 'weekdayDayMonth') })
            : t('picker.message')}
        </Text>
      </Column>
      <MoodPicker onSelect={onSelect} />
      <Column align="center">
        <IconLine icon={LockSimpleIcon}>{t('picker.privacy')}</IconLine>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', gap: spacing.md, paddingTop: spacing.lg },
});
