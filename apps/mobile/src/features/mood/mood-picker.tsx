import { MOODS, type Mood } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { moodColors, type Color, type ColorScheme } from '../../ui/colors';
import { Diamond } from '../../ui/diamond';
import { Column, Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { PressableScale } from '../../ui/pressable-scale';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { layout, spacing } from '../../ui/tokens';
import { MoodList } from './mood-list';

const MOOD_ROWS = [MOODS.slice(0, 3), MOODS.slice(3, 5), MOODS.slice(5)];
const COLUMN_COUNT = 3;
const MAX_TILE_SIZE = 116;
const MIN_TILE_SIZE = 76;
const MAX_HEIGHT = 560;
const CHARACTER_TO_TILE_RATIO = 0.74;
/** The height of everything on the screen except the tiles: a fixed part, and text that scales with the font. */
const FIXED_CONTENT_HEIGHT = 170;
const TEXT_CONTENT_HEIGHT = 180;

/** The dark tile is the mood's fill at 20% opacity, so that it stays visible on a sheet. */
function getTileColor(mood: Mood, colorScheme: ColorScheme): Color {
  const { fill, container } = moodColors[mood];
  return colorScheme === 'dark' ? `${fill}33` : container.light;
}

/** The tiles shrink with the window and the text size, so that no mood is hidden behind a scroll. */
function MoodGrid({ onSelect }: { onSelect: (mood: Mood) => void }) {
  const { t } = useTranslation('common');
  const { colorScheme, fontScale, script } = useTheme();
  const { width, height } = useWindowDimensions();
  const cellWidth = (Math.min(width, layout.maxContentWidth) - 2 * spacing.md) / COLUMN_COUNT;
  const rowHeight = (height - FIXED_CONTENT_HEIGHT - TEXT_CONTENT_HEIGHT * fontScale) / MOOD_ROWS.length;
  const tileSize = Math.max(MIN_TILE_SIZE, Math.min(MAX_TILE_SIZE, cellWidth, rowHeight));
  // The longest Tamil name fills a whole tile as a heading.
  const labelVariant = script === 'tamil' && cellWidth / fontScale < MAX_TILE_SIZE ? 'label' : 'heading';

  return (
    <Column gap="xs" align="center" justify="space-evenly" style={styles.picker}>
      {MOOD_ROWS.map((moods) => (
        <Row key={moods[0]} align="flex-start" style={styles.row}>
          {moods.map((mood) => (
            <PressableScale
              key={mood}
              label={t(`moods.${mood}`)}
              haptic="soft"
              onPress={() => onSelect(mood)}
              style={[styles.tile, { width: cellWidth }]}
            >
              <Diamond size={tileSize} color={getTileColor(mood, colorScheme)}>
                <MoodCharacter mood={mood} size={tileSize * CHARACTER_TO_TILE_RATIO} />
              </Diamond>
              <Text variant={labelVariant} align="center" numberOfLines={1} adjustsFontSizeToFit>
                {t(`moods.${mood}`)}
              </Text>
            </PressableScale>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export function MoodPicker({ onSelect }: { onSelect: (mood: Mood) => void }) {
  return useTheme().isLargeText ? <MoodList onSelect={onSelect} /> : <MoodGrid onSelect={onSelect} />;
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, maxHeight: MAX_HEIGHT },
  row: { gap: 0 },
  tile: { alignItems: 'center', gap: spacing.xxs },
});
