import type { CrisisMatch } from '@wellness/domain';
import { useOptionalAccount } from '../../data/services-context';
import { useCrisisStore } from './crisis-store';

/**
 * Help routes are open to everyone. This is the only check of whether they may also show the user's contacts,
 * alerts and safety plan. It stays true after consent is revoked.
 */
export function useCanShowPersonalHelp(): boolean {
  const account = useOptionalAccount();
  return account?.role === 'youth' && account.state !== 'deleted';
}

/** The order of hotlines reveals the categories of the match, so it counts as personal too. */
export function useLatestCrisisMatch(): CrisisMatch | null {
  const latestMatch = useCrisisStore((state) => state.latestMatch);
  return useCanShowPersonalHelp() ? latestMatch : null;
}

/** The server sends alerts only for an active account. */
export function useCanShowAlerts(): boolean {
  const isActive = useOptionalAccount()?.state === 'active';
  return useCanShowPersonalHelp() && isActive;
}
