import type { ExerciseCategory } from '../exercises/index.ts';
import { MINUTE_MS, SECOND_MS } from '../time/index.ts';
import { getUnionDurationMs, type TimeInterval } from './time-interval.ts';

const MINDFUL_CATEGORIES: readonly ExerciseCategory[] = ['breathing', 'relaxation'];

export interface CompletedExercise {
  category: ExerciseCategory;
  seconds: number;
  completedAt: Date;
}

/** Returns null for another category, and for an empty interval, which Health Connect rejects. */
export function getMindfulSession({ category, seconds, completedAt }: CompletedExercise): TimeInterval | null {
  if (!MINDFUL_CATEGORIES.includes(category) || seconds <= 0) return null;
  return { startMs: completedAt.getTime() - seconds * SECOND_MS, endMs: completedAt.getTime() };
}

/** Returns null when no session overlaps bounds, and otherwise at least 1. */
export function countMindfulMinutes(sessions: readonly TimeInterval[], bounds: TimeInterval): number | null {
  const durationMs = getUnionDurationMs(sessions, bounds);
  return durationMs === 0 ? null : Math.max(1, Math.round(durationMs / MINUTE_MS));
}
