import { createContext, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAnimatedScrollHandler, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from './theme';

const SCROLLED_THRESHOLD = 8;
/** Space below the focused input for its error message or counter. */
const INPUT_CLEARANCE = 48;

/** The vertical scroll offset for the hero of a Screen; null anywhere else. */
export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

interface ScreenScrollViewProps {
  footerHeight: number;
  isRefreshing: boolean;
  onRefresh: (() => void) | undefined;
  onScrolledChange: (isScrolled: boolean) => void;
  hero: ReactNode;
  children: ReactNode;
}

export function ScreenScrollView({
  footerHeight,
  isRefreshing,
  onRefresh,
  onScrolledChange,
  hero,
  children,
}: ScreenScrollViewProps) {
  const { colors } = useTheme();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const wasScrolled = scrollOffset.get() > SCROLLED_THRESHOLD;
    const isScrolled = contentOffset.y > SCROLLED_THRESHOLD;
    scrollOffset.set(contentOffset.y);
    if (isScrolled !== wasScrolled) scheduleOnRN(onScrolledChange, isScrolled);
  });

  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={footerHeight + INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        )
      }
    >
      <ScrollOffsetContext value={scrollOffset}>{hero}</ScrollOffsetContext>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
