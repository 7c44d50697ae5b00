import {
  getStopwatchElapsedMs,
  getTimelineDurationMs,
  getTimelinePosition,
  isStopwatchRunning,
  resumeStopwatch,
  toggleStopwatch,
  ZERO_STOPWATCH,
  type TimelinePhase,
  type TimelinePosition,
} from '@wellness/domain';
import { useEffect, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../../data/services-context';
import { useElapsedMs, useOnEnd } from './use-elapsed-time';
import { useIsPlayerActive } from './use-is-player-active';

export interface GuidedTimeline<Phase> {
  position: TimelinePosition<Phase>;
  /** The time until the last phase ends. */
  remainingMs: number;
  /** The elapsed time on the UI thread, updated every frame. */
  animatedElapsedMs: SharedValue<number>;
  isRunning: boolean;
  togglePause: () => void;
}

/** Plays phases from mount with the screen kept on. It pauses when hidden, unless continuesWhenHidden is true. */
export function useGuidedTimeline<Phase extends TimelinePhase>(
  phases: readonly Phase[],
  onEnd: () => void,
  { continuesWhenHidden = false }: { continuesWhenHidden?: boolean } = {},
): GuidedTimeline<Phase> {
  const { clock, screenWakeLock } = useServices();
  const [stopwatch, setStopwatch] = useState(() => resumeStopwatch(ZERO_STOPWATCH, clock.getCurrentTime()));
  const elapsedMs = useElapsedMs(stopwatch);
  const animatedElapsedMs = useSharedValue(0);
  const isActive = useIsPlayerActive();
  const isRunning = isStopwatchRunning(stopwatch);
  const needsWakeLock = isRunning && isActive;
  const durationMs = getTimelineDurationMs(phases);

  if (isRunning && !isActive && !continuesWhenHidden) setStopwatch({ accumulatedMs: elapsedMs, resumedAtMs: null });

  useOnEnd(elapsedMs >= durationMs, onEnd);
  useEffect(() => (needsWakeLock ? screenWakeLock.acquireLock() : undefined), [needsWakeLock, screenWakeLock]);
  useEffect(() => {
    const startMs = Math.min(durationMs, getStopwatchElapsedMs(stopwatch, clock.getCurrentTime()));
    animatedElapsedMs.set(startMs);
    if (!isStopwatchRunning(stopwatch)) return;
    // This value is a clock. The views that read it apply Reduce Motion.
    animatedElapsedMs.set(
      withTiming(durationMs, {
        duration: durationMs - startMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [animatedElapsedMs, clock, durationMs, stopwatch]);

  return {
    position: getTimelinePosition(phases, elapsedMs),
    remainingMs: durationMs - elapsedMs,
    animatedElapsedMs,
    isRunning,
    togglePause: () => setStopwatch(toggleStopwatch(stopwatch, clock.getCurrentTime())),
  };
}
