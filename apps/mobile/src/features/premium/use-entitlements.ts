import type { UseQueryResult } from '@tanstack/react-query';
import { listActiveGrants, MINUTE_MS, type EntitlementStatus } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';

export const ENTITLEMENTS_QUERY_KEY = ['entitlements'];

export function useEntitlementStatus(): UseQueryResult<EntitlementStatus> {
  const { apiClient } = useAccountServices();
  return useCachedQuery({
    queryKey: ENTITLEMENTS_QUERY_KEY,
    queryFn: () => apiClient.request('GET /v1/entitlements'),
    staleTime: MINUTE_MS,
  });
}

/** Offline, the cached grants apply until they expire. */
export function useEntitlements() {
  const { data, isPending } = useEntitlementStatus();
  const now = useCurrentTime();
  const premiumGrants = listActiveGrants(data?.grants ?? [], 'premium', now);
  const sharedJournalsGrants = listActiveGrants(data?.grants ?? [], 'shared_journals', now);
  return {
    hasPremium: premiumGrants.length > 0,
    hasSharedJournals: sharedJournalsGrants.length > 0,
    schoolName: premiumGrants.find((grant) => grant.source === 'school')?.schoolName ?? null,
    /** True until the first response or failure, when nothing is cached. */
    isLoading: isPending,
  };
}
