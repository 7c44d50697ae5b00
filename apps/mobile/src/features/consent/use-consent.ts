import { useMutation, useQueryClient } from '@tanstack/react-query';
import { SECOND_MS, type ConsentOverview, type ConsentRequestInput } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices, useServices } from '../../data/services-context';

const CONSENT_QUERY_KEY = ['consent'];
const POLLING_INTERVAL_MS = 5 * SECOND_MS;

/** Polls for the answer to a request. After an approval it refreshes the account, which opens Home. */
export function useConsentOverview() {
  const { apiClient } = useAccountServices();
  const { sessionManager } = useServices();
  return useCachedQuery<ConsentOverview>({
    queryKey: CONSENT_QUERY_KEY,
    refetchInterval: ({ state }) => (state.data?.request ? POLLING_INTERVAL_MS : false),
    async queryFn() {
      const overview = await apiClient.request('GET /v1/consent');
      if (overview.accountState !== 'pending_consent') await sessionManager.refreshAccount();
      return overview;
    },
  });
}

export function useRequestConsent() {
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ parentEmail, language }: ConsentRequestInput) =>
      apiClient.request('POST /v1/consent/requests', { body: { parentEmail, language } }),
    async onSuccess(overview) {
      await queryClient.cancelQueries({ queryKey: CONSENT_QUERY_KEY });
      queryClient.setQueryData(CONSENT_QUERY_KEY, overview);
    },
  });
}
