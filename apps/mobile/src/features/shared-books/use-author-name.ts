import { findBookPerson, type RecordMetadata } from '@wellness/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../data/services-context';
import { useStoredOverview } from './use-books';

/** The returned function gives null for a record in the user's own journal. */
export function useAuthorName(): (record: Pick<RecordMetadata, 'bookId' | 'authorId'>) => string | null {
  const { t } = useTranslation('shared-books');
  const { userId } = useAccountServices();
  const books = useStoredOverview()?.books;
  return useCallback(
    ({ bookId, authorId }) => {
      if (bookId === null) return null;
      if (authorId === userId) return t('authors.self');
      const book = books?.find(({ id }) => id === bookId);
      return (book && findBookPerson(book, authorId)?.name) ?? t('authors.unknown');
    },
    [t, userId, books],
  );
}
