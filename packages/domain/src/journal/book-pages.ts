import { countDaysBetween, type LocalDate } from '../time/index.ts';

interface PageRecordKey {
  id: string;
  type: string;
  localDate: LocalDate;
}

export interface BookPage {
  /** The id of the entry, or one derived from localDate for a page of check-ins. */
  id: string;
  localDate: LocalDate;
  recordIds: string[];
}

/** Each entry is a page. The check-ins of one date share a page, at the position of the first of them. */
export function groupBookPages(keys: readonly PageRecordKey[]): BookPage[] {
  const pageById = new Map<string, BookPage>();
  for (const { id, type, localDate } of keys) {
    const pageId = type === 'check_in' ? `check-ins/${localDate}` : id;
    const page = pageById.get(pageId);
    if (page) page.recordIds.push(id);
    else pageById.set(pageId, { id: pageId, localDate, recordIds: [id] });
  }
  return [...pageById.values()];
}

/** Returns the first page of the date closest to localDate, or -1 when pages is empty. */
export function findNearestPageIndex(pages: readonly BookPage[], localDate: LocalDate): number {
  const distances = pages.map((page) => Math.abs(countDaysBetween(page.localDate, localDate)));
  return distances.indexOf(distances.reduce((minimum, distance) => Math.min(minimum, distance), Infinity));
}
