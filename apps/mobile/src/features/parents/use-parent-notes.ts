import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ParentNotePage } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';

const PARENT_NOTES_QUERY_KEY = ['parent-notes'];

/** The newest page, which stays on the phone for use offline. */
export function useParentNotes() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: PARENT_NOTES_QUERY_KEY,
    queryFn: () => apiClient.request('GET /v1/parent-notes', { query: {} }),
  });
}

/** Loads only when the caller calls refetch. */
export function useOlderParentNotes(cursor: number) {
  const { apiClient } = useAccountServices();
  return useQuery({
    queryKey: [...PARENT_NOTES_QUERY_KEY, cursor],
    queryFn: () => apiClient.request('GET /v1/parent-notes', { query: { cursor } }),
    enabled: false,
  });
}

function useUpdatePages() {
  const queryClient = useQueryClient();
  return async (updatePage: (page: ParentNotePage) => ParentNotePage) => {
    const filter = { queryKey: PARENT_NOTES_QUERY_KEY };
    await queryClient.cancelQueries(filter);
    queryClient.setQueriesData<ParentNotePage>(filter, (page) => page && updatePage(page));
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
