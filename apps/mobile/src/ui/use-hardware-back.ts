import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenVisible } from './screen-visibility';

/** Replaces Android's back action while the screen is visible. An undefined onBack keeps the default action. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsScreenVisible() && onBack !== undefined && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
