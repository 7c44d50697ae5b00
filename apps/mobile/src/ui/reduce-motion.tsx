import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: { children: ReactNode }) {
  // Reanimated reads the setting synchronously, but only at launch.
  const wasEnabledAtLaunch = useReducedMotion();
  const [isEnabled, setIsEnabled] = useState(wasEnabledAtLaunch);
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return (
    <ReduceMotionContext value={isEnabled}>
      {isEnabled !== wasEnabledAtLaunch && (
        <ReducedMotionConfig mode={isEnabled ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ReduceMotionContext>
  );
}

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
