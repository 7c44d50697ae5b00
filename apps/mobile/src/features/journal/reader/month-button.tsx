import type { LocalDate } from '@wellness/domain';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../data/use-current-time';
import { useFormatters } from '../../../i18n/use-formatters';
import { PressableScale } from '../../../ui/pressable-scale';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { layout, spacing } from '../../../ui/tokens';
import { useIsNarrowWindow } from '../../../ui/use-is-narrow-window';
import { getYear } from '../calendar/get-year';

/** Stays on one line, so that the book keeps its height from page to page. */
export function MonthButton({ localDate, onPress }: { localDate: LocalDate; onPress: () => void }) {
  const { t } = useTranslation('journal');
  const { formatLocalDate } = useFormatters();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const isCurrentYear = getYear(useToday()) === getYear(localDate);
  return (
    <PressableScale
      label={t('reader.monthButton', { month: formatLocalDate(localDate, 'monthYear') })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.title}>
        <Text variant="heading" maxScale={1.1} numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
          {formatLocalDate(localDate, isNarrowWindow ? 'shortMonth' : 'month')}
        </Text>
        {!isCurrentYear && (
          <Text variant="caption" color="textSecondary" maxScale={1.1}>
            {getYear(localDate)}
          </Text>
        )}
      </View>
      <CaretDownIcon size={14} weight="bold" color={colors.textSecondary} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: layout.headerHeight },
  title: { flexShrink: 1 },
});
