import type { Mood } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import { moodColors } from '../../ui/colors';
import { useTheme } from '../../ui/theme';
import { radii } from '../../ui/tokens';

const BAR_HEIGHT = 10;

/** Decorative; the parent states the count. fraction is from 0 to 1. */
export function MoodBar({ mood, fraction }: { mood: Mood; fraction: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.overlay }]}>
      {fraction > 0 && (
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: moodColors[mood].fill }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: BAR_HEIGHT, borderRadius: radii.full },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.full },
});
