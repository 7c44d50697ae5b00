import type { CrisisMatch } from '@wellness/domain';
import { useOptionalAccount } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useAppLock } from '../app-lock/app-lock-context';
import { findCurrentMatch, useCrisisStore } from './crisis-store';

/**
 * Help routes are open to everyone. This is the only check of whether they may also show the user's contacts,
 * alerts and safety plan. It stays true after consent is revoked.
 */
export function useCanShowPersonalHelp(): boolean {
  const account = useOptionalAccount();
  const { isPersonalHelpLocked } = useAppLock();
  return account?.role === 'youth' && account.state !== 'deleted' && !isPersonalHelpLocked;
}

/** The order of hotlines reveals the categories of the match, so a locked app never uses it. */
export function useCurrentCrisisMatch(): CrisisMatch | null {
  const reports = useCrisisStore((state) => state.reports);
  const now = useCurrentTime();
  const { isLocked } = useAppLock();
  return isLocked ? null : findCurrentMatch(reports, now);
}

/** A plan that shows while the app is locked is read-only. */
export function useCanEditSafetyPlan(): boolean {
  const { isLocked } = useAppLock();
  return useOptionalAccount()?.state === 'active' && !isLocked;
}

/** The server sends alerts only for an active account. */
export function useCanShowAlerts(): boolean {
  const isActive = useOptionalAccount()?.state === 'active';
  return useCanShowPersonalHelp() && isActive;
}
