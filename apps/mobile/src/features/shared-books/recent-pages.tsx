import type { SharedBook } from '@wellness/domain';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { compareRecordKeys } from '../../data/records/record-key';
import type { LocalRecord, RecordReader } from '../../data/records/record-reader';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useAccountServices } from '../../data/services-context';
import { useToday } from '../../data/use-current-time';
import { useFormatters } from '../../i18n/use-formatters';
import { SectionHeader } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { getBookParams } from '../journal/journal-navigation';
import { ReadErrorView } from '../journal/read-error-view';
import { useAuthorName } from './use-author-name';

const MAX_ROW_COUNT = 3;
/** A key does not name the author, so this many of the newest values are read. */
const MAX_READ_COUNT = 20;

function readRecentEntries(store: RecordReader, books: SharedBook[], userId: string): LocalRecord<'journal_entry'>[] {
  return books
    .flatMap(({ id }) => store.listKeys(['journal_entry'], { bookId: id }))
    .sort((first, second) => compareRecordKeys(second, first))
    .slice(0, MAX_READ_COUNT)
    .flatMap(({ id }) => store.getRecord('journal_entry', id) ?? [])
    .filter(({ authorId }) => authorId !== userId)
    .slice(0, MAX_ROW_COUNT);
}

/** The newest entries by other people. */
export function RecentPages({ books }: { books: SharedBook[] }) {
  const { t } = useTranslation('shared-books');
  const { userId } = useAccountServices();
  const { formatLocalDate, formatTime } = useFormatters();
  const today = useToday();
  const getAuthorName = useAuthorName();
  const read = useCallback((store: RecordReader) => readRecentEntries(store, books, userId), [books, userId]);
  const entries = useRecordQuery('journal_entry', read);
  if (entries.isError) return <ReadErrorView onRetry={entries.retry} />;
  if (entries.data.length === 0) return null;

  return (
    <Column gap="xs">
      <SectionHeader title={t('recent.title')} />
      <List>
        {entries.data.map((entry) => {
          const { id, bookId, localDate, createdAt, data } = entry;
          const name = getAuthorName(entry) ?? '';
          const timeText = localDate === today ? formatTime(createdAt) : formatLocalDate(localDate, 'dayMonth');
          return (
            <ListRow
              key={id}
              avatarName={name}
              title={t(`recent.${data.attachments[0]?.kind ?? 'page'}`, { name })}
              description={[books.find((book) => book.id === bookId)?.title, timeText].join(' · ')}
              onPress={() => router.push({ pathname: '/book', params: { entryId: id, ...getBookParams(bookId) } })}
            />
          );
        })}
      </List>
    </Column>
  );
}
