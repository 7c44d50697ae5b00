import type { Exercise } from '../exercise.ts';
import { BEFORE_NIGHT, EVENING_AND_NIGHT, EXERCISE_DEFAULTS } from './defaults.ts';

const DEFAULTS = { ...EXERCISE_DEFAULTS, category: 'cbt' } as const;

export const CBT_EXERCISES: Exercise[] = [
  {
    ...DEFAULTS,
    id: 'thought-reframing',
    player: 'worksheet',
    minutes: 6,
    fields: [
      { id: 'thought', kind: 'text' },
      { id: 'before', kind: 'rating' },
      { id: 'traps', kind: 'choices', optionIds: ['forecast', 'mindReading', 'extremes', 'names', 'blame'] },
      { id: 'evidence', kind: 'text', isOptional: true },
      { id: 'reframe', kind: 'text' },
      { id: 'after', kind: 'rating' },
    ],
  },
  {
    ...DEFAULTS,
    id: 'worry-window',
    player: 'worksheet',
    minutes: 5,
    fields: [
      { id: 'worries', kind: 'text' },
      { id: 'time', kind: 'schedule' },
      { id: 'sort', kind: 'sort', sourceId: 'worries', optionIds: ['act', 'accept', 'faded'] },
      { id: 'step', kind: 'text', isOptional: true },
    ],
  },
  {
    ...DEFAULTS,
    id: 'assertive-communication',
    player: 'worksheet',
    minutes: 5,
    timesOfDay: BEFORE_NIGHT,
    fields: [
      { id: 'facts', kind: 'text' },
      { id: 'feelings', kind: 'choices', optionIds: ['hurt', 'angry', 'ignored', 'pressured', 'embarrassed'] },
      { id: 'request', kind: 'text' },
      { id: 'boundary', kind: 'text', isOptional: true },
    ],
  },
  {
    ...DEFAULTS,
    id: 'kind-words',
    player: 'worksheet',
    minutes: 4,
    fields: [
      { id: 'criticism', kind: 'text' },
      { id: 'friend', kind: 'text' },
      { id: 'self', kind: 'text' },
    ],
  },
  {
    ...DEFAULTS,
    id: 'three-good-things',
    player: 'worksheet',
    minutes: 3,
    timesOfDay: EVENING_AND_NIGHT,
    fields: [
      { id: 'things', kind: 'text' },
      { id: 'sort', kind: 'sort', sourceId: 'things', optionIds: ['me', 'someone', 'luck'] },
      { id: 'again', kind: 'text', isOptional: true },
    ],
  },
  {
    ...DEFAULTS,
    id: 'friendship-cards',
    player: 'cards',
    minutes: 3,
    ageGroups: ['13-17', '18-21'],
    cardIds: ['reply', 'leftOut', 'compare', 'awkward', 'refuse'],
  },
  {
    ...DEFAULTS,
    id: 'starting-out-cards',
    player: 'cards',
    minutes: 3,
    ageGroups: ['18-21', '22-25'],
    cardIds: ['behind', 'impostor', 'rejection', 'path', 'rest'],
  },
];
