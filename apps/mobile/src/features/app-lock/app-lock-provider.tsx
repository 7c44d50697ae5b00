import { MINUTE_MS } from '@wellness/domain';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useOptionalAccount, useServices, useSessionState } from '../../data/services-context';
import { AppLockContext, type AppLock } from './app-lock-context';
import { LOCK_SETTINGS, type LockSettings } from './lock-settings';

const subscribeToNothing = () => () => undefined;

function useLockSettings(): LockSettings {
  const state = useSessionState();
  const hasPin = state.status === 'signed_in' && state.account.pinId !== null;
  const values = hasPin ? state.accountServices.accountValues : null;
  return useSyncExternalStore(
    values?.subscribe ?? subscribeToNothing,
    () => values?.getValue(LOCK_SETTINGS) ?? LOCK_SETTINGS.defaultValue,
  );
}

/** Calls onTimeout once the app has been in the background for timeoutMs. Returns whether it is in the foreground. */
function useBackgroundTimeout(timeoutMs: number, onTimeout: () => void): boolean {
  const { clock } = useServices();
  const [isInForeground, setIsInForeground] = useState(true);
  const backgroundedAtMs = useRef<number | null>(null);

  const handleStateChange = useEffectEvent((state: AppStateStatus) => {
    const nowMs = clock.getCurrentTime().getTime();
    setIsInForeground(state === 'active');
    if (state === 'background') backgroundedAtMs.current ??= nowMs;
    if (backgroundedAtMs.current === null) return;
    const elapsedMs = nowMs - backgroundedAtMs.current;
    // A negative duration means that the clock was set back.
    if (elapsedMs >= timeoutMs || elapsedMs < 0) onTimeout();
    if (state === 'active') backgroundedAtMs.current = null;
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleStateChange(state));
    return () => subscription.remove();
  }, []);

  return isInForeground;
}

/** Being unlocked is held in memory only, so every launch starts locked. */
export function AppLockProvider({ children }: PropsWithChildren) {
  const { pinId = null, pinResetAt = null } = useOptionalAccount() ?? {};
  const { timeoutMinutes, isPersonalHelpEnabled } = useLockSettings();
  // Holds the old and the new id while the PIN is being changed.
  const [unlockedPinIds, setUnlockedPinIds] = useState<(string | null)[]>([]);
  const [dismissedResetAt, setDismissedResetAt] = useState<string | null>(null);
  const [isPinOffered, setIsPinOffered] = useState(false);

  function lockApp(): void {
    setUnlockedPinIds([]);
    setDismissedResetAt(null);
  }

  const isInForeground = useBackgroundTimeout(timeoutMinutes * MINUTE_MS, lockApp);
  const isLocked = pinId !== null && !unlockedPinIds.includes(pinId);

  function getOverlay(): AppLock['overlay'] {
    if (isLocked) return 'lock';
    if (pinResetAt !== null && pinResetAt !== dismissedResetAt) return 'reset_request';
    return isPinOffered ? 'pin_offer' : null;
  }

  const appLock: AppLock = {
    isLocked,
    isPersonalHelpLocked: isLocked && !isPersonalHelpEnabled,
    isInForeground,
    overlay: getOverlay(),
    unlockApp: (verifiedPinId) => setUnlockedPinIds([pinId, verifiedPinId]),
    lockApp,
    dismissResetRequest: () => setDismissedResetAt(pinResetAt),
    setIsPinOffered,
  };

  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}
