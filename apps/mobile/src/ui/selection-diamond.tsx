import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import type { Color } from './colors';
import { Diamond } from './diamond';
import { motion } from './tokens';

interface SelectionDiamondProps {
  size: number;
  isSelected: boolean;
  color?: Color;
  children: ReactNode;
}

/** A diamond that scales and rotates into position behind children while isSelected is true. */
export function SelectionDiamond({ size, isSelected, color = 'accent', children }: SelectionDiamondProps) {
  const progress = useDerivedValue<number>(() => withSpring(isSelected ? 1 : 0, motion.spring.selection));
  const diamondStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [0.6, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-45, 0])}deg` },
    ],
  }));
  return (
    <View style={{ width: size, height: size }}>
      <Animated.View style={diamondStyle}>{isSelected && <Diamond size={size} color={color} />}</Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
