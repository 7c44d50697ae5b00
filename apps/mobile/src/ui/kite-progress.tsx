import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import { artworkColors } from './colors';
import { Kite } from './kite';
import { useTheme } from './theme';
import { motion } from './tokens';

const KITE_SIZE = 34;
const HORIZONTAL_INSET = 15;
/** Where steps are closer than this, the line has fewer markers than steps. */
const MIN_MARKER_SPACING = 15;
/** A marker nearer than this to the kite's center would overlap the kite. */
const KITE_CLEARANCE = 21;
const WAVE_AMPLITUDE = 3.5;
const WAVELENGTH = 130;
const SAMPLE_COUNT = 48;
const TIMING = { duration: motion.durationMs.slow, easing: Easing.bezier(...motion.easing.standard) };

/** Returns the point of the line at fraction, from 0 at its start to 1 at its end. */
function getLinePoint(fraction: number, width: number): { x: number; y: number } {
  'worklet';
  const x = HORIZONTAL_INSET + fraction * (width - 2 * HORIZONTAL_INSET);
  return { x, y: KITE_SIZE / 2 + WAVE_AMPLITUDE * Math.sin((2 * Math.PI * x) / WAVELENGTH) };
}

function formatLinePoints(startFraction: number, endFraction: number, width: number): string {
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const { x, y } = getLinePoint(startFraction + ((endFraction - startFraction) * index) / SAMPLE_COUNT, width);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}

interface KiteProgressProps {
  /** From 1 to stepCount. */
  step: number;
  stepCount: number;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function KiteProgress({ step, stepCount, label, style }: KiteProgressProps) {
  const { t } = useTranslation('ui');
  const { colors, colorScheme } = useTheme();
  const [width, setWidth] = useState(0);
  const intervalCount = Math.max(1, stepCount - 1);
  const fraction = (step - 1) / intervalCount;
  const kiteFraction = useDerivedValue(() => withTiming(fraction, TIMING));
  const kiteStyle = useAnimatedStyle(() => {
    const { x, y } = getLinePoint(kiteFraction.get(), width);
    return { transform: [{ translateX: x - KITE_SIZE / 2 }, { translateY: y - KITE_SIZE / 2 }, { rotate: '70deg' }] };
  });

  const lineLength = width - 2 * HORIZONTAL_INSET;
  const markerIntervalCount = Math.max(1, Math.min(intervalCount, Math.floor(lineLength / MIN_MARKER_SPACING)));
  const remainingColor = colorScheme === 'dark' ? colors.textSecondary : colors.borderStrong;

  function renderMarker(index: number) {
    const markerFraction = index / markerIntervalCount;
    if (Math.abs(markerFraction - fraction) * lineLength < KITE_CLEARANCE) return null;
    const { x, y } = getLinePoint(markerFraction, width);
    if (markerFraction > fraction) return <Circle key={index} cx={x} cy={y} r={3} fill={remainingColor} />;
    return (
      <Path
        key={index}
        d={`M${x} ${y}l-5 -7h10l-10 14h10Z`}
        fill={index % 2 === 0 ? artworkColors.coral : artworkColors.marigold}
      />
    );
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('progress', { step, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, style]}
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={KITE_SIZE}>
            <Polyline
              points={formatLinePoints(fraction, 1, width)}
              fill="none"
              stroke={remainingColor}
              strokeWidth={1.5}
              strokeDasharray="1.5 4"
              strokeLinecap="round"
            />
            <Polyline
              points={formatLinePoints(-HORIZONTAL_INSET / 2 / width, fraction, width)}
              fill="none"
              stroke={colors.link}
              strokeWidth={1.8}
              strokeLinecap="round"
            />
            {Array.from({ length: markerIntervalCount + 1 }, (_, index) => renderMarker(index))}
          </Svg>
          <Animated.View style={[styles.kite, kiteStyle]}>
            <Kite size={KITE_SIZE} />
          </Animated.View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: KITE_SIZE },
  kite: { position: 'absolute', top: 0, left: 0 },
});
