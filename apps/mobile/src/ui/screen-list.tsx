import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { ThemedRefreshControl } from './themed-refresh-control';
import { layout, spacing } from './tokens';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  isRefreshing?: boolean;
  onRefresh?: () => void;
}

/** A virtualized list that fills a Screen whose isScrollable and isPadded are false. */
export function ScreenList<Item extends { id: string }>({
  isRefreshing = false,
  onRefresh,
  ...listProps
}: ScreenListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyExtractor={({ id }) => id}
      // By default, FlashList inserts a new first item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={onRefresh && <ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.screenPadding, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
