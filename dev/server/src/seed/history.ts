import { addDaysToLocalDate, getInstantOfLocalTime, getLocalDate, type Account } from '@wellness/domain';
import { createUserRecords, type NewUserRecord } from '@wellness/server/src/features/sync/create-user-records.ts';
import type { ServerContext } from '@wellness/server/src/server-context.ts';
import { listCheckIns } from './history/check-ins.ts';
import { listExamDates } from './history/exam-dates.ts';
import { listExerciseSessions } from './history/exercise-sessions.ts';
import { listJournalEntries } from './history/journal-entries.ts';
import { SAFETY_PLAN_RECORD } from './history/safety-plan.ts';
import { listScreeningResults } from './history/screening-results.ts';
import { getSeededInteger } from './history/seeded-random.ts';

/** Covers the 90 days before today, so the records are the same at every time of day. Oldest first. */
export function listHistoryRecords(now: Date, timeZone: string): NewUserRecord[] {
  const today = getLocalDate(now, timeZone);
  const records = [
    ...listCheckIns(),
    ...listJournalEntries(),
    ...listScreeningResults(),
    ...listExerciseSessions(),
    ...listExamDates(today),
    SAFETY_PLAN_RECORD,
  ];
  return records
    .map(({ daysAgo, hour, ...content }) => {
      const localDate = addDaysToLocalDate(today, -daysAgo);
      const minute = getSeededInteger(`${content.type}/${daysAgo}/${hour}`, 60);
      return {
        ...content,
        localDate: content.type === 'exam_date' ? content.data.date : localDate,
        createdAt: getInstantOfLocalTime(localDate, timeZone, hour, minute).toISOString(),
      };
    })
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export async function seedHistory(context: ServerContext, account: Account): Promise<void> {
  await createUserRecords(context, account.id, listHistoryRecords(context.clock.getCurrentTime(), account.timeZone));
}
