import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { layout } from './tokens';

export const MAX_FRAME_WIDTH = layout.maxContentWidth + 2 * layout.screenPadding;

/** Fills a phone. In a wider window it centres one column, so that full-width artwork keeps its proportions. */
export function AppFrame({ isOverlay = false, children }: PropsWithChildren<{ isOverlay?: boolean }>) {
  const { colors } = useTheme();
  return (
    <View style={isOverlay ? [StyleSheet.absoluteFill, styles.overlay] : { flex: 1, backgroundColor: colors.border }}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  column: { flex: 1, width: '100%', maxWidth: MAX_FRAME_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
});
