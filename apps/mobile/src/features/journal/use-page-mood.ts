import type { Mood } from '@wellness/domain';
import type { LocalRecord } from '../../data/records/record-reader';
import { useRecords } from '../../data/records/use-records';

/** The mood of the day's last check-in before the page was written. A page of a shared book has none. */
export function usePageMood({ localDate, createdAt, bookId }: LocalRecord<'journal_entry'>): Mood | undefined {
  const { data: checkIns = [] } = useRecords('check_in', { range: { from: localDate, to: localDate } });
  if (bookId) return undefined;
  const earlierCheckIns = checkIns.filter((checkIn) => Date.parse(checkIn.createdAt) <= Date.parse(createdAt));
  return earlierCheckIns.at(-1)?.data.moodEntry.mood;
}
