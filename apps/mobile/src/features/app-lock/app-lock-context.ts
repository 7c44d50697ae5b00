import { createContext, use } from 'react';

export interface AppLock {
  isLocked: boolean;
  /** True while locked, unless the user chose to keep their contacts and safety plan in help. */
  isPersonalHelpLocked: boolean;
  isInForeground: boolean;
  /** The screen that takes the place of every private route. */
  overlay: 'lock' | 'reset_request' | 'pin_offer' | null;
  /** Call it before storing an account with a new pinId, or the lock screen shows in between. */
  unlockApp: (pinId: string | null) => void;
  lockApp: () => void;
  dismissResetRequest: () => void;
  setIsPinOffered: (isPinOffered: boolean) => void;
}

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const appLock = use(AppLockContext);
  if (appLock === null) throw new Error('useAppLock requires an AppLockProvider');
  return appLock;
}
