import { SECOND_MS, type ConsentOverview, type ConsentRequestInput } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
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
  return useQueryDataMutation(CONSENT_QUERY_KEY, (apiClient, { parentEmail, language }: ConsentRequestInput) =>
    apiClient.request('POST /v1/consent/requests', { body: { parentEmail, language } }),
  );
}
