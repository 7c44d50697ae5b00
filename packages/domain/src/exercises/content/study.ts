import type { Exercise } from '../exercise.ts';
import { BEFORE_NIGHT, EXERCISE_DEFAULTS } from './defaults.ts';

const DEFAULTS = { ...EXERCISE_DEFAULTS, category: 'study' } as const;

export const STUDY_EXERCISES: Exercise[] = [
  {
    ...DEFAULTS,
    id: 'pomodoro',
    player: 'timer',
    minutes: 25,
    timesOfDay: BEFORE_NIGHT,
    focusMinuteOptions: [15, 25, 45],
    maxRoundCount: 4,
  },
  {
    ...DEFAULTS,
    id: 'just-start',
    player: 'timer',
    minutes: 5,
    timesOfDay: BEFORE_NIGHT,
    focusMinuteOptions: [2, 5, 10],
    maxRoundCount: 1,
  },
  {
    ...DEFAULTS,
    id: 'brain-dump',
    player: 'worksheet',
    minutes: 5,
    fields: [
      { id: 'everything', kind: 'text' },
      { id: 'sort', kind: 'sort', sourceId: 'everything', optionIds: ['today', 'later', 'drop'] },
      { id: 'first', kind: 'text', isOptional: true },
    ],
  },
  {
    ...DEFAULTS,
    id: 'exam-reframe',
    player: 'cards',
    minutes: 3,
    cardIds: ['fail', 'blank', 'others', 'late', 'family', 'everything'],
  },
  {
    ...DEFAULTS,
    id: 'night-before-exam',
    player: 'steps',
    minutes: 5,
    timesOfDay: ['afternoon', 'evening', 'night'],
    steps: [
      { id: 'pack', kind: 'checklist', optionIds: ['card', 'pens', 'route', 'alarm'] },
      { id: 'know', kind: 'tap', count: 3, symbol: 'idea' },
      { id: 'worry', kind: 'choice', optionIds: ['unfinished', 'sleep', 'blank'] },
      { id: 'rehearse', kind: 'narration', seconds: 60, lineCount: 4 },
      { id: 'breathe', kind: 'breaths', count: 5 },
    ],
  },
  {
    ...DEFAULTS,
    id: 'results-day',
    player: 'steps',
    minutes: 4,
    steps: [
      { id: 'breathe', kind: 'breaths', count: 4 },
      { id: 'where', kind: 'choice', optionIds: ['waiting', 'lower', 'mixed', 'pleased'] },
      { id: 'more', kind: 'tap', count: 3, symbol: 'idea' },
      { id: 'today', kind: 'checklist', optionIds: ['person', 'mute', 'decisions', 'options'] },
    ],
  },
  {
    ...DEFAULTS,
    id: 'talking-about-marks',
    player: 'worksheet',
    minutes: 6,
    ageGroups: ['13-17', '18-21'],
    fields: [
      { id: 'fear', kind: 'text' },
      { id: 'setting', kind: 'choices', optionIds: ['one', 'ally', 'walk', 'message'] },
      { id: 'opening', kind: 'text' },
      { id: 'request', kind: 'text' },
      { id: 'exit', kind: 'text', isOptional: true },
    ],
  },
];
