import { StyleSheet, View } from 'react-native';

const MIN_BAR_HEIGHT = 4;
const INACTIVE_OPACITY = 0.32;

interface WaveformBarsProps {
  /** From 0 to 1. */
  levels: readonly number[];
  /** The bars after this many are dimmed. */
  activeCount: number;
  height: number;
  color: string;
}

export function WaveformBars({ levels, activeCount, height, color }: WaveformBarsProps) {
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, level * height),
              backgroundColor: color,
              opacity: index < activeCount ? 1 : INACTIVE_OPACITY,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1.5,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: 2 },
});
