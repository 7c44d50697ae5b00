import { MINUTE_MS } from '../time/index.ts';
import { getStopwatchElapsedMs, isStopwatchRunning, type Stopwatch } from './stopwatch.ts';
import { getTimelineDurationMs, getTimelinePosition, listPhaseEndsMs, type TimelinePhase } from './timeline.ts';

export const FOCUS_BREAK_MINUTES = 5;

export interface FocusTimer {
  focusMinutes: number;
  roundCount: number;
  stopwatch: Stopwatch;
  /** The part of the stopwatch's time that was skipped rather than spent. */
  skippedMs: number;
}

export interface FocusPhase extends TimelinePhase {
  kind: 'focus' | 'break';
  round: number;
}

/** No break follows the last round. */
export function listFocusPhases({
  focusMinutes,
  roundCount,
}: Pick<FocusTimer, 'focusMinutes' | 'roundCount'>): FocusPhase[] {
  return Array.from({ length: roundCount }, (_, index): FocusPhase[] => [
    { kind: 'focus', round: index + 1, durationMs: focusMinutes * MINUTE_MS },
    { kind: 'break', round: index + 1, durationMs: FOCUS_BREAK_MINUTES * MINUTE_MS },
  ])
    .flat()
    .slice(0, -1);
}

/** Starts the next phase at now, also when timer is paused. */
export function skipFocusPhase(timer: FocusTimer, now: Date): FocusTimer {
  const elapsedMs = getStopwatchElapsedMs(timer.stopwatch, now);
  const { remainingMs } = getTimelinePosition(listFocusPhases(timer), elapsedMs);
  return {
    ...timer,
    stopwatch: { accumulatedMs: elapsedMs + remainingMs, resumedAtMs: now.getTime() },
    skippedMs: timer.skippedMs + remainingMs,
  };
}

/** Returns each future end of a phase, with what starts then. A paused timer has none. */
export function listFocusTransitions(timer: FocusTimer, now: Date): { time: Date; next: FocusPhase['kind'] | 'end' }[] {
  if (!isStopwatchRunning(timer.stopwatch)) return [];
  const phases = listFocusPhases(timer);
  const startMs = now.getTime() - getStopwatchElapsedMs(timer.stopwatch, now);
  return listPhaseEndsMs(phases)
    .map((endMs, index) => ({ time: new Date(startMs + endMs), next: phases[index + 1]?.kind ?? ('end' as const) }))
    .filter(({ time }) => time > now);
}

/** Excludes skipped time, and time after the last round while the app was closed. */
export function getFocusResult(timer: FocusTimer, now: Date): { durationMs: number; completedAt: Date } {
  const elapsedMs = getStopwatchElapsedMs(timer.stopwatch, now);
  const overrunMs = Math.max(0, elapsedMs - getTimelineDurationMs(listFocusPhases(timer)));
  return { durationMs: elapsedMs - overrunMs - timer.skippedMs, completedAt: new Date(now.getTime() - overrunMs) };
}
