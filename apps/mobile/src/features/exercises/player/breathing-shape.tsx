import { listPhaseEndsMs, SECOND_MS, type TimelinePhase } from '@wellness/domain';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import breathingAnimation from '../../../../assets/illustrations/breathing.json';
import { useServices } from '../../../data/services-context';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { Text } from '../../../ui/text';
import type { GuidedTimeline } from './use-guided-timeline';

const MIN_SIZE_FOR_NUMERAL = 180;
const REDUCE_MOTION_MIN_OPACITY = 0.78;

interface BreathingShapeProps {
  size: number;
  phases: readonly (TimelinePhase & { endExpansion: number })[];
  timeline: GuidedTimeline<unknown>;
}

/** Grows and shrinks with timeline, and counts down each phase. With Reduce Motion it changes opacity instead. */
export function BreathingShape({ size, phases, timeline: { animatedElapsedMs, position } }: BreathingShapeProps) {
  const { ProgressAnimation } = useServices();
  const isReduceMotionEnabled = useReduceMotion();
  const timesMs = [0, ...listPhaseEndsMs(phases)];
  // The phases are cyclic, so the shape starts as it ends.
  const expansions = [phases.at(-1)?.endExpansion ?? 0, ...phases.map(({ endExpansion }) => endExpansion)];

  const expansion = useDerivedValue(() => interpolate(animatedElapsedMs.get(), timesMs, expansions));
  const progress = useDerivedValue(() => (isReduceMotionEnabled ? 1 : expansion.get()));
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: isReduceMotionEnabled ? interpolate(expansion.get(), [0, 1], [REDUCE_MOTION_MIN_OPACITY, 1]) : 1,
  }));

  return (
    <View aria-hidden style={[styles.shape, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
        <ProgressAnimation source={breathingAnimation} progress={progress} />
      </Animated.View>
      <Text
        variant={size < MIN_SIZE_FOR_NUMERAL ? 'displayLarge' : 'numeral'}
        script="latin"
        color="onAccent"
        maxScale={1}
      >
        {Math.ceil(position.remainingMs / SECOND_MS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center' },
});
