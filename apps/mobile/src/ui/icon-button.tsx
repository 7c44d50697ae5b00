import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from './colors';
import type { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { useTheme } from './theme';
import { layout, radii } from './tokens';

/** The default scale would shrink a 44-point button by only one point. */
const PRESSED_SCALE = 0.88;

type IconButtonVariant = 'tonal' | 'plain' | 'surface' | 'primary' | 'accent' | 'inverse';

const COLORS_BY_VARIANT: Record<IconButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  tonal: { foreground: 'textPrimary', background: 'overlay' },
  plain: { foreground: 'textPrimary' },
  surface: { foreground: 'textPrimary', background: 'surface' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'onAccent', background: 'accent' },
  inverse: { foreground: 'onInverseSurface', background: 'inverseSurface' },
};

export interface IconButtonProps {
  icon: Icon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
  iconWeight?: 'regular' | 'bold' | 'fill';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: ButtonIcon,
  variant = 'tonal',
  size = layout.minTouchTarget,
  iconWeight = 'bold',
  disabled = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = COLORS_BY_VARIANT[variant];
  return (
    <PressableScale
      {...pressableProps}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={pressableProps.label}
      disabled={disabled}
      pressedScale={PRESSED_SCALE}
      haptic={variant === 'primary' ? 'light' : undefined}
      style={[{ width: size, height: size }, style]}
    >
      <View style={[styles.circle, background && { backgroundColor: colors[background] }, disabled && styles.disabled]}>
        <ButtonIcon size={Math.round(size * 0.45)} weight={iconWeight} color={colors[foreground]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.35 },
});
