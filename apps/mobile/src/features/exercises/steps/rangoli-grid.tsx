import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { artworkColors } from '../../../ui/colors';
import { Diamond } from '../../../ui/diamond';
import { PressableScale } from '../../../ui/pressable-scale';
import { layout, shapes } from '../../../ui/tokens';

const FULL_GRID_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const SMALL_GRID_OFFSETS = [-2, -1, 0, 1, 2];
const TILE_COLORS = ['cream', 'coral', 'marigold', 'teal', 'pink'] as const;
const MAX_TILE_SIZE = 54;
const GRID_PADDING = 6;
const TILE_GAP = 6;
const EMPTY_TILE_SIZE = 8;

/** Tiles that mirror each other across an axis or a diagonal share a key. */
function getSymmetryKey(rowOffset: number, columnOffset: number): string {
  return [Math.abs(rowOffset), Math.abs(columnOffset)].sort().join();
}

export function RangoliGrid() {
  const { t } = useTranslation('exercises');
  const [tapCountByKey, setTapCountByKey] = useState<Record<string, number>>({ [getSymmetryKey(0, 0)]: 2 });
  const freeWidth = useWindowDimensions().width - 2 * (layout.screenPadding + GRID_PADDING);
  const offsets =
    freeWidth >= FULL_GRID_OFFSETS.length * layout.minTouchTarget ? FULL_GRID_OFFSETS : SMALL_GRID_OFFSETS;
  const tileSize = Math.min(MAX_TILE_SIZE, freeWidth / offsets.length);
  return (
    <View style={styles.grid}>
      {offsets.map((rowOffset, rowIndex) => (
        <View key={rowOffset} style={styles.row}>
          {offsets.map((columnOffset, columnIndex) => {
            const key = getSymmetryKey(rowOffset, columnOffset);
            const tapCount = tapCountByKey[key] ?? 0;
            const color = TILE_COLORS[tapCount % TILE_COLORS.length] ?? 'cream';
            return (
              <PressableScale
                key={columnOffset}
                label={t('steps.rangoliTile', {
                  row: rowIndex + 1,
                  column: columnIndex + 1,
                  color: t(`steps.rangoliColors.${color}`),
                })}
                haptic="soft"
                onPress={() => setTapCountByKey({ ...tapCountByKey, [key]: tapCount + 1 })}
                style={[styles.tile, { width: tileSize, height: tileSize }]}
              >
                <Diamond size={color === 'cream' ? EMPTY_TILE_SIZE : tileSize - TILE_GAP} color={artworkColors[color]}>
                  {color !== 'cream' && <Diamond size={EMPTY_TILE_SIZE} color={artworkColors.cream} />}
                </Diamond>
              </PressableScale>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { ...shapes.card, alignSelf: 'center', padding: GRID_PADDING, backgroundColor: artworkColors.darkGreen },
  row: { flexDirection: 'row' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
