import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  soft: () => impactAsync(ImpactFeedbackStyle.Soft),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type Haptic = keyof typeof HAPTIC_EFFECTS;

export function playHaptic(haptic: Haptic): void {
  // A device without a vibration motor rejects the call, and no action depends on the result.
  HAPTIC_EFFECTS[haptic]().catch(() => undefined);
}
