import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedScrollHandler, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SCROLLED_THRESHOLD } from './scroll-edge';
import { ThemedRefreshControl } from './themed-refresh-control';
import { layout } from './tokens';

/** The vertical scroll offset for the hero of a Screen; null anywhere else. */
export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

interface ScreenScrollViewProps {
  resetKey: string | number | undefined;
  footerHeight: number;
  isRefreshing: boolean;
  onRefresh: (() => void) | undefined;
  onScrolledChange: (isScrolled: boolean) => void;
  hero: ReactNode;
  children: ReactNode;
}

export function ScreenScrollView({
  resetKey,
  footerHeight,
  isRefreshing,
  onRefresh,
  onScrolledChange,
  hero,
  children,
}: ScreenScrollViewProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const wasScrolled = scrollOffset.get() > SCROLLED_THRESHOLD;
    const isScrolled = contentOffset.y > SCROLLED_THRESHOLD;
    scrollOffset.set(contentOffset.y);
    if (isScrolled !== wasScrolled) scheduleOnRN(onScrolledChange, isScrolled);
  });

  useEffect(() => {
    if (resetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={footerHeight + layout.inputClearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
    >
      <ScrollOffsetContext value={scrollOffset}>{hero}</ScrollOffsetContext>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
