import { getStopwatchElapsedMs, pauseStopwatch, resumeStopwatch, ZERO_STOPWATCH } from '@wellness/domain';
import { useEffect, useRef } from 'react';
import { useServices } from '../../../data/services-context';
import { useIsPlayerActive } from './use-is-player-active';

/** Returns a function that reads how long the calling component has been on screen. */
export function useActiveDuration(): () => number {
  const { clock } = useServices();
  const isActive = useIsPlayerActive();
  const stopwatchRef = useRef(ZERO_STOPWATCH);

  useEffect(() => {
    const updateStopwatch = isActive ? resumeStopwatch : pauseStopwatch;
    stopwatchRef.current = updateStopwatch(stopwatchRef.current, clock.getCurrentTime());
  }, [clock, isActive]);

  return () => getStopwatchElapsedMs(stopwatchRef.current, clock.getCurrentTime());
}
