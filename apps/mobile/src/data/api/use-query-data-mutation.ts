import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useAccountServices } from '../services-context';
import type { ApiClient } from './api-client';

/** A mutation whose response replaces the data of queryKey. */
export function useQueryDataMutation<Input = void>(
  queryKey: QueryKey,
  sendRequest: (apiClient: ApiClient, input: Input) => Promise<object>,
) {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    async onSuccess(data) {
      // A fetch that started before the change would overwrite data.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, data);
    },
  });
}
