import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: { children: ReactNode }) {
  // Reanimated reads the setting synchronously, but only at launch.
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
