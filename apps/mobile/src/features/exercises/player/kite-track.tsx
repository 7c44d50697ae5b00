import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedProps, useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { artworkColors } from '../../../ui/colors';
import { Kite } from '../../../ui/kite';
import { useTheme } from '../../../ui/theme';
import { layout } from '../../../ui/tokens';
import { TRACK, TRACK_VIEW_BOX_SIZE } from './track-geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const KITE_SIZE = 42;
const MIN_TRACK_SIZE = 164;
const MAX_TRACK_SIZE = 336;
const VIEW_BOX = [-TRACK_VIEW_BOX_SIZE / 2, -TRACK_VIEW_BOX_SIZE / 2, TRACK_VIEW_BOX_SIZE, TRACK_VIEW_BOX_SIZE].join(
  ' ',
);

function getTrackPoint(fraction: number): { x: number; y: number } {
  'worklet';
  return {
    x: interpolate(fraction, TRACK.fractions, TRACK.xValues),
    y: interpolate(fraction, TRACK.fractions, TRACK.yValues),
  };
}

interface ReservedHeight {
  /** The header, the controls and the gaps. */
  fixed: number;
  /** Text, at a font scale of 1. */
  text: number;
}

const NOTICE_HEIGHT: ReservedHeight = { fixed: 50, text: 40 };

/** Returns the largest size that leaves reservedHeight of the safe area free, plus a two-line Notice if hasNotice. */
export function useTrackSize(reservedHeight: ReservedHeight, hasNotice = false): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useTheme();
  const scaleHeight = ({ fixed, text }: ReservedHeight) => fixed + text * fontScale;
  const freeHeight = height - top - bottom - scaleHeight(reservedHeight) - (hasNotice ? scaleHeight(NOTICE_HEIGHT) : 0);
  return Math.max(MIN_TRACK_SIZE, Math.min(MAX_TRACK_SIZE, width - 2 * layout.screenPadding, freeHeight));
}

interface KiteTrackProps {
  size: number;
  /** The kite's position, from 0 to 1 for one lap. */
  fraction: DerivedValue<number>;
  /** Draws an outline that starts on the left, with a marker for each phase. The default is filled and starts on top. */
  phaseCount?: number;
  children: ReactNode;
}

export function KiteTrack({ size, fraction, phaseCount, children }: KiteTrackProps) {
  const { colors, colorScheme } = useTheme();
  const scale = size / TRACK_VIEW_BOX_SIZE;
  const isOutline = phaseCount !== undefined;
  const markerCount = phaseCount ?? 1;
  const markers = Array.from({ length: markerCount }, (_, index) => getTrackPoint(index / markerCount));

  const trailProps = useAnimatedProps(() => ({ strokeDashoffset: TRACK.length * (1 - fraction.get()) }));
  const kiteStyle = useAnimatedStyle(() => {
    const { x, y } = getTrackPoint(fraction.get());
    const heading = interpolate(fraction.get(), TRACK.fractions, TRACK.headings);
    return {
      transform: [{ translateX: x * scale }, { translateY: y * scale }, { rotate: `${heading + Math.PI / 2}rad` }],
    };
  });

  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.center, isOutline && styles.leftStart]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          {isOutline ? (
            <Path d={TRACK.path} fill="none" stroke={colors.textPrimary} strokeOpacity={0.35} strokeWidth={0.5} />
          ) : (
            <Path d={TRACK.path} fill={artworkColors.cream} fillOpacity={colorScheme === 'light' ? 0.55 : 0.1} />
          )}
          <AnimatedPath
            d={TRACK.path}
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeDasharray={[TRACK.length, TRACK.length]}
            animatedProps={trailProps}
          />
          {markers.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={1.8} fill={isOutline ? colors.textPrimary : colors.primary} />
          ))}
        </Svg>
        <Animated.View style={kiteStyle}>
          <Kite size={KITE_SIZE} />
        </Animated.View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  leftStart: { transform: [{ rotate: '-90deg' }] },
});
