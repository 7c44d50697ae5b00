import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordKey } from '../../data/records/record-key';
import { useFormatters } from '../../i18n/use-formatters';
import { getMonthStart } from '../../ui/calendar-grid';
import { SectionHeader } from '../../ui/headings';
import { ScreenList } from '../../ui/screen-list';
import { layout, spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { RecordCard } from './record-card';

interface RecordListProps extends Omit<ComponentProps<typeof RecordCard>, 'recordId'> {
  keys: readonly RecordKey[];
  header?: ReactElement;
  emptyView?: ReactElement;
}

/** A virtualized list with a heading for each month. It extends into the padding of its screen. */
export function RecordList({ keys, header, emptyView, ...cardProps }: RecordListProps) {
  const refreshProps = usePullToRefresh();
  const { formatLocalDate } = useFormatters();

  function renderRow({ item: key, index }: { item: RecordKey; index: number }) {
    const previousKey = keys[index - 1];
    const startsMonth = !previousKey || getMonthStart(previousKey.localDate) !== getMonthStart(key.localDate);
    return (
      <View style={styles.row}>
        {startsMonth && (
          <View style={styles.month}>
            <SectionHeader variant="caption" title={formatLocalDate(key.localDate, 'monthYear')} />
          </View>
        )}
        <RecordCard recordId={key.id} {...cardProps} />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <ScreenList
        {...refreshProps}
        data={keys}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -layout.screenPadding },
  content: { paddingTop: 0 },
  row: { paddingBottom: spacing.sm },
  month: { paddingVertical: spacing.sm },
});
