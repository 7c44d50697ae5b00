import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { announceMessage } from './announce';
import { ContentColumn } from './layout';
import { useOverlayStore } from './overlay-store';
import { PressableScale } from './pressable-scale';
import { useReduceMotion } from './reduce-motion';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, motion, radii, spacing } from './tokens';

const ICON_BY_KIND = { success: CheckCircleIcon, info: InfoIcon, error: WarningCircleIcon, offline: CloudSlashIcon };

interface ToastOptions {
  message: string;
  kind?: keyof typeof ICON_BY_KIND;
  action?: { label: string; onPress: () => void };
}

export function showToast(options: ToastOptions): void {
  Toast.show({ type: 'message', props: options });
  announceMessage(options.message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({ message, kind = 'success', action }: ToastOptions) {
  const { colors } = useTheme();
  const bottomBarHeight = useOverlayStore((state) => state.bottomBarHeight);
  const KindIcon = ICON_BY_KIND[kind];

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <ContentColumn style={{ marginBottom: bottomBarHeight }}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <KindIcon size={20} weight="fill" color={colors.onInverseSurface} />
        <Text variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressableScale label={action.label} onPress={handleActionPress} style={styles.action}>
            <Text variant="label" color="onInverseSurface" align="right" style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </ContentColumn>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still focus it.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost() {
  const isReduceMotionEnabled = useReduceMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={spacing.md}
      visibilityTime={motion.durationMs.toastVisible}
      animationConfig={
        isReduceMotionEnabled ? { type: 'timing', duration: 0 } : { type: 'spring', ...motion.spring.sheet }
      }
    />
  );
}

const styles = StyleSheet.create({
  toast: {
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
