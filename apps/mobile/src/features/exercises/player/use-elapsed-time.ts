import { getStopwatchElapsedMs, isStopwatchRunning, SECOND_MS, type Stopwatch } from '@wellness/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../data/services-context';
import { useOnForeground } from '../../../data/use-on-foreground';
import { useIsScreenVisible } from '../../../ui/screen-visibility';
import { formatDuration } from '../../attachments/format-duration';

/** Renders again at each whole second of stopwatch, and when the app returns to the foreground. */
export function useElapsedMs(stopwatch: Stopwatch): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getCurrentTime());

  useOnForeground(() => setNow(clock.getCurrentTime()));
  useEffect(() => {
    if (!isStopwatchRunning(stopwatch)) return;
    const getDelayMs = () => SECOND_MS - (getStopwatchElapsedMs(stopwatch, clock.getCurrentTime()) % SECOND_MS);
    let timer = setTimeout(function handleTick() {
      setNow(clock.getCurrentTime());
      timer = setTimeout(handleTick, getDelayMs());
    }, getDelayMs());
    return () => clearTimeout(timer);
  }, [clock, stopwatch]);

  return getStopwatchElapsedMs(stopwatch, now);
}

/** Calls onEnd once, when hasEnded is true and the screen is visible. */
export function useOnEnd(hasEnded: boolean, onEnd: () => void): void {
  const isDue = useIsScreenVisible() && hasEnded;
  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    if (isDue) handleEnd();
  }, [isDue]);
}

/** As m:ss. Rounds up, so that 0:00 appears only at the end. */
export function formatRemainingTime(remainingMs: number): string {
  return formatDuration(Math.ceil(Math.max(0, remainingMs) / SECOND_MS) * SECOND_MS);
}
