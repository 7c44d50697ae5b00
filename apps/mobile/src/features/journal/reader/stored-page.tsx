import type { BookPage } from '@wellness/domain';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { RecordStore } from '../../../data/records/record-store';
import { useRecordQuery } from '../../../data/records/use-record-query';
import { paperColors } from '../../../ui/colors';
import { spacing } from '../../../ui/tokens';
import { JOURNAL_RECORD_TYPES, readPageRecords } from '../journal-records';
import { PageContent } from '../page-content';
import { ReadErrorView } from '../read-error-view';

/** Reads its own records, so that an unreadable page leaves the rest of the book usable. */
export function StoredPage({ page }: { page: BookPage }) {
  const read = useCallback((store: RecordStore) => readPageRecords(store, page), [page]);
  const records = useRecordQuery(JOURNAL_RECORD_TYPES, read);
  if (!records.isError) return <PageContent records={records.data} />;
  return (
    <ScrollView style={styles.errorPage} contentContainerStyle={styles.errorContent}>
      <ReadErrorView scope="page" onRetry={records.retry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  errorPage: { backgroundColor: paperColors.plain },
  errorContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
