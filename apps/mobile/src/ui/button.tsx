import { useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from './colors';
import type { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';
import { useTheme } from './theme';
import { layout, shapes, spacing } from './tokens';

const BORDER_WIDTH = 1.5;

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  pressedBackground?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { foreground: 'onPrimary', background: 'primary', pressedBackground: 'primaryPressed' },
  secondary: { foreground: 'textPrimary', border: 'borderStrong', pressedBackground: 'overlay' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  call: { foreground: 'onCall', background: 'call' },
  emergency: { foreground: 'help', background: 'helpContainer' },
  link: { foreground: 'link' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof COLORS_BY_VARIANT;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** The alignment of a label that wraps. */
  labelAlign?: 'center' | 'left';
  icon?: Icon;
  iconWeight?: 'bold' | 'fill';
  loading?: boolean;
  disabled?: boolean;
  /** Replaces label as the accessible name when label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, disabled: boolean): ButtonColors {
  if (!disabled) return COLORS_BY_VARIANT[variant];
  return { foreground: 'textSecondary', background: variant === 'link' ? undefined : 'surface' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  labelAlign = 'center',
  icon: ButtonIcon,
  iconWeight = variant === 'call' || variant === 'emergency' ? 'fill' : 'bold',
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { colors, isLargeText } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const { foreground, background, pressedBackground = background, border } = getButtonColors(variant, disabled);
  const currentBackground = isPressed ? pressedBackground : background;
  const regularTextVariant = variant === 'link' ? 'bodyStrong' : 'button';

  return (
    <PressableScale
      label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      haptic={variant === 'primary' ? 'light' : undefined}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        styles.button,
        styles[variant === 'link' ? 'link' : size],
        currentBackground && { backgroundColor: colors[currentBackground] },
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && !isLargeText && ButtonIcon && (
        <ButtonIcon size={20} weight={iconWeight} color={colors[foreground]} style={styles.icon} />
      )}
      <Text
        variant={size === 'small' ? 'label' : regularTextVariant}
        weight="bold"
        color={foreground}
        align={labelAlign}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shapes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  outlined: { borderWidth: BORDER_WIDTH, paddingVertical: spacing.sm - BORDER_WIDTH },
  regular: { minHeight: layout.buttonHeight, paddingHorizontal: spacing.xl },
  small: { minHeight: layout.minTouchTarget, paddingHorizontal: spacing.lg },
  link: { minHeight: layout.minTouchTarget, minWidth: layout.minTouchTarget },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
