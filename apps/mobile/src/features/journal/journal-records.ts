import { getPlainText, groupBookPages, type BookPage, type JournalEntry } from '@wellness/domain';
import type { LocalRecord, RecordReader } from '../../data/records/record-reader';
import type { RecordWriter } from '../../data/records/record-writer';

export const JOURNAL_RECORD_TYPES = ['journal_entry', 'check_in'] as const;

export type JournalRecord = LocalRecord<'journal_entry'> | LocalRecord<'check_in'>;

export interface Book {
  pages: BookPage[];
  /** The records that have at least one conflict revision. */
  revisedRecordIds: ReadonlySet<string | null>;
}

/** Reads no value. */
export function readBook(store: RecordReader, bookId: string | null): Book {
  const revisionKeys = store.listKeys(JOURNAL_RECORD_TYPES, { bookId, state: 'revision' });
  return {
    pages: groupBookPages(store.listKeys(JOURNAL_RECORD_TYPES, { bookId })),
    revisedRecordIds: new Set(revisionKeys.map(({ revisionOf }) => revisionOf)),
  };
}

export function readJournalRecord(store: RecordReader, id: string): JournalRecord | null {
  return store.getRecord('journal_entry', id) ?? store.getRecord('check_in', id);
}

export function readPageRecords(store: RecordReader, { recordIds }: BookPage): JournalRecord[] {
  return recordIds.flatMap((id) => readJournalRecord(store, id) ?? []);
}

export function getRecordEntry(record: JournalRecord): JournalEntry {
  return record.type === 'check_in' ? record.data.journalEntry : record.data;
}

/** The body, followed by the photo captions. */
export function getEntryText({ body, attachments }: JournalEntry): string {
  const captions = attachments.filter((attachment) => attachment.kind === 'photo').map(({ caption }) => caption);
  return [getPlainText(body), ...captions].join('\n\n');
}

export function getWrittenText(record: JournalRecord): string {
  return getEntryText(getRecordEntry(record));
}

export function toggleFavorite(store: RecordWriter, record: JournalRecord): void {
  const entry = getRecordEntry(record);
  const journalEntry = { ...entry, isFavorite: !entry.isFavorite };
  const data = record.type === 'check_in' ? { ...record.data, journalEntry } : journalEntry;
  store.saveRecord({ type: record.type, id: record.id, data, baseVersion: record.version });
}
