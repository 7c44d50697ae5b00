import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { LinkedChildList } from '@wellness/domain';
import type { ApiClient } from '../../data/api/api-client';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';

export const CHILDREN_QUERY_KEY = ['children'];

export function useChildren() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({ queryKey: CHILDREN_QUERY_KEY, queryFn: () => apiClient.request('GET /v1/children') });
}

function useChildListMutation<Input = void>(
  sendRequest: (apiClient: ApiClient, input: Input) => Promise<LinkedChildList>,
) {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(apiClient, input),
    async onSuccess(childList) {
      await queryClient.cancelQueries({ queryKey: CHILDREN_QUERY_KEY });
      queryClient.setQueryData(CHILDREN_QUERY_KEY, childList);
    },
  });
}

export function useSetConsent(childId: string) {
  return useChildListMutation((apiClient, hasConsent: boolean) =>
    apiClient.request('PUT /v1/children/:childId/consent', { params: { childId }, body: { hasConsent } }),
  );
}

export function useOfferContact(childId: string) {
  return useChildListMutation((apiClient, phoneNumber: string) =>
    apiClient.request('PUT /v1/children/:childId/contact-offer', { params: { childId }, body: { phoneNumber } }),
  );
}

export function useWithdrawContactOffer(childId: string) {
  return useChildListMutation((apiClient) =>
    apiClient.request('DELETE /v1/children/:childId/contact-offer', { params: { childId } }),
  );
}
