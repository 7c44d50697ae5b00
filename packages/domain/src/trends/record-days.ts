import { addDaysToLocalDate, listLocalDates, type LocalDate, type LocalDateRange } from '../time/index.ts';

export interface RecordDay<DatedRecord> {
  localDate: LocalDate;
  records: DatedRecord[];
}

/** The range has dayCount dates and ends with today. */
export function getRecentDateRange(today: LocalDate, dayCount: number): LocalDateRange {
  return { from: addDaysToLocalDate(today, 1 - dayCount), to: today };
}

/** Returns every date of range, oldest first. Records keep their order, and those outside range are omitted. */
export function groupRecordsByDay<DatedRecord extends { localDate: LocalDate }>(
  records: readonly DatedRecord[],
  range: LocalDateRange,
): RecordDay<DatedRecord>[] {
  const recordsByDate = new Map<LocalDate, DatedRecord[]>(listLocalDates(range).map((localDate) => [localDate, []]));
  for (const record of records) recordsByDate.get(record.localDate)?.push(record);
  return Array.from(recordsByDate, ([localDate, dayRecords]) => ({ localDate, records: dayRecords }));
}
