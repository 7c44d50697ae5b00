import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { announceMessage } from './announce';
import { ContentColumn } from './layout';
import { useOverlayStore } from './overlay-store';
import { PressableScale } from './pressable-scale';
import { useReduceMotion } from './reduce-motion';
import { isScreenReaderEnabled } from './screen-reader';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, motion, radii, shadows, spacing } from './tokens';

const ICON_BY_KIND = { success: CheckCircleIcon, info: InfoIcon, error: WarningCircleIcon, offline: CloudSlashIcon };

const EXIT_DURATION_MS = motion.durationMs.fast;
const ANIMATION_CONFIG = {
  enter: { type: 'spring', ...motion.spring.sheet },
  exit: { type: 'timing', duration: EXIT_DURATION_MS },
} as const;
const REDUCE_MOTION_ANIMATION_CONFIG = { type: 'timing', duration: 0 } as const;

interface ToastOptions {
  message: string;
  kind?: keyof typeof ICON_BY_KIND;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  const { toastVisible, toastVisibleWithScreenReader } = motion.durationMs;
  const visibilityTime = options.action && isScreenReaderEnabled() ? toastVisibleWithScreenReader : toastVisible;
  Toast.show({ type: 'message', props: options, visibilityTime });
  announceMessage(options.message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({ message, kind = 'success', action, isExiting }: ToastOptions & { isExiting: boolean }) {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const marginBottom = useOverlayStore((state) => state.footerHeight + Math.max(state.bottomOffset, keyboardHeight));
  const KindIcon = ICON_BY_KIND[kind];

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <ContentColumn aria-hidden={isExiting} style={{ marginBottom }}>
      <View
        role="status"
        style={[styles.toast, { backgroundColor: colors.inverseSurface, borderColor: colors.background }]}
      >
        <KindIcon size={20} weight="fill" color={colors.onInverseSurface} />
        <Text variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressableScale label={action.label} disabled={isExiting} onPress={handleActionPress} style={styles.action}>
            <Text variant="label" color="onInverseSurface" align="right" style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </ContentColumn>
  );
}

/** The library keeps a hidden toast mounted, where a screen reader could focus it. This unmounts it after its exit. */
function ToastPresence({ isVisible, props }: ToastConfigParams<ToastOptions>) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  const isExiting = isMounted && !isVisible;

  useEffect(() => {
    if (!isExiting) return;
    const timer = setTimeout(() => setIsMounted(false), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isExiting]);

  return isMounted ? <ToastMessage {...props} isExiting={isExiting} /> : null;
}

const TOAST_CONFIG: ToastConfig = {
  message: (params: ToastConfigParams<ToastOptions>) => <ToastPresence {...params} />,
};

export function ToastHost() {
  const isReduceMotionEnabled = useReduceMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={spacing.md}
      // The library avoids the keyboard only on iOS. ToastMessage does it on both platforms.
      avoidKeyboard={false}
      animationConfig={isReduceMotionEnabled ? REDUCE_MOTION_ANIMATION_CONFIG : ANIMATION_CONFIG}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.paper,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderBottomLeftRadius: radii.xs,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
