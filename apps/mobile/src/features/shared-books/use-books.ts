import type { BookDetails, BookMemberIds, SharedBook } from '@wellness/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
import { useAccountServices } from '../../data/services-context';

const BOOKS_QUERY_KEY = ['books'];

function useOverviewQuery({ enabled }: { enabled: boolean }) {
  const { apiClient } = useAccountServices();
  return useCachedQuery({ queryKey: BOOKS_QUERY_KEY, queryFn: () => apiClient.request('GET /v1/books'), enabled });
}

/** Other people change a book, so its details and its entries are fetched whenever the screen gains focus. */
export function useBookOverview() {
  const { syncEngine } = useAccountServices();
  const query = useOverviewQuery({ enabled: true });
  const { refetch } = query;
  const bookCount = query.data?.books.length ?? 0;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  useFocusEffect(
    useCallback(() => {
      if (bookCount > 0) void syncEngine.syncNow();
    }, [bookCount, syncEngine]),
  );
  return query;
}

/** The last fetched overview. It makes no request, so every page and list row can call it. */
export function useStoredOverview() {
  return useOverviewQuery({ enabled: false }).data;
}

export function useStoredBook(bookId: string | null): SharedBook | undefined {
  return useStoredOverview()?.books.find(({ id }) => id === bookId);
}

export function useIsBookReadOnly(bookId: string | null): boolean {
  return useStoredBook(bookId)?.isWritable === false;
}

export function useSaveBook(bookId: string) {
  return useQueryDataMutation(BOOKS_QUERY_KEY, (apiClient, body: BookDetails) =>
    apiClient.request('PUT /v1/books/:bookId', { params: { bookId }, body }),
  );
}

export function useRemoveMember() {
  return useQueryDataMutation(BOOKS_QUERY_KEY, (apiClient, params: BookMemberIds) =>
    apiClient.request('DELETE /v1/books/:bookId/members/:userId', { params }),
  );
}

export function useApproveJoinRequest() {
  return useQueryDataMutation(BOOKS_QUERY_KEY, (apiClient, params: BookMemberIds) =>
    apiClient.request('POST /v1/books/:bookId/join-requests/:userId/approval', { params }),
  );
}

export function useDiscardJoinRequest() {
  return useQueryDataMutation(BOOKS_QUERY_KEY, (apiClient, params: BookMemberIds) =>
    apiClient.request('DELETE /v1/books/:bookId/join-requests/:userId', { params }),
  );
}

export function useSetBlock() {
  const { syncEngine } = useAccountServices();
  return useQueryDataMutation(
    BOOKS_QUERY_KEY,
    async (apiClient, { userId, isBlocked }: { userId: string; isBlocked: boolean }) => {
      const route = isBlocked ? 'PUT /v1/blocks/:userId' : 'DELETE /v1/blocks/:userId';
      const overview = await apiClient.request(route, { params: { userId } });
      // The pull removes or restores that person's entries.
      void syncEngine.syncNow();
      return overview;
    },
  );
}
