import { getPlainText } from '@wellness/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '../../data/records/record-reader';
import { Column } from '../../ui/layout';
import { CheckInsPage } from './check-ins-page';
import { EntryPage } from './entry-page';
import type { JournalRecord } from './journal-records';
import { PagePinButton, PageSyncLabel, RecordButtons } from './page-controls';
import { PageHeader } from './page-header';
import { StickyNotePage } from './sticky-note-page';

/** records is one entry, or the check-ins of one date. */
export const PageContent = memo(function PageContent({ records }: { records: readonly JournalRecord[] }) {
  const [firstRecord] = records;
  if (firstRecord === undefined) return null;
  if (firstRecord.type === 'check_in') {
    const checkIns = records.filter((record) => record.type === 'check_in');
    return <CheckInsPage localDate={firstRecord.localDate} records={checkIns} />;
  }
  if (firstRecord.data.kind === 'supporter') return <SupporterPage record={firstRecord} />;
  return <EntryPage record={firstRecord} />;
});

function SupporterPage({ record }: { record: LocalRecord<'journal_entry'> }) {
  const { t } = useTranslation('journal');
  const name = record.data.supporterName ?? '';
  return (
    <StickyNotePage
      seed={record.id}
      text={getPlainText(record.data.body)}
      signature={name}
      header={
        <PageHeader
          localDate={record.localDate}
          detail={t('page.noteFrom', { name })}
          trailing={<RecordButtons record={record} />}
        />
      }
      footer={
        <Column>
          <PagePinButton record={record} />
          <PageSyncLabel record={record} />
        </Column>
      }
    />
  );
}
