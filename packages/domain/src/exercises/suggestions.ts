import type { AgeGroup } from '../account/index.ts';
import type { Mood } from '../mood/check-in.ts';
import { countDaysBetween, type LocalDate, type TimeOfDay } from '../time/index.ts';
import { listExercises } from './catalogue.ts';
import { findCurrentExamDate, type ExamDate } from './exam-date.ts';
import type { Exercise } from './exercise.ts';

const SUGGESTION_COUNT = 5;
const MAX_COUNT_PER_REASON = 2;

const IDS_BY_TIME_OF_DAY: Record<TimeOfDay, string[]> = {
  morning: ['box-breathing', 'brain-dump', 'five-senses', 'gentle-start', 'thought-reframing'],
  afternoon: ['pomodoro', 'physiological-sigh', 'rangoli', 'forest-sounds', 'thought-reframing'],
  evening: ['meditation', 'worry-window', 'long-exhale', 'body-scan', 'three-good-things'],
  night: ['rain-sounds', 'four-seven-eight', 'worry-window', 'wind-down', 'body-scan'],
};

const IDS_BY_MOOD: Record<Mood, string[]> = {
  happy: ['three-good-things', 'rangoli'],
  calm: ['meditation', 'even-breathing'],
  grateful: ['three-good-things', 'meditation'],
  okay: [],
  tired: ['wind-down', 'sea-sounds', 'just-start'],
  anxious: ['physiological-sigh', 'five-senses'],
  sad: ['kind-words', 'leaves-on-a-stream'],
  angry: ['stop-technique', 'muscle-relaxation'],
};

interface SuggestionQuery {
  ageGroup: AgeGroup;
  timeOfDay: TimeOfDay;
  today: LocalDate;
  latestMood: Mood | null;
  examDates: readonly ExamDate[];
}

function listIdsForExamDate({ kind, date }: ExamDate, today: LocalDate): string[] {
  const dayCount = countDaysBetween(today, date);
  if (kind === 'results') {
    return dayCount > 1
      ? ['worry-window', 'talking-about-marks']
      : ['results-day', 'talking-about-marks', 'kind-words'];
  }
  if (dayCount > 1) return ['pomodoro', 'exam-reframe', 'brain-dump'];
  if (dayCount === 1) return ['night-before-exam', 'exam-reframe', 'pomodoro'];
  return dayCount === 0 ? ['physiological-sigh', 'exam-reframe'] : ['leaves-on-a-stream', 'kind-words'];
}

/** Exam dates rank first, then the mood, then the time of day. Every result suits ageGroup and timeOfDay. */
export function suggestExercises({ ageGroup, timeOfDay, today, latestMood, examDates }: SuggestionQuery): Exercise[] {
  const suitableExercises = listExercises({ ageGroup, timeOfDay });
  const selectExercises = (ids: string[]) =>
    ids.flatMap((id) => suitableExercises.filter((exercise) => exercise.id === id));
  const examDate = findCurrentExamDate(examDates, today);

  const suggestions = new Set([
    ...selectExercises(examDate ? listIdsForExamDate(examDate, today) : []).slice(0, MAX_COUNT_PER_REASON),
    ...selectExercises(latestMood ? IDS_BY_MOOD[latestMood] : []).slice(0, MAX_COUNT_PER_REASON),
    ...selectExercises(IDS_BY_TIME_OF_DAY[timeOfDay]),
  ]);
  return [...suggestions].slice(0, SUGGESTION_COUNT);
}
