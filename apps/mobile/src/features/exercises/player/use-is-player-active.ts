import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIsScreenVisible } from '../../../ui/screen-visibility';

/** False while the app is in the background, or another screen or the app lock covers the player. */
export function useIsPlayerActive(): boolean {
  const isScreenVisible = useIsScreenVisible();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsInForeground(state === 'active'));
    return () => subscription.remove();
  }, []);
  return isScreenVisible && isInForeground;
}
