import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { useTranslation } from 'react-i18next';
import type { RecordReader } from '../../data/records/record-reader';
import { MOVED_RECORD_ID_PREFIX } from '../../data/records/record-replica';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useAccountValue } from '../../data/values/use-stored-value';
import { defineValue } from '../../data/values/value-store';
import { Notice } from '../../ui/notice';
import { openBookAtRecord } from '../journal/journal-navigation';
import { useJournalWrite } from '../journal/use-journal-records';

const ACKNOWLEDGED_IDS = defineValue<string[]>('shared-books/acknowledged-moved-ids', []);

function listMovedIds(store: RecordReader): string[] {
  return store
    .listKeys(['journal_entry'])
    .map(({ id }) => id)
    .filter((id) => id.startsWith(MOVED_RECORD_ID_PREFIX));
}

/** Tells the author that sync moved writing from a shared book to their own journal. */
export function MovedWritingNotice() {
  const { t } = useTranslation('shared-books');
  const writeJournal = useJournalWrite();
  const movedIds = useRecordQuery('journal_entry', listMovedIds).data ?? [];
  const [acknowledgedIds, setAcknowledgedIds] = useAccountValue(ACKNOWLEDGED_IDS);
  const newIds = movedIds.filter((id) => !acknowledgedIds.includes(id));
  const [firstId] = newIds;
  if (firstId === undefined) return null;

  const showEntry = () => {
    writeJournal(() => setAcknowledgedIds(movedIds));
    openBookAtRecord(firstId);
  };

  return (
    <Notice
      icon={BookOpenIcon}
      title={t('moved.title', { count: newIds.length })}
      message={t('moved.message')}
      action={{ label: t('moved.action'), onPress: showEntry }}
    />
  );
}
