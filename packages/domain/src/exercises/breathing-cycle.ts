import { MINUTE_MS, SECOND_MS } from '../time/index.ts';
import { getTimelineDurationMs, type TimelinePhase } from './timeline.ts';

export type BreathAction = 'inhale' | 'topUp' | 'hold' | 'exhale' | 'hum';
export type BreathPattern = readonly { action: BreathAction; seconds: number }[];

export const BREATHING_PACES = ['quicker', 'steady', 'slower'] as const;
export type BreathingPace = (typeof BREATHING_PACES)[number];

export interface BreathingOptions {
  pace: BreathingPace;
  hasHolds: boolean;
}

export interface BreathPhase extends TimelinePhase {
  action: BreathAction;
  /** The size of the breathing shape at the end of the phase, from 0 to 1. */
  endExpansion: number;
}

const DURATION_FACTOR_BY_PACE: Record<BreathingPace, number> = { quicker: 0.75, steady: 1, slower: 1.25 };
const EXPANSION_BEFORE_TOP_UP = 0.6;

function getEndExpansion(pattern: BreathPattern, index: number): number {
  const action = pattern[index]?.action;
  if (action === 'hold') return getEndExpansion(pattern, index - 1);
  if (action === 'inhale') return pattern[index + 1]?.action === 'topUp' ? EXPANSION_BEFORE_TOP_UP : 1;
  return action === 'topUp' ? 1 : 0;
}

/** Durations are whole seconds, so that the count on screen is a count of seconds at every pace. */
export function createBreathingCycle(pattern: BreathPattern, { pace, hasHolds }: BreathingOptions): BreathPhase[] {
  return pattern
    .map(({ action, seconds }, index) => ({
      action,
      durationMs: Math.round(seconds * DURATION_FACTOR_BY_PACE[pace]) * SECOND_MS,
      endExpansion: getEndExpansion(pattern, index),
    }))
    .filter(({ action }) => hasHolds || action !== 'hold');
}

/** Rounds down, so that a session never exceeds minutes. */
export function countBreathingCycles(cycle: readonly BreathPhase[], minutes: number, fixedCycleCount?: number): number {
  return fixedCycleCount ?? Math.floor((minutes * MINUTE_MS) / getTimelineDurationMs(cycle));
}
