import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KiteProgress } from '../../ui/kite-progress';
import { spacing } from '../../ui/tokens';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';

const SIGN_UP_STEPS = ['profile', 'dataConsent', 'email', 'code'] as const;

interface SignUpProgressProps {
  stepName: (typeof SIGN_UP_STEPS)[number];
}

export function SignUpProgress({ stepName }: SignUpProgressProps) {
  const isNarrowWindow = useIsNarrowWindow();
  const step = SIGN_UP_STEPS.indexOf(stepName) + 1;
  // Each step is a new screen, so the kite mounts at the previous point and then moves.
  const [displayedStep, setDisplayedStep] = useState(Math.max(1, step - 1));
  return (
    <View onLayout={() => setDisplayedStep(step)} style={[styles.frame, isNarrowWindow && styles.narrowWindowFrame]}>
      <KiteProgress step={displayedStep} stepCount={SIGN_UP_STEPS.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.xs },
  // KiteProgress omits the markers next to the kite unless the line also takes part of the header's gaps.
  narrowWindowFrame: { marginHorizontal: -spacing.xxs },
});
