import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsScreenVisible } from '../../ui/screen-visibility';

/** Calls stop when the screen is covered or closed, or the app leaves the foreground. stop must be idempotent. */
export function useStopWhenHidden(isActive: boolean, stop: () => void): void {
  const isScreenVisible = useIsScreenVisible();
  const handleHidden = useEffectEvent(stop);

  useEffect(() => {
    if (isActive && (!isScreenVisible || AppState.currentState === 'background')) handleHidden();
  }, [isActive, isScreenVisible]);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' in the app switcher, where the process can be ended with no time to save.
      if (state !== 'active') handleHidden();
    });
    return () => {
      subscription.remove();
      handleHidden();
    };
  }, [isActive]);
}
