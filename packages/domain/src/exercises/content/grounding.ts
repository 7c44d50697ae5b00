import type { Exercise, StepsExercise } from '../exercise.ts';
import { createSenseSteps, GROUNDING_SENSES } from '../guided-step.ts';
import { EXERCISE_DEFAULTS } from './defaults.ts';

const DEFAULTS = { ...EXERCISE_DEFAULTS, category: 'grounding', player: 'steps' } as const;

/** The crisis screen's exercise. It directs attention outward, because body focus can worsen trauma symptoms. */
export const FIVE_SENSES_EXERCISE: StepsExercise = {
  ...DEFAULTS,
  id: 'five-senses',
  minutes: 4,
  startsMuted: true,
  hasSenseChoice: true,
  steps: createSenseSteps(GROUNDING_SENSES),
};

export const GROUNDING_EXERCISES: Exercise[] = [
  FIVE_SENSES_EXERCISE,
  {
    ...DEFAULTS,
    id: 'stop-technique',
    minutes: 2,
    steps: [
      { id: 'stop', kind: 'narration', seconds: 12, lineCount: 1 },
      { id: 'breathe', kind: 'breaths', count: 3 },
      { id: 'observe', kind: 'choice', optionIds: ['anger', 'worry', 'hurt', 'unsure'] },
      { id: 'proceed', kind: 'choice', optionIds: ['wait', 'leave', 'speak'] },
    ],
  },
  {
    ...DEFAULTS,
    id: 'body-scan',
    minutes: 5,
    caution: 'bodyFocus',
    steps: [
      { id: 'settle', kind: 'breaths', count: 3 },
      { id: 'feet', kind: 'narration', seconds: 54, lineCount: 3 },
      { id: 'back', kind: 'narration', seconds: 54, lineCount: 3 },
      { id: 'hands', kind: 'narration', seconds: 54, lineCount: 3 },
      { id: 'face', kind: 'narration', seconds: 54, lineCount: 3 },
      { id: 'notice', kind: 'choice', optionIds: ['softer', 'tight', 'nothing'] },
    ],
  },
  {
    ...DEFAULTS,
    id: 'rangoli',
    minutes: 3,
    steps: [
      { id: 'make', kind: 'rangoli' },
      { id: 'find', kind: 'tap', count: 4, symbol: 'see' },
    ],
  },
  {
    ...DEFAULTS,
    id: 'count-back',
    minutes: 2,
    steps: [
      { id: 'threes', kind: 'countdown', start: 40, decrement: 3 },
      { id: 'names', kind: 'tap', count: 5, symbol: 'idea' },
      { id: 'sevens', kind: 'countdown', start: 100, decrement: 7 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'urge-five-minutes',
    minutes: 5,
    caution: 'urge',
    startsMuted: true,
    steps: [
      { id: 'before', kind: 'rating' },
      { id: 'move', kind: 'choice', optionIds: ['people', 'room', 'stay'] },
      { id: 'wave', kind: 'narration', seconds: 60, lineCount: 4 },
      { id: 'hands', kind: 'rangoli' },
      { id: 'breathe', kind: 'breaths', count: 9 },
      { id: 'after', kind: 'rating' },
    ],
  },
  {
    ...DEFAULTS,
    id: 'urge-fifteen-minutes',
    minutes: 15,
    caution: 'urge',
    startsMuted: true,
    steps: [
      { id: 'before', kind: 'rating' },
      { id: 'space', kind: 'checklist', optionIds: ['distance', 'light', 'soft'] },
      { id: 'need', kind: 'choice', optionIds: ['angry', 'sad', 'numb', 'alone'] },
      { id: 'activity', kind: 'narration', seconds: 300, lineCount: 5, continuesWhenHidden: true },
      { id: 'count', kind: 'countdown', start: 50, decrement: 4 },
      { id: 'hands', kind: 'rangoli' },
      { id: 'thoughts', kind: 'leaves' },
      { id: 'breathe', kind: 'breaths', count: 12 },
      { id: 'after', kind: 'rating' },
    ],
  },
];
