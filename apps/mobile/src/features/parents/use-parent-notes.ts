import { useInfiniteQuery, useMutation, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import type { ParentNotePage } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';

const PARENT_NOTES_QUERY_KEY = ['parent-notes'];
const OLDER_NOTES_QUERY_KEY = ['older-parent-notes'];

/** The newest page, which stays on the phone for use offline. */
export function useParentNotes() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: PARENT_NOTES_QUERY_KEY,
    queryFn: () => apiClient.request('GET /v1/parent-notes', { query: {} }),
  });
}

/** The pages from firstCursor on, which is null when there are none. A page loads only on fetchNextPage. */
export function useOlderParentNotes(firstCursor: number | null) {
  const { apiClient } = useAccountServices();
  return useInfiniteQuery({
    queryKey: [...OLDER_NOTES_QUERY_KEY, firstCursor],
    queryFn: ({ pageParam }) => apiClient.request('GET /v1/parent-notes', { query: { cursor: pageParam } }),
    initialPageParam: firstCursor ?? undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });
}

function useUpdatePages() {
  const queryClient = useQueryClient();
  return async (updatePage: (page: ParentNotePage) => ParentNotePage) => {
    await queryClient.cancelQueries({ queryKey: PARENT_NOTES_QUERY_KEY });
    await queryClient.cancelQueries({ queryKey: OLDER_NOTES_QUERY_KEY });
    queryClient.setQueriesData<ParentNotePage>(
      { queryKey: PARENT_NOTES_QUERY_KEY },
      (page) => page && updatePage(page),
    );
    queryClient.setQueriesData<InfiniteData<ParentNotePage>>(
      { queryKey: OLDER_NOTES_QUERY_KEY },
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
  };
}

export function useDeleteParentNote() {
  const { apiClient } = useAccountServices();
  const updatePages = useUpdatePages();
  return useMutation({
    mutationFn: (noteId: string) => apiClient.request('DELETE /v1/parent-notes/:noteId', { params: { noteId } }),
    onSuccess: (_result, noteId) =>
      updatePages((page) => ({ ...page, notes: page.notes.filter(({ id }) => id !== noteId) })),
  });
}

export function useMuteParentNotes() {
  const { apiClient } = useAccountServices();
  const updatePages = useUpdatePages();
  return useMutation({
    // A scope sends quick toggles in order.
    scope: { id: 'mute-parent-notes' },
    mutationFn: (isMuted: boolean) => apiClient.request('PUT /v1/parent-notes/mute', { body: { isMuted } }),
    onSuccess: (_result, isMuted) => updatePages((page) => ({ ...page, isMuted })),
  });
}
