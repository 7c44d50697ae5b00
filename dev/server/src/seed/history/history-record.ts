import type { RecordDataByType, RecordType } from '@wellness/domain';

/** A record whose date is relative to the day of seeding. hour is local time. */
export type HistoryRecord = { daysAgo: number; hour: number; id?: string } & {
  [Type in RecordType]: { type: Type; data: RecordDataByType[Type] };
}[RecordType];
