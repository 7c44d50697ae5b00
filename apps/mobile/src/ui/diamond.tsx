import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colorsByScheme, resolveColor, type Color, type Tint } from './colors';
import type { Icon } from './icon';
import { useTheme } from './theme';

const VIEW_BOX_SIZE = 120;
const STROKE_WIDTH = 1.5;
const DIAMOND_PATH = 'M40 13Q60 -7 80 13L107 40Q127 60 107 80L80 107Q60 127 40 107L13 80Q-7 60 13 40Z';

interface DiamondProps {
  size: number;
  color?: Color;
  borderColor?: Color;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Diamond({ size, color, borderColor, style, children }: DiamondProps) {
  const { colors } = useTheme();
  return (
    <View style={[{ width: size, height: size }, style]}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Path
          d={DIAMOND_PATH}
          fill={color ? resolveColor(color, colors) : 'none'}
          stroke={borderColor ? resolveColor(borderColor, colors) : 'none'}
          strokeWidth={(STROKE_WIDTH * VIEW_BOX_SIZE) / size}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

/** Keeps the light tints in both color schemes. */
export function IconDiamond({
  icon: DiamondIcon,
  tint = 'breathing',
  size = 40,
}: {
  icon: Icon;
  tint?: Tint;
  size?: number;
}) {
  return (
    <Diamond size={size} color={colorsByScheme.light[tint]}>
      <DiamondIcon size={size / 2} color={colorsByScheme.light.textPrimary} />
    </Diamond>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
