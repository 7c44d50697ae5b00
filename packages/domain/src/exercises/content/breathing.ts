import type { Exercise } from '../exercise.ts';
import { BEFORE_NIGHT, EVENING_AND_NIGHT, EXERCISE_DEFAULTS } from './defaults.ts';

const DEFAULTS = { ...EXERCISE_DEFAULTS, category: 'breathing', player: 'breathing', caution: 'breathing' } as const;

export const BREATHING_EXERCISES: Exercise[] = [
  {
    ...DEFAULTS,
    id: 'box-breathing',
    minutes: 3,
    caution: 'breathHolds',
    pattern: [
      { action: 'inhale', seconds: 4 },
      { action: 'hold', seconds: 4 },
      { action: 'exhale', seconds: 4 },
      { action: 'hold', seconds: 4 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'four-seven-eight',
    minutes: 1,
    caution: 'breathHolds',
    timesOfDay: EVENING_AND_NIGHT,
    fixedCycleCount: 4,
    pattern: [
      { action: 'inhale', seconds: 4 },
      { action: 'hold', seconds: 7 },
      { action: 'exhale', seconds: 8 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'physiological-sigh',
    minutes: 1,
    fixedCycleCount: 3,
    pattern: [
      { action: 'inhale', seconds: 2 },
      { action: 'topUp', seconds: 1 },
      { action: 'exhale', seconds: 6 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'even-breathing',
    minutes: 3,
    timesOfDay: BEFORE_NIGHT,
    pattern: [
      { action: 'inhale', seconds: 5 },
      { action: 'exhale', seconds: 5 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'long-exhale',
    minutes: 3,
    pattern: [
      { action: 'inhale', seconds: 4 },
      { action: 'exhale', seconds: 6 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'humming-breath',
    minutes: 1,
    timesOfDay: BEFORE_NIGHT,
    pattern: [
      { action: 'inhale', seconds: 4 },
      { action: 'hum', seconds: 8 },
    ],
  },
];
