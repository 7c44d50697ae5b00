import { MOODS, type Mood } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moodColors } from '../../ui/colors';
import { Column } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { shapes, spacing } from '../../ui/tokens';

const CHARACTER_SIZE = 48;

/** The one-column form of MoodPicker, for large text. */
export function MoodList({ onSelect }: { onSelect: (mood: Mood) => void }) {
  const { t } = useTranslation('common');
  const { colorScheme } = useTheme();
  return (
    <Column style={styles.list}>
      {MOODS.map((mood) => (
        <PressableScale
          key={mood}
          label={t(`moods.${mood}`)}
          haptic="soft"
          onPress={() => onSelect(mood)}
          style={[styles.row, { backgroundColor: moodColors[mood].container[colorScheme] }]}
        >
          <MoodCharacter mood={mood} size={CHARACTER_SIZE} />
          <Text variant="heading">{t(`moods.${mood}`)}</Text>
        </PressableScale>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: {
    ...shapes.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
