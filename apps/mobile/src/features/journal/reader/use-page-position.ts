import type { BookPage } from '@wellness/domain';
import { useState } from 'react';

interface PagePosition {
  /** The reader stays on this record when pages are added before it, or when its date changes. */
  recordId: string | undefined;
  /** Used when recordId is not in the book. */
  fallbackIndex: number;
}

function findPageIndex(pages: readonly BookPage[], { recordId, fallbackIndex }: PagePosition): number {
  const index = recordId === undefined ? -1 : pages.findIndex(({ recordIds }) => recordIds.includes(recordId));
  return index === -1 ? Math.min(fallbackIndex, pages.length - 1) : index;
}

/** Starts at initialRecordId, or on the last page without one. pageIndex is -1 while initialRecordId is not in pages. */
export function usePagePosition(pages: readonly BookPage[], initialRecordId: string | undefined) {
  const [position, setPosition] = useState<PagePosition>({
    recordId: initialRecordId,
    fallbackIndex: initialRecordId === undefined ? Infinity : -1,
  });

  function getPositionAt(index: number): PagePosition {
    return { recordId: pages[index]?.recordIds[0], fallbackIndex: Math.max(index, 0) };
  }

  return {
    pageIndex: findPageIndex(pages, position),
    showPage: (index: number) => setPosition(getPositionAt(index)),
    showRecord: (recordId: string) =>
      setPosition({ recordId, fallbackIndex: findPageIndex(pages, { recordId, fallbackIndex: Infinity }) }),
    movePage: (offset: number) => setPosition((current) => getPositionAt(findPageIndex(pages, current) + offset)),
  };
}
