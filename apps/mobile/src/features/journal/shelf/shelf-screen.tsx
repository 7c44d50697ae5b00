import { router } from 'expo-router';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../ui/layout';
import { List, ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { DraftRecoveryCard } from '../../journal-editor/draft-recovery-card';
import { PromptOfDayCard } from '../../prompts/prompt-of-day-card';
import { BookSpines } from '../../shared-books/book-spines';
import { MovedWritingNotice } from '../../shared-books/moved-writing-notice';
import { SharedBooksRow } from '../../shared-books/shared-books-row';
import { useBookOverview } from '../../shared-books/use-books';
import { NotesRow } from '../../supporters/notes-row';
import { usePullToRefresh } from '../../sync/use-pull-to-refresh';
import { EmptyBookView } from '../empty-book-view';
import { ReadErrorView } from '../read-error-view';
import { useBook, useNewestKeys } from '../use-journal-records';
import { BrowseTiles } from './browse-tiles';
import { Shelf } from './shelf';
import { WriteButtons } from './write-buttons';

export function ShelfScreen() {
  const { t } = useTranslation('journal');
  const refreshProps = usePullToRefresh();
  const book = useBook(null);
  return (
    <Screen title={t('title')} navigation="none" {...refreshProps}>
      {book.isError ? <ReadErrorView onRetry={book.retry} /> : <ShelfContent pageCount={book.data.pages.length} />}
    </Screen>
  );
}

function ShelfContent({ pageCount }: { pageCount: number }) {
  const { t } = useTranslation('journal');
  const trashedCount = useNewestKeys({ state: 'trashed' }).keys.length;
  const sharedBooks = useBookOverview().data?.books ?? [];
  const hasPages = pageCount > 0;
  return (
    <>
      <DraftRecoveryCard />
      <MovedWritingNotice />
      {hasPages ? (
        <>
          <Shelf pageCount={pageCount}>{sharedBooks.length > 0 ? <BookSpines books={sharedBooks} /> : undefined}</Shelf>
          <Column gap="md">
            <WriteButtons />
            <PromptOfDayCard />
            <NotesRow />
            <BrowseTiles />
          </Column>
        </>
      ) : (
        <EmptyBookView bookId={null} />
      )}
      <List>
        {!hasPages && <NotesRow />}
        <SharedBooksRow />
        {hasPages && (
          <ListRow
            icon={LightbulbIcon}
            title={t('shelf.prompts')}
            description={t('shelf.promptsDetail')}
            onPress={() => router.push('/prompts')}
          />
        )}
        {(hasPages || trashedCount > 0) && (
          <ListRow
            icon={TrashIcon}
            tint="grounding"
            title={t('trash.title')}
            description={trashedCount > 0 ? t('shelf.trashCount', { count: trashedCount }) : t('trash.emptyTitle')}
            onPress={() => router.push('/trash')}
          />
        )}
      </List>
    </>
  );
}
