import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { artworkColors } from '../../../ui/colors';
import { Diamond } from '../../../ui/diamond';
import { PressableScale } from '../../../ui/pressable-scale';
import { layout, shapes } from '../../../ui/tokens';

const OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const TILE_COLORS = ['cream', 'coral', 'marigold', 'teal', 'pink'] as const;
const TILE_SIZE = layout.minTouchTarget;
const EMPTY_TILE_SIZE = 8;

/** Tiles that mirror each other across an axis or a diagonal share a key. */
function getSymmetryKey(rowOffset: number, columnOffset: number): string {
  return [Math.abs(rowOffset), Math.abs(columnOffset)].sort().join();
}

export function RangoliGrid() {
  const { t } = useTranslation('exercises');
  const [tapCountByKey, setTapCountByKey] = useState<Record<string, number>>({ [getSymmetryKey(0, 0)]: 2 });
  return (
    <View style={styles.grid}>
      {OFFSETS.map((rowOffset, rowIndex) => (
        <View key={rowOffset} style={styles.row}>
          {OFFSETS.map((columnOffset, columnIndex) => {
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
                style={styles.tile}
              >
                <Diamond size={color === 'cream' ? EMPTY_TILE_SIZE : TILE_SIZE} color={artworkColors[color]}>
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
  grid: { ...shapes.card, alignSelf: 'center', padding: 6, backgroundColor: artworkColors.darkGreen },
  row: { flexDirection: 'row' },
  tile: { width: TILE_SIZE, height: TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
