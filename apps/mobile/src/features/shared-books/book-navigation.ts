import { router, type Href } from 'expo-router';

export function getSharedBookHref(bookId: string): Href {
  return { pathname: '/shared-books/[bookId]', params: { bookId } };
}

export function openSharedBook(bookId: string): void {
  router.push(getSharedBookHref(bookId));
}
