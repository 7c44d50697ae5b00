import { getRecentDateRange, INSIGHT_DAY_COUNT, type LocalDate, type TrendCheckIn } from '@wellness/domain';
import type { LocalRecord, RecordReader } from '../../data/records/record-reader';

export const TREND_RECORD_TYPES = ['check_in', 'exercise_session', 'exam_date'] as const;

export interface TrendHistory {
  today: LocalDate;
  checkInRecords: LocalRecord<'check_in'>[];
  checkIns: TrendCheckIn[];
  exerciseDates: LocalDate[];
  examDates: LocalDate[];
}

/** Reads the days that insights cover, which include every chart range. Exercise dates come from keys alone. */
export function readTrendHistory(
  reader: Pick<RecordReader, 'listKeys' | 'listRecords'>,
  today: LocalDate,
): TrendHistory {
  const range = getRecentDateRange(today, INSIGHT_DAY_COUNT);
  const checkInRecords = reader.listRecords('check_in', { range });
  return {
    today,
    checkInRecords,
    checkIns: checkInRecords.map(({ localDate, createdAt, data: { moodEntry } }) => ({
      localDate,
      createdAt,
      mood: moodEntry.mood,
      tags: moodEntry.tags,
    })),
    exerciseDates: reader.listKeys(['exercise_session'], { range }).map(({ localDate }) => localDate),
    examDates: reader.listRecords('exam_date').map(({ data }) => data.date),
  };
}
