import { AGE_GROUPS } from '../../account/index.ts';
import { TIMES_OF_DAY } from '../../time/index.ts';

export const EXERCISE_DEFAULTS = { ageGroups: AGE_GROUPS, timesOfDay: TIMES_OF_DAY, caution: null };
export const BEFORE_NIGHT = ['morning', 'afternoon', 'evening'] as const;
export const EVENING_AND_NIGHT = ['evening', 'night'] as const;
