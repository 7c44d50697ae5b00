import { router } from 'expo-router';
import type { JournalRecord } from './journal-records';

/** The personal journal has no bookId parameter. */
export function getBookParams(bookId: string | null): { bookId?: string } {
  return bookId === null ? {} : { bookId };
}

export function openBookAtRecord(recordId: string): void {
  router.push({ pathname: '/book', params: { entryId: recordId } });
}

export function openNewEntry(bookId: string | null): void {
  router.push({ pathname: '/write', params: getBookParams(bookId) });
}

export function openRecordEditor({ type, id, bookId }: JournalRecord): void {
  if (type === 'check_in') router.push({ pathname: '/check-in', params: { id } });
  else router.push({ pathname: '/write', params: { entryId: id, ...getBookParams(bookId) } });
}
