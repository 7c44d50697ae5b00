import type { SkImage } from '@shopify/react-native-skia';
import { useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useDerivedValue, useSharedValue, withTiming, type WithTimingConfig } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../../../ui/haptics';
import { useReduceMotion } from '../../../ui/reduce-motion';
import { motion } from '../../../ui/tokens';
import {
  getCurlTilt,
  getDragDirection,
  getTurnProgress,
  shouldCompleteTurn,
  type PageSize,
  type TurnDirection,
} from './curl-geometry';

const BUTTON_TILT = 0.8;
const BUTTON_TIMING = { duration: motion.durationMs.pageTurn, easing: Easing.inOut(Easing.quad) };
const RELEASE_TIMING = { duration: motion.durationMs.slow, easing: Easing.out(Easing.quad) };

interface PageTurnOptions {
  size: PageSize;
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  captureTurningPage: (direction: TurnDirection) => Promise<SkImage | null>;
  onTurn: (direction: TurnDirection) => void;
}

/** A turn renders twice: when its snapshot arrives, and when it ends. Every frame between runs on the UI thread. */
export function usePageTurn({ size, hasPreviousPage, hasNextPage, captureTurningPage, onTurn }: PageTurnOptions) {
  const isReduceMotionEnabled = useReduceMotion();
  const [snapshot, setSnapshot] = useState<{ image: SkImage; direction: TurnDirection } | null>(null);
  const isTurning = useSharedValue(false);
  const turnNumberRef = useRef(0);
  const dragDirection = useSharedValue<TurnDirection | null>(null);
  const targetProgress = useSharedValue(0);
  const tilt = useSharedValue(0);
  // The snapshot arrives a few frames into a drag. This factor then eases the page to the finger.
  const trackingFactor = useSharedValue(0);
  const progress = useDerivedValue(() => targetProgress.get() * trackingFactor.get());

  async function showSnapshot(direction: TurnDirection) {
    const turnNumber = turnNumberRef.current;
    const image = await captureTurningPage(direction);
    // Without an image the turn still ends, and the page changes with no curl.
    if (image === null || turnNumber !== turnNumberRef.current) return;
    setSnapshot({ image, direction });
    trackingFactor.set(withTiming(1, { duration: motion.durationMs.fast }));
  }

  function changePage(direction: TurnDirection) {
    playHaptic('light');
    onTurn(direction);
  }

  function finishTurn(direction: TurnDirection, isCompleted: boolean) {
    turnNumberRef.current += 1;
    isTurning.set(false);
    setSnapshot(null);
    if (isCompleted) changePage(direction);
  }

  function hasPage(direction: TurnDirection) {
    'worklet';
    return direction === 1 ? hasNextPage : hasPreviousPage;
  }

  function canStartCurl() {
    'worklet';
    return !isReduceMotionEnabled && !isTurning.get();
  }

  function startCurl() {
    'worklet';
    isTurning.set(true);
    targetProgress.set(0);
    trackingFactor.set(0);
  }

  /** A drag that begins during another turn takes hold of its page when that turn has ended. */
  function startDragCurl(direction: TurnDirection) {
    'worklet';
    if (!hasPage(direction) || !canStartCurl()) return;
    startCurl();
    dragDirection.set(direction);
    scheduleOnRN(showSnapshot, direction);
  }

  function animateCurl(direction: TurnDirection, isCompleted: boolean, timing: WithTimingConfig) {
    'worklet';
    targetProgress.set(withTiming(isCompleted ? 1 : 0, timing, () => scheduleOnRN(finishTurn, direction, isCompleted)));
  }

  /** During another turn the page changes at once, so that no quick tap or flick is lost. */
  function turnPage(direction: TurnDirection) {
    if (!hasPage(direction)) return;
    if (!canStartCurl()) return changePage(direction);
    startCurl();
    tilt.set(BUTTON_TILT);
    void showSnapshot(direction).then(() => animateCurl(direction, true, BUTTON_TIMING));
  }

  const gesture = usePanGesture({
    testID: 'page-turn',
    activeOffsetX: [-8, 8],
    failOffsetY: [-16, 16],
    onUpdate: (drag) => {
      if (drag.translationX !== 0) startDragCurl(getDragDirection(drag));
      const direction = dragDirection.get();
      if (direction === null) return;
      targetProgress.set(getTurnProgress(drag, direction, size));
      tilt.set(getCurlTilt(drag, size));
    },
    onDeactivate: (drag) => {
      const isCurling = dragDirection.get() !== null;
      const direction = dragDirection.get() ?? getDragDirection(drag);
      const isCompleted = !drag.canceled && shouldCompleteTurn(drag, direction, size);
      dragDirection.set(null);
      if (isCurling) animateCurl(direction, isCompleted, RELEASE_TIMING);
      else if (isCompleted) scheduleOnRN(turnPage, direction);
    },
  });

  return { gesture, snapshot, progress, trackingFactor, tilt, turnPage };
}
