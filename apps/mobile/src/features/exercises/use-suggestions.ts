import {
  addDaysToLocalDate,
  findCurrentExamDate,
  getNearExamDateRange,
  HOUR_MS,
  suggestExercises,
} from '@wellness/domain';
import { useRecords } from '../../data/records/use-records';
import { useCurrentTime, useToday } from '../../data/use-current-time';
import { useCurrentFilter } from './use-current-filter';

const MAX_MOOD_AGE_MS = 12 * HOUR_MS;

/** After a failed read, the suggestions follow only the time of day. */
export function useSuggestions() {
  const filter = useCurrentFilter();
  const now = useCurrentTime();
  const today = useToday();
  const checkIns = useRecords('check_in', { range: { from: addDaysToLocalDate(today, -1), to: today } }).data ?? [];
  const examDates = useRecords('exam_date', { range: getNearExamDateRange(today) }).data?.map(({ data }) => data) ?? [];
  const latestCheckIn = checkIns.findLast(({ createdAt }) => now.getTime() - Date.parse(createdAt) < MAX_MOOD_AGE_MS);
  const latestMood = latestCheckIn?.data.moodEntry.mood ?? null;
  const examDate = findCurrentExamDate(examDates, today);

  return {
    timeOfDay: filter.timeOfDay,
    exercises: suggestExercises({ ...filter, today, latestMood, examDates }),
    upcomingExamDate: examDate && examDate.date >= today ? examDate : null,
  };
}
