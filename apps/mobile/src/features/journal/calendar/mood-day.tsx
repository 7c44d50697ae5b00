import type { Mood } from '@wellness/domain';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../../ui/calendar-day';
import { Diamond, IconDiamond } from '../../../ui/diamond';
import { MoodCharacter } from '../../../ui/mood-character';
import { PressableScale } from '../../../ui/pressable-scale';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

const MARKER_SIZE = 30;

interface MoodDayProps extends ComponentProps<typeof CalendarDay> {
  /** The moods of the day's check-ins, oldest first. The cell shows the last, and its label names all. */
  moods: readonly Mood[];
}

export function MoodDay({ moods, label, dayText, isSelected, isToday, isMarked, disabled, onPress }: MoodDayProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const lastMood = moods.at(-1);

  function renderMarker() {
    if (lastMood) return <MoodCharacter mood={lastMood} size={MARKER_SIZE} />;
    if (isMarked) return <IconDiamond icon={BookOpenIcon} size={MARKER_SIZE} />;
    return <Diamond size={disabled ? 8 : MARKER_SIZE} color={isSelected ? 'background' : 'surface'} />;
  }

  return (
    <PressableScale
      role="radio"
      label={[label, ...new Set(moods.map((mood) => t(`moods.${mood}`)))].join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.day,
        isToday && { borderColor: colors.borderStrong },
        isSelected && { borderColor: colors.primary, backgroundColor: colors.accentContainer },
      ]}
    >
      <View style={styles.marker}>{renderMarker()}</View>
      <Text
        variant="caption"
        weight={isMarked || isSelected ? 'bold' : 'medium'}
        color={isMarked || isSelected ? 'textPrimary' : 'textSecondary'}
        style={disabled && styles.disabled}
      >
        {dayText}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  day: {
    width: `${100 / 7}%`,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.md,
    borderBottomLeftRadius: radii.xs,
  },
  marker: { height: MARKER_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});
