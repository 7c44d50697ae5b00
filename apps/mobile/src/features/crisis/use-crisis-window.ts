import { getCrisisWindowEnd, MINUTE_MS } from '@wellness/domain';
import { useCachedQuery } from '../../data/api/use-cached-query';
import { useAccountServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useAccountValue } from '../../data/values/use-stored-value';
import { CRISIS_WINDOW_END_MS } from './crisis-outbox';

/** True for 24 hours after a high event and for one hour after a low event, on any of the user's devices. */
export function useIsInCrisisWindow(): boolean {
  const { apiClient } = useAccountServices();
  const [localEndMs] = useAccountValue(CRISIS_WINDOW_END_MS);
  const { data: serverEndMs = 0 } = useCachedQuery({
    queryKey: ['crisis-window-end'],
    staleTime: MINUTE_MS,
    async queryFn() {
      const { events } = await apiClient.request('GET /v1/crisis-events');
      return Math.max(0, ...events.map((event) => getCrisisWindowEnd(event).getTime()));
    },
  });
  return useCurrentTime().getTime() < Math.max(localEndMs, serverEndMs);
}
