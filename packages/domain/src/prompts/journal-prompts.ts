import { AGE_GROUPS, type AgeGroup } from '../account/index.ts';

export const PROMPT_THEMES = ['pressure', 'people', 'smallJoys', 'me', 'future'] as const;
export type PromptTheme = (typeof PROMPT_THEMES)[number];

const SCHOOL_AGE_GROUPS = ['13-17'] as const;
const STUDENT_AGE_GROUPS = ['13-17', '18-21'] as const;
const ADULT_AGE_GROUPS = ['18-21', '22-25'] as const;

interface PromptDefinition {
  /** Entries store it, so an id is never reassigned. */
  id: number;
  /** The key of the prompt's text in the locale files. */
  name: string;
  theme: PromptTheme;
  ageGroups: readonly AgeGroup[];
}

/** The themes alternate, because the prompt of the day follows this order. */
export const JOURNAL_PROMPTS = [
  { id: 1, name: 'bestFiveMinutes', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 2, name: 'heavyBag', theme: 'pressure', ageGroups: AGE_GROUPS },
  { id: 3, name: 'mostYourself', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 4, name: 'unaskedQuestion', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 5, name: 'ordinaryTuesday', theme: 'future', ageGroups: AGE_GROUPS },
  { id: 6, name: 'comfortFood', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 7, name: 'whoseVoice', theme: 'pressure', ageGroups: AGE_GROUPS },
  { id: 8, name: 'unsaidThanks', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 9, name: 'innerWeather', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 10, name: 'badAtForFun', theme: 'future', ageGroups: AGE_GROUPS },
  { id: 11, name: 'songOnRepeat', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 12, name: 'noGrades', theme: 'pressure', ageGroups: AGE_GROUPS },
  { id: 13, name: 'familyUnderstood', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 14, name: 'quietPride', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 15, name: 'afterSchool', theme: 'future', ageGroups: SCHOOL_AGE_GROUPS },
  { id: 16, name: 'windowView', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 17, name: 'missingFromMarks', theme: 'pressure', ageGroups: STUDENT_AGE_GROUPS },
  { id: 18, name: 'goodFriend', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 19, name: 'changedMind', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 20, name: 'lookingForward', theme: 'future', ageGroups: AGE_GROUPS },
  { id: 21, name: 'lastLaugh', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 22, name: 'goodEnough', theme: 'pressure', ageGroups: AGE_GROUPS },
  { id: 23, name: 'classroomKindness', theme: 'people', ageGroups: SCHOOL_AGE_GROUPS },
  { id: 24, name: 'offlineSelf', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 25, name: 'ownSuccess', theme: 'future', ageGroups: ADULT_AGE_GROUPS },
  { id: 26, name: 'favoritePlace', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 27, name: 'pastWorry', theme: 'pressure', ageGroups: AGE_GROUPS },
  { id: 28, name: 'kindNo', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 29, name: 'youngerSelf', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 30, name: 'smallStep', theme: 'future', ageGroups: AGE_GROUPS },
  { id: 31, name: 'freeAfternoon', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 32, name: 'feelingBehind', theme: 'pressure', ageGroups: ADULT_AGE_GROUPS },
  { id: 33, name: 'distantFriend', theme: 'people', ageGroups: ADULT_AGE_GROUPS },
  { id: 34, name: 'friendAdvice', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 35, name: 'keepForever', theme: 'future', ageGroups: AGE_GROUPS },
  { id: 36, name: 'keptObject', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 37, name: 'nightBeforeExam', theme: 'pressure', ageGroups: STUDENT_AGE_GROUPS },
  { id: 38, name: 'unfinishedTalk', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 39, name: 'bodyThanks', theme: 'me', ageGroups: AGE_GROUPS },
  { id: 40, name: 'ownHome', theme: 'future', ageGroups: ADULT_AGE_GROUPS },
  { id: 41, name: 'strangerKindness', theme: 'smallJoys', ageGroups: AGE_GROUPS },
  { id: 42, name: 'earlySigns', theme: 'pressure', ageGroups: AGE_GROUPS },
  { id: 43, name: 'hardDayHelp', theme: 'people', ageGroups: AGE_GROUPS },
  { id: 44, name: 'nobodyTaught', theme: 'me', ageGroups: ADULT_AGE_GROUPS },
  { id: 45, name: 'letterNextYear', theme: 'future', ageGroups: AGE_GROUPS },
  { id: 46, name: 'afterWork', theme: 'pressure', ageGroups: ADULT_AGE_GROUPS },
  { id: 47, name: 'misread', theme: 'me', ageGroups: AGE_GROUPS },
] as const satisfies readonly PromptDefinition[];

export type JournalPrompt = (typeof JOURNAL_PROMPTS)[number];
