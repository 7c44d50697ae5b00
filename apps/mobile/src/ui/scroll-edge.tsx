import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from './theme';
import { motion } from './tokens';

export const SCROLLED_THRESHOLD = 8;

/** A line over the top edge of the scroll view that follows it, visible once content has scrolled past that edge. */
export function ScrollEdge({ isScrolled }: { isScrolled: boolean }) {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        styles.line,
        { backgroundColor: colors.divider, opacity: isScrolled ? 1 : 0 },
        { transitionProperty: 'opacity', transitionDuration: motion.durationMs.fast },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: 1, marginBottom: -1, zIndex: 1 },
});
