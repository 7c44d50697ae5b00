import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFilter } from '../../data/records/record-reader';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useRecordKeys } from '../../data/records/use-records';
import { useAccountServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';
import { JOURNAL_RECORD_TYPES, readBook, readJournalRecord } from './journal-records';

export function useBook(bookId: string | null) {
  const read = useCallback((store: RecordStore) => readBook(store, bookId), [bookId]);
  return useRecordQuery(JOURNAL_RECORD_TYPES, read);
}

/** Reads no value. keys is empty when isError. */
export function useNewestKeys(filter: RecordFilter) {
  const { data, isError, retry } = useRecordKeys(JOURNAL_RECORD_TYPES, filter);
  const keys = useMemo(() => data?.toReversed() ?? [], [data]);
  return { keys, isError, retry };
}

export function useJournalRecord(id: string) {
  const read = useCallback((store: RecordStore) => readJournalRecord(store, id), [id]);
  return useRecordQuery(JOURNAL_RECORD_TYPES, read);
}

/** The returned function runs write, then shows successToast, or an error toast when write throws. */
export function useJournalWrite() {
  const { t } = useTranslation('journal');
  const { recordStore } = useAccountServices();
  return (write: (store: RecordStore) => unknown, successToast?: Parameters<typeof showToast>[0]) => {
    try {
      write(recordStore);
      if (successToast) showToast(successToast);
    } catch {
      showToast({ kind: 'error', message: t('writeFailed') });
    }
  };
}
