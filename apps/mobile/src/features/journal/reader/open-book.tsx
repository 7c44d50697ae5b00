import { findNearestPageIndex, type BookPage, type LocalDate } from '@wellness/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../ui/sheet';
import { showToast } from '../../../ui/toast';
import { useIsBookReadOnly } from '../../shared-books/use-books';
import { OpenBookScreen } from '../book-frame';
import { JournalCalendar } from '../calendar/journal-calendar';
import { openNewEntry } from '../journal-navigation';
import type { Book } from '../journal-records';
import { PageActionsContext } from '../page-controls';
import { PageTurner, type PageTurnerHandle } from '../page-curl/page-turner';
import { MonthButton } from './month-button';
import { PageActionsSheet } from './page-actions-sheet';
import { ReaderFooter } from './reader-footer';
import { StoredPage } from './stored-page';
import type { usePagePosition } from './use-page-position';

interface OpenBookProps {
  bookId: string | null;
  book: Book;
  currentPage: BookPage;
  position: ReturnType<typeof usePagePosition>;
  onShowList: () => void;
}

export function OpenBook({ bookId, book, currentPage, position, onShowList }: OpenBookProps) {
  const { t } = useTranslation('journal');
  const isReadOnly = useIsBookReadOnly(bookId);
  const pageTurnerRef = useRef<PageTurnerHandle>(null);
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const [actionsRecordId, setActionsRecordId] = useState<string | null>(null);
  const { pages, revisedRecordIds } = book;
  const { pageIndex } = position;

  function renderPage(index: number) {
    const page = pages[index];
    return page && <StoredPage key={page.id} page={page} />;
  }

  function openActions(recordId: string) {
    position.showRecord(recordId);
    setActionsRecordId(recordId);
  }

  function jumpToDate(localDate: LocalDate) {
    const index = findNearestPageIndex(pages, localDate);
    setIsCalendarVisible(false);
    position.showPage(index);
    if (pages[index]?.localDate !== localDate) showToast({ kind: 'info', message: t('reader.nearestPage') });
  }

  function writePage() {
    // An index past the end selects the last page, which will be the new one.
    position.showPage(Infinity);
    openNewEntry(bookId);
  }

  return (
    <PageActionsContext value={{ revisedRecordIds, openActions }}>
      <OpenBookScreen
        headerLeading={<MonthButton localDate={currentPage.localDate} onPress={() => setIsCalendarVisible(true)} />}
        footer={
          <ReaderFooter
            pageIndex={pageIndex}
            pageCount={pages.length}
            isReadOnly={isReadOnly}
            onTurn={(direction) => pageTurnerRef.current?.turnPage(direction)}
            onShowList={onShowList}
            onWrite={writePage}
          />
        }
      >
        <PageTurner
          ref={pageTurnerRef}
          pages={{
            previous: renderPage(pageIndex - 1),
            current: renderPage(pageIndex),
            next: renderPage(pageIndex + 1),
          }}
          onTurn={position.movePage}
        />
      </OpenBookScreen>
      <Sheet isVisible={isCalendarVisible} onClose={() => setIsCalendarVisible(false)} title={t('reader.jumpToDate')}>
        <JournalCalendar bookId={bookId} pages={pages} value={currentPage.localDate} onChange={jumpToDate} />
      </Sheet>
      {actionsRecordId !== null && (
        <PageActionsSheet recordId={actionsRecordId} onClose={() => setActionsRecordId(null)} />
      )}
    </PageActionsContext>
  );
}
