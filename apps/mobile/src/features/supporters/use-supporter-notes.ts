import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';

const NOTES_QUERY_KEY = ['supporter-notes'];

export function useWaitingNotes() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: NOTES_QUERY_KEY,
    queryFn: async () => (await apiClient.request('GET /v1/supporter-notes')).notes,
  });
}

export function useSupporterNote(noteId: string) {
  const { apiClient } = useAccountServices();
  return useQuery({
    queryKey: ['supporter-note', noteId],
    // The server no longer has a note that was kept, while the screen still shows it.
    staleTime: 'static',
    gcTime: 0,
    queryFn: () => apiClient.request('GET /v1/supporter-notes/:noteId', { params: { noteId } }),
  });
}

export function useKeepNote(noteId: string) {
  const { apiClient, syncEngine } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.request('POST /v1/supporter-notes/:noteId/approval', { params: { noteId } }),
    onSuccess() {
      void syncEngine.syncNow();
      return queryClient.invalidateQueries({ queryKey: NOTES_QUERY_KEY });
    },
  });
}

export function useDeleteNote(noteId: string) {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.request('DELETE /v1/supporter-notes/:noteId', { params: { noteId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTES_QUERY_KEY }),
  });
}
