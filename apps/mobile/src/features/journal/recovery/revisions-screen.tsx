import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordStore } from '../../../data/records/record-store';
import { useRecordQuery } from '../../../data/records/use-record-query';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { JOURNAL_RECORD_TYPES, readJournalRecord } from '../journal-records';
import { ReadErrorView } from '../read-error-view';
import { RevisionViewer } from './revision-viewer';

export function RevisionsScreen() {
  const { t } = useTranslation('journal');
  const { entryId = '' } = useLocalSearchParams<{ entryId?: string }>();
  const readVersions = useCallback(
    (store: RecordStore) => ({
      current: readJournalRecord(store, entryId),
      revisions: [...store.listRevisions('journal_entry', entryId), ...store.listRevisions('check_in', entryId)],
    }),
    [entryId],
  );
  const { data, isError, retry } = useRecordQuery(JOURNAL_RECORD_TYPES, readVersions);

  if (data?.current && data.revisions.length > 0) {
    return <RevisionViewer current={data.current} revisions={data.revisions} />;
  }
  return (
    <Screen title={t('revisions.title')}>
      {isError ? (
        <ReadErrorView onRetry={retry} />
      ) : (
        <StateView
          kind="empty"
          title={t('revisions.emptyTitle')}
          message={t('revisions.emptyMessage')}
          action={{ label: t('backToJournal'), onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
