import { isNearExamDate } from '../exercises/index.ts';
import type { SleepMinutesByDate } from '../health/index.ts';
import { MOOD_TAGS, type Mood, type MoodTag } from '../mood/index.ts';
import type { LocalDate } from '../time/index.ts';
import { compareAssociations, findMoodAssociation, type MoodAssociation } from './mood-association.ts';
import type { TrendCheckIn } from './mood-trends.ts';
import { getRecentDateRange, groupRecordsByDay } from './record-days.ts';

export const INSIGHT_DAY_COUNT = 90;
export const INSIGHT_MIN_CHECK_IN_DAY_COUNT = 10;
export const SHORT_SLEEP_HOURS = 7;

/** Corrected for testing eight moods. Tags and weekdays also divide it by their number of groups (Bonferroni). */
const MAX_P_VALUE = 0.005;
const MAX_TAG_INSIGHT_COUNT = 2;
const SPECIFIC_TAGS = MOOD_TAGS.filter((tag) => tag !== 'other');
/** In the order of Date.prototype.getUTCDay. */
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

type InsightSubject =
  | { kind: 'tag'; tag: MoodTag }
  | { kind: 'weekday'; weekday: (typeof WEEKDAYS)[number] }
  | { kind: 'exams' | 'sleep' | 'exercise' };

export type MoodInsight = InsightSubject & MoodAssociation;

export interface MoodInsightInput {
  today: LocalDate;
  checkIns: readonly TrendCheckIn[];
  exerciseDates: readonly LocalDate[];
  /** The user's own dates. A country's exam season does not imply that this user has an exam. */
  examDates: readonly LocalDate[];
  sleepMinutesByDate: SleepMinutesByDate;
}

interface MoodDay {
  localDate: LocalDate;
  moods: Mood[];
}

function createInsights(subject: InsightSubject, association: MoodAssociation | null): MoodInsight[] {
  return association === null ? [] : [{ ...subject, ...association }];
}

function listTagInsights(checkIns: readonly TrendCheckIn[]): MoodInsight[] {
  const observations = checkIns.map(({ mood, tags }) => ({ moods: [mood], tags }));
  const maxPValue = MAX_P_VALUE / SPECIFIC_TAGS.length;
  const insights = SPECIFIC_TAGS.flatMap((tag) => {
    const association = findMoodAssociation(observations, ({ tags }) => tags.includes(tag), maxPValue);
    return createInsights({ kind: 'tag', tag }, association);
  });
  return insights.sort(compareAssociations).slice(0, MAX_TAG_INSIGHT_COUNT);
}

function listWeekdayInsights(days: readonly MoodDay[]): MoodInsight[] {
  const maxPValue = MAX_P_VALUE / WEEKDAYS.length;
  const insights = WEEKDAYS.flatMap((weekday, weekdayIndex) => {
    const isOnWeekday = ({ localDate }: MoodDay) => new Date(localDate).getUTCDay() === weekdayIndex;
    return createInsights({ kind: 'weekday', weekday }, findMoodAssociation(days, isOnWeekday, maxPValue));
  });
  return insights.sort(compareAssociations).slice(0, 1);
}

function listSleepInsights(days: readonly MoodDay[], sleepMinutesByDate: SleepMinutesByDate): MoodInsight[] {
  const observations = days.flatMap(({ localDate, moods }) => {
    const minutes = sleepMinutesByDate[localDate];
    return minutes === undefined ? [] : { moods, isShortSleep: minutes < SHORT_SLEEP_HOURS * 60 };
  });
  const association = findMoodAssociation(observations, ({ isShortSleep }) => isShortSleep, MAX_P_VALUE);
  return createInsights({ kind: 'sleep' }, association);
}

/** Lists what co-occurred with a mood in the last INSIGHT_DAY_COUNT days. Days without a check-in are not counted. */
export function listMoodInsights(input: MoodInsightInput): MoodInsight[] {
  const range = getRecentDateRange(input.today, INSIGHT_DAY_COUNT);
  const checkInDays = groupRecordsByDay(input.checkIns, range).filter(({ records }) => records.length > 0);
  if (checkInDays.length < INSIGHT_MIN_CHECK_IN_DAY_COUNT) return [];

  const days = checkInDays.map(({ localDate, records }) => ({ localDate, moods: records.map(({ mood }) => mood) }));
  const isNearExam = ({ localDate }: MoodDay) => input.examDates.some((date) => isNearExamDate(localDate, date));
  const hasExercise = ({ localDate }: MoodDay) => input.exerciseDates.includes(localDate);
  return [
    ...listTagInsights(checkInDays.flatMap(({ records }) => records)),
    ...createInsights({ kind: 'exams' }, findMoodAssociation(days, isNearExam, MAX_P_VALUE)),
    ...listSleepInsights(days, input.sleepMinutesByDate),
    ...listWeekdayInsights(days),
    ...createInsights({ kind: 'exercise' }, findMoodAssociation(days, hasExercise, MAX_P_VALUE)),
  ];
}
