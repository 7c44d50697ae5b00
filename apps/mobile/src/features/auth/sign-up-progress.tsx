import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KiteProgress } from '../../ui/kite-progress';
import { spacing } from '../../ui/tokens';

const SIGN_UP_STEPS = ['profile', 'dataConsent', 'email', 'code'] as const;

interface SignUpProgressProps {
  stepName: (typeof SIGN_UP_STEPS)[number];
  /** Adds a last step for a parent's approval. */
  hasApprovalStep?: boolean;
}

export function SignUpProgress({ stepName, hasApprovalStep = false }: SignUpProgressProps) {
  const step = SIGN_UP_STEPS.indexOf(stepName) + 1;
  // Each step is a new screen, so the kite mounts at the previous point and then moves.
  const [displayedStep, setDisplayedStep] = useState(Math.max(1, step - 1));
  return (
    <View onLayout={() => setDisplayedStep(step)} style={styles.frame}>
      <KiteProgress step={displayedStep} stepCount={SIGN_UP_STEPS.length + (hasApprovalStep ? 1 : 0)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: spacing.xs },
});
