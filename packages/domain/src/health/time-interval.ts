/** Epoch milliseconds; startMs is inclusive and endMs is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the duration of the union of intervals inside bounds, so time that several devices recorded counts once. */
export function getUnionDurationMs(intervals: readonly TimeInterval[], bounds: TimeInterval): number {
  const sortedIntervals = intervals
    .filter(({ startMs, endMs }) => startMs < bounds.endMs && endMs > bounds.startMs)
    .sort((first, second) => first.startMs - second.startMs);

  let durationMs = 0;
  let countedUntilMs = bounds.startMs;
  for (const interval of sortedIntervals) {
    const startMs = Math.max(interval.startMs, countedUntilMs);
    const endMs = Math.min(interval.endMs, bounds.endMs);
    if (endMs <= startMs) continue;
    durationMs += endMs - startMs;
    countedUntilMs = endMs;
  }
  return durationMs;
}
