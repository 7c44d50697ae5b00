import { createContext, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReduceMotion } from './reduce-motion';
import { SCROLLED_THRESHOLD } from './scroll-edge';
import { ThemedRefreshControl } from './themed-refresh-control';
import { layout } from './tokens';

/** Within this distance of the end, only padding is out of view. */
const END_THRESHOLD = 32;

/** The vertical scroll offset for the hero of a Screen; null anywhere else. */
export const ScrollOffsetContext = createContext<SharedValue<number> | null>(null);

export interface ScreenScrollHandle {
  scrollToEnd: () => void;
}

interface ScreenScrollViewProps {
  ref: Ref<ScreenScrollHandle> | undefined;
  resetKey: string | number | undefined;
  footerHeight: number;
  isRefreshing: boolean;
  onRefresh: (() => void) | undefined;
  onScrolledChange: (isScrolled: boolean) => void;
  onEndVisibleChange: ((isEndVisible: boolean) => void) | undefined;
  hero: ReactNode;
  children: ReactNode;
}

export function ScreenScrollView({
  ref,
  resetKey,
  footerHeight,
  isRefreshing,
  onRefresh,
  onScrolledChange,
  onEndVisibleChange,
  hero,
  children,
}: ScreenScrollViewProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isReduceMotionEnabled = useReduceMotion();
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(Infinity);
  const contentHeight = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const wasScrolled = scrollOffset.get() > SCROLLED_THRESHOLD;
    const isScrolled = contentOffset.y > SCROLLED_THRESHOLD;
    scrollOffset.set(contentOffset.y);
    if (isScrolled !== wasScrolled) scheduleOnRN(onScrolledChange, isScrolled);
  });

  useAnimatedReaction(
    () => contentHeight.get() - viewportHeight.get() - scrollOffset.get() <= END_THRESHOLD,
    (isEndVisible, wasEndVisible) => {
      if (onEndVisibleChange && isEndVisible !== wasEndVisible) scheduleOnRN(onEndVisibleChange, isEndVisible);
    },
  );

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated: !isReduceMotionEnabled }),
  }));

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
      onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => contentHeight.set(height)}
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
