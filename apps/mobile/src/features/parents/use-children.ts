import { useCachedQuery } from '../../data/api/use-cached-query';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
import { useAccountServices } from '../../data/services-context';

export const CHILDREN_QUERY_KEY = ['children'];

export function useChildren() {
  const { apiClient } = useAccountServices();
  return useCachedQuery({ queryKey: CHILDREN_QUERY_KEY, queryFn: () => apiClient.request('GET /v1/children') });
}

export function useSetConsent(childId: string) {
  return useQueryDataMutation(CHILDREN_QUERY_KEY, (apiClient, hasConsent: boolean) =>
    apiClient.request('PUT /v1/children/:childId/consent', { params: { childId }, body: { hasConsent } }),
  );
}

export function useOfferContact(childId: string) {
  return useQueryDataMutation(CHILDREN_QUERY_KEY, (apiClient, phoneNumber: string) =>
    apiClient.request('PUT /v1/children/:childId/contact-offer', { params: { childId }, body: { phoneNumber } }),
  );
}

export function useWithdrawContactOffer(childId: string) {
  return useQueryDataMutation(CHILDREN_QUERY_KEY, (apiClient) =>
    apiClient.request('DELETE /v1/children/:childId/contact-offer', { params: { childId } }),
  );
}
