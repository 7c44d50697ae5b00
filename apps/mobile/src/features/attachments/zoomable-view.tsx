import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
/** The fraction of the frame that one panView call moves. */
const PAN_STEP_FRACTION = 0.25;

export interface ZoomHandle {
  toggleZoom: () => void;
  /** Each direction is -1, 0 or 1. A positive one shows more of the right or bottom of the content. */
  panView: (directionX: number, directionY: number) => void;
}

interface ZoomableViewProps {
  ref: Ref<ZoomHandle>;
  onZoomChange: (isZoomed: boolean) => void;
  /** Called for a horizontal swipe while not zoomed: 1 for the next item, -1 for the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Keeps the edge of the scaled content outside the frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableView({ ref, onZoomChange, onSwipe, children }: ZoomableViewProps) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom(): void {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  }

  function stepOffset(offset: SharedValue<number>, length: number, direction: number): void {
    const visibleOffset = clampOffset(offset.get(), length, scale.get());
    offset.set(withTiming(clampOffset(visibleOffset - direction * length * PAN_STEP_FRACTION, length, scale.get())));
  }

  function panView(directionX: number, directionY: number): void {
    stepOffset(offsetX, size.get().width, directionX);
    stepOffset(offsetY, size.get().height, directionY);
  }

  useImperativeHandle(ref, () => ({ toggleZoom, panView }));
  useAnimatedReaction(
    () => scale.get() > 1,
    (isZoomed, wasZoomed) => {
      if (isZoomed !== wasZoomed) scheduleOnRN(onZoomChange, isZoomed);
    },
  );

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: toggleZoom,
  });
  const panGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, size.get().height, scale.get()));
    },
    onDeactivate: ({ translationX }) => {
      if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, doubleTapGesture, panGesture);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)} style={styles.frame}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
