import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeadingRefContext, useHeadingFocus } from './heading-focus';
import { PageHeading } from './headings';
import { ListDivider } from './list-row';
import { useIsScreenVisible } from './screen-visibility';
import { SheetPanel } from './sheet-panel';
import { layout, spacing } from './tokens';

interface SheetListProps<Item> extends Pick<FlatListProps<Item>, 'data' | 'keyExtractor' | 'renderItem'> {
  title: string;
  message: string;
}

interface ListSheetProps<Item> extends SheetListProps<Item> {
  isVisible: boolean;
  onClose: () => void;
}

/** FlashList needs a parent of known height, and a sheet takes its height from its content. */
function SheetList<Item>({ title, message, ...listProps }: SheetListProps<Item>) {
  const bottomInset = useSafeAreaInsets().bottom;
  const { headingRef } = useHeadingFocus(true, title);
  return (
    <HeadingRefContext value={headingRef}>
      <FlatList
        {...listProps}
        tabIndex={0}
        alwaysBounceVertical={false}
        ListHeaderComponent={<PageHeading variant="title" title={title} message={message} />}
        ListHeaderComponentStyle={styles.header}
        ItemSeparatorComponent={ListDivider}
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      />
    </HeadingRefContext>
  );
}

/** A sheet whose content is a virtualized list. Like Sheet, it unmounts while its screen is covered. */
export function ListSheet<Item>({ isVisible, onClose, ...listProps }: ListSheetProps<Item>) {
  const isScreenVisible = useIsScreenVisible();
  if (!isVisible || !isScreenVisible) return null;
  return (
    <SheetPanel title={listProps.title} onClose={onClose}>
      <SheetList {...listProps} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { paddingHorizontal: layout.screenPadding },
  header: { paddingBottom: spacing.lg },
});
