export interface TimelinePhase {
  durationMs: number;
}

export interface TimelinePosition<Phase> {
  phase: Phase;
  index: number;
  /** The time until phase ends. */
  remainingMs: number;
}

export function getTimelineDurationMs(phases: readonly TimelinePhase[]): number {
  return phases.reduce((sum, { durationMs }) => sum + durationMs, 0);
}

/** Returns the elapsed time at which each phase ends. */
export function listPhaseEndsMs(phases: readonly TimelinePhase[]): number[] {
  return phases.map((_, index) => getTimelineDurationMs(phases.slice(0, index + 1)));
}

/** After the end of the timeline, returns the last phase with remainingMs=0. */
export function getTimelinePosition<Phase extends TimelinePhase>(
  phases: readonly Phase[],
  elapsedMs: number,
): TimelinePosition<Phase> {
  let endMs = 0;
  for (const [index, phase] of phases.entries()) {
    endMs += phase.durationMs;
    if (elapsedMs < endMs || index === phases.length - 1) {
      return { phase, index, remainingMs: Math.max(0, endMs - elapsedMs) };
    }
  }
  throw new RangeError('phases.length must be at least 1, received 0');
}
