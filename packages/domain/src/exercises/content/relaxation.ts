import type { Exercise } from '../exercise.ts';
import { BEFORE_NIGHT, EVENING_AND_NIGHT, EXERCISE_DEFAULTS } from './defaults.ts';

const STEPS_DEFAULTS = { ...EXERCISE_DEFAULTS, category: 'relaxation', player: 'steps' } as const;
const SOUND_DEFAULTS = { ...STEPS_DEFAULTS, player: 'sound', caution: 'volume', minutes: 15 } as const;

export const RELAXATION_EXERCISES: Exercise[] = [
  {
    ...STEPS_DEFAULTS,
    id: 'meditation',
    minutes: 5,
    caution: 'bodyFocus',
    steps: [
      { id: 'arrive', kind: 'breaths', count: 3 },
      { id: 'listen', kind: 'narration', seconds: 54, lineCount: 3 },
      { id: 'follow', kind: 'narration', seconds: 88, lineCount: 4 },
      { id: 'wander', kind: 'narration', seconds: 84, lineCount: 3 },
      { id: 'return', kind: 'narration', seconds: 36, lineCount: 3 },
    ],
  },
  {
    ...STEPS_DEFAULTS,
    id: 'muscle-relaxation',
    minutes: 5,
    caution: 'muscles',
    steps: [
      { id: 'settle', kind: 'breaths', count: 3 },
      { id: 'hands', kind: 'muscle' },
      { id: 'arms', kind: 'muscle' },
      { id: 'shoulders', kind: 'muscle' },
      { id: 'face', kind: 'muscle' },
      { id: 'legs', kind: 'muscle' },
      { id: 'feet', kind: 'muscle' },
      { id: 'rest', kind: 'narration', seconds: 40, lineCount: 2 },
    ],
  },
  {
    ...STEPS_DEFAULTS,
    id: 'wind-down',
    minutes: 6,
    timesOfDay: EVENING_AND_NIGHT,
    steps: [
      { id: 'room', kind: 'checklist', optionIds: ['lights', 'alarm', 'silence'] },
      { id: 'day', kind: 'leaves' },
      { id: 'breathe', kind: 'breaths', count: 6 },
      { id: 'drift', kind: 'narration', seconds: 120, lineCount: 5 },
    ],
  },
  {
    ...STEPS_DEFAULTS,
    id: 'leaves-on-a-stream',
    minutes: 3,
    steps: [
      { id: 'arrive', kind: 'narration', seconds: 30, lineCount: 2 },
      { id: 'leaves', kind: 'leaves' },
      { id: 'breathe', kind: 'breaths', count: 3 },
    ],
  },
  {
    ...STEPS_DEFAULTS,
    id: 'gentle-start',
    minutes: 2,
    timesOfDay: ['morning'],
    steps: [
      { id: 'wake', kind: 'checklist', optionIds: ['light', 'water', 'stretch'] },
      { id: 'breathe', kind: 'tap', count: 3, symbol: 'breath' },
      { id: 'intention', kind: 'choice', optionIds: ['steady', 'brave', 'kind'] },
    ],
  },
  { ...SOUND_DEFAULTS, id: 'rain-sounds', mix: { rain: 4, wind: 2 } },
  { ...SOUND_DEFAULTS, id: 'sea-sounds', mix: { waves: 4, chimes: 2 } },
  { ...SOUND_DEFAULTS, id: 'forest-sounds', timesOfDay: BEFORE_NIGHT, mix: { stream: 4, birds: 3 } },
  { ...SOUND_DEFAULTS, id: 'night-sounds', minutes: 30, timesOfDay: EVENING_AND_NIGHT, mix: { crickets: 2, fan: 4 } },
];
