/** Holds clock times and counts no ticks, so it stays correct while the process is suspended or stopped. */
export interface Stopwatch {
  accumulatedMs: number;
  /** Epoch milliseconds. Null while paused. */
  resumedAtMs: number | null;
}

export const ZERO_STOPWATCH: Stopwatch = { accumulatedMs: 0, resumedAtMs: null };

export function isStopwatchRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.resumedAtMs !== null;
}

/** A clock that was set back to before resumedAtMs adds no time. */
export function getStopwatchElapsedMs({ accumulatedMs, resumedAtMs }: Stopwatch, now: Date): number {
  return accumulatedMs + (resumedAtMs === null ? 0 : Math.max(0, now.getTime() - resumedAtMs));
}

export function resumeStopwatch(stopwatch: Stopwatch, now: Date): Stopwatch {
  return { accumulatedMs: getStopwatchElapsedMs(stopwatch, now), resumedAtMs: now.getTime() };
}

export function pauseStopwatch(stopwatch: Stopwatch, now: Date): Stopwatch {
  return { accumulatedMs: getStopwatchElapsedMs(stopwatch, now), resumedAtMs: null };
}

export function toggleStopwatch(stopwatch: Stopwatch, now: Date): Stopwatch {
  return isStopwatchRunning(stopwatch) ? pauseStopwatch(stopwatch, now) : resumeStopwatch(stopwatch, now);
}
