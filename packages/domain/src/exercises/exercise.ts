import type { AgeGroup } from '../account/index.ts';
import type { TimeOfDay } from '../time/index.ts';
import type { SoundMix } from './ambient-sound.ts';
import type { BreathPattern } from './breathing-cycle.ts';
import type { GuidedStep } from './guided-step.ts';
import type { WorksheetField } from './worksheet.ts';

export const EXERCISE_CATEGORIES = ['breathing', 'grounding', 'cbt', 'study', 'relaxation'] as const;
export type ExerciseCategory = (typeof EXERCISE_CATEGORIES)[number];

/** The text of an exercise is in the phone's exercise-content.json, under id. */
interface ExerciseBase {
  id: string;
  category: ExerciseCategory;
  ageGroups: readonly AgeGroup[];
  timesOfDay: readonly TimeOfDay[];
  /** The duration with default options. It is an estimate where the user sets the pace. */
  minutes: number;
  caution: 'breathing' | 'breathHolds' | 'bodyFocus' | 'muscles' | 'urge' | 'volume' | null;
  /** The voice starts off, because someone nearby could overhear it. */
  startsMuted?: boolean;
}

export interface BreathingExercise extends ExerciseBase {
  player: 'breathing';
  pattern: BreathPattern;
  /** Set for a pattern that must not be repeated on a timer. */
  fixedCycleCount?: number;
}

export interface StepsExercise extends ExerciseBase {
  player: 'steps';
  steps: readonly GuidedStep[];
  hasSenseChoice?: boolean;
}

export interface WorksheetExercise extends ExerciseBase {
  player: 'worksheet';
  fields: readonly WorksheetField[];
}

export interface TimerExercise extends ExerciseBase {
  player: 'timer';
  focusMinuteOptions: readonly number[];
  maxRoundCount: number;
}

export interface CardsExercise extends ExerciseBase {
  player: 'cards';
  cardIds: readonly string[];
}

export interface SoundExercise extends ExerciseBase {
  player: 'sound';
  mix: SoundMix;
}

export type Exercise =
  BreathingExercise | StepsExercise | WorksheetExercise | TimerExercise | CardsExercise | SoundExercise;
