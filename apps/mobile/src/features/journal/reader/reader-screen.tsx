import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { useHardwareBack } from '../../../ui/use-hardware-back';
import { useStoredBook } from '../../shared-books/use-books';
import { EmptyBookView } from '../empty-book-view';
import { journalArtworks } from '../journal-artworks';
import { getBookParams } from '../journal-navigation';
import { ReadErrorView } from '../read-error-view';
import { PageBrowser } from '../search/page-browser';
import { useBook } from '../use-journal-records';
import { OpenBook } from './open-book';
import { usePagePosition } from './use-page-position';

export function ReaderScreen() {
  const { bookId = null, entryId } = useLocalSearchParams<{ bookId?: string; entryId?: string }>();
  return <Reader key={`${bookId}/${entryId}`} bookId={bookId} entryId={entryId} />;
}

function Reader({ bookId, entryId }: { bookId: string | null; entryId: string | undefined }) {
  const { t } = useTranslation('journal');
  const book = useBook(bookId);
  const title = useStoredBook(bookId)?.title ?? t('title');
  const pages = book.data?.pages ?? [];
  const position = usePagePosition(pages, entryId);
  const [isListVisible, setIsListVisible] = useState(false);
  const currentPage = pages[position.pageIndex];
  useHardwareBack(isListVisible ? () => setIsListVisible(false) : navigateBack);

  function selectRecord(recordId: string) {
    position.showRecord(recordId);
    setIsListVisible(false);
  }

  if (book.isError || pages.length === 0) {
    return (
      <Screen title={title}>
        {book.isError ? <ReadErrorView onRetry={book.retry} /> : <EmptyBookView bookId={bookId} />}
      </Screen>
    );
  }
  if (currentPage === undefined) {
    return (
      <Screen title={title}>
        <StateView
          kind="empty"
          artwork={journalArtworks.noResults}
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.openBook'), onPress: () => position.showPage(pages.length - 1) }}
          secondaryAction={{
            label: t('missing.openTrash'),
            onPress: () => router.push({ pathname: '/trash', params: getBookParams(bookId) }),
          }}
        />
      </Screen>
    );
  }
  if (isListVisible) {
    return <PageBrowser bookId={bookId} onSelect={selectRecord} onClose={() => setIsListVisible(false)} />;
  }
  return (
    <OpenBook
      bookId={bookId}
      book={book.data}
      currentPage={currentPage}
      position={position}
      onShowList={() => setIsListVisible(true)}
    />
  );
}
