import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KiteProgress } from './kite-progress';
import { Screen } from './screen';
import { useTheme } from './theme';

const DEFAULT_MIN_HEIGHT = 700;

/** True when the window's height, divided by the font scale, is below minHeight. */
export function useIsWindowShort(minHeight = DEFAULT_MIN_HEIGHT): boolean {
  return useWindowDimensions().height / useTheme().fontScale < minHeight;
}

interface ProgressScreenProps extends ComponentProps<typeof Screen> {
  progress: { step: number; stepCount: number } | undefined;
  /** Draws the kite line in the header, instead of title. */
  isCompact: boolean;
}

export function ProgressScreen({ progress, isCompact, title, children, ...screenProps }: ProgressScreenProps) {
  const isInHeader = progress !== undefined && isCompact;
  return (
    <Screen
      {...screenProps}
      title={isInHeader ? undefined : title}
      headerLeading={isInHeader && <KiteProgress {...progress} style={styles.headerProgress} />}
    >
      {progress && !isInHeader && <KiteProgress {...progress} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerProgress: { flex: 1 },
});
