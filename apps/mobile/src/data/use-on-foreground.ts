import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls listener each time the app becomes active. It is not called on mount. */
export function useOnForeground(listener: () => void): void {
  const handleForeground = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
