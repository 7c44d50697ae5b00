import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SCROLLED_THRESHOLD, ScrollEdge } from './scroll-edge';
import { ThemedRefreshControl } from './themed-refresh-control';
import { layout, spacing } from './tokens';

interface ListBottomEdge {
  /** The safe area inset directly below the content of a Screen: 0 above a footer or the tab bar. */
  inset: number;
  /** The footer's background, into which the list fades. Undefined without a footer. */
  fadeColor?: string;
}

export const ListBottomEdgeContext = createContext<ListBottomEdge>({ inset: 0 });

/** Fades the scroll view that precedes it into the footer of its Screen. */
export function FooterFade() {
  const { fadeColor } = use(ListBottomEdgeContext);
  return fadeColor === undefined ? null : <LinearGradient colors={[`${fadeColor}00`, fadeColor]} style={styles.fade} />;
}

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll' | 'style'> {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** A virtualized list that fills a Screen whose isScrollable and isPadded are false. It scrolls behind the home bar. */
export function ScreenList<Item extends { id: string | number }>({
  isRefreshing = false,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>) {
  const bottomInset = use(ListBottomEdgeContext).inset;
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollEdge isScrolled={isScrolled} />
      <FlashList
        tabIndex={0}
        keyExtractor={({ id }) => String(id)}
        // By default, FlashList inserts a new first item above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
        {...listProps}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_THRESHOLD)}
        style={{ marginBottom: -bottomInset }}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }, contentContainerStyle]}
      />
      <FooterFade />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingTop: spacing.sm },
  fade: { height: spacing.lg, marginTop: -spacing.lg, pointerEvents: 'none' },
});
