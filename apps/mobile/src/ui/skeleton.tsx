import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { resolveColor, type Color } from './colors';
import { Column, Row } from './layout';
import { useReduceMotion } from './reduce-motion';
import { useTheme } from './theme';
import { motion, radii, spacing } from './tokens';

const APPEARANCE_DELAY_MS = 300;
const PULSE_OPACITY = 0.55;

export function SkeletonGroup({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { t } = useTranslation('ui');
  const isReduceMotionEnabled = useReduceMotion();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: motion.durationMs.fast });
    const pulse = withRepeat(withTiming(PULSE_OPACITY, { duration: motion.durationMs.skeletonPulse / 2 }), -1, true);
    opacity.set(
      withDelay(APPEARANCE_DELAY_MS, isReduceMotionEnabled ? fadeIn : withSequence(fadeIn, pulse), ReduceMotion.Never),
    );
    return () => cancelAnimation(opacity);
  }, [isReduceMotionEnabled, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[styles.group, style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  color?: Color;
}

export function Skeleton({ height, width = '100%', radius = radii.lg, color = 'skeleton' }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: resolveColor(color, colors) }} />;
}

export function SkeletonList({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={92} height={68} radius={radii.md} />
          <Column style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton height={12} />
            <Skeleton width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  lines: { flex: 1 },
});
