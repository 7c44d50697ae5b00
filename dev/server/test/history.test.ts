import { detectCrisis, getLocalDate, getPlainText } from '@wellness/domain';
import { validateRecord } from '@wellness/server/src/features/sync/record-validation.ts';
import { describe, expect, it } from 'vitest';
import { listHistoryRecords } from '../src/seed/history.ts';

const NOW = new Date('2027-01-08T09:41:00+05:30');
const records = listHistoryRecords(NOW, 'Asia/Kolkata');

describe('demo history', () => {
  it('passes the schema of the server with every record', () => {
    const envelope = { id: 'id', bookId: null, authorId: 'user', state: 'live', revisionOf: null, version: { 0: 1 } };
    const isRejected = (record) =>
      typeof validateRecord({ ...envelope, ...record, updatedAt: record.createdAt }, 'user') === 'string';
    expect(records.filter(isRejected)).toEqual([]);
  });

  it('covers the 90 days before today', () => {
    expect([records[0].localDate, records.at(-1).localDate]).toEqual(['2026-10-10', '2027-01-07']);
  });

  it('gives each record the local date of its instant across a daylight saving change', () => {
    const timeZone = 'America/Los_Angeles';
    const hasOtherDate = ({ type, createdAt, localDate }) =>
      type !== 'exam_date' && getLocalDate(new Date(createdAt), timeZone) !== localDate;
    expect(listHistoryRecords(NOW, timeZone).filter(hasOtherDate)).toEqual([]);
  });

  it('includes all eight moods', () => {
    const moods = records.filter(({ type }) => type === 'check_in').map(({ data }) => data.moodEntry.mood);
    expect(new Set(moods).size).toBe(8);
  });

  it('contains no text that would open the crisis screen', () => {
    const texts = records.flatMap(({ data }) => (data.journalEntry ?? data).body ?? []).map(getPlainText);
    expect(texts.filter((text) => detectCrisis(text, { isExamSeason: true })?.severity === 'high')).toEqual([]);
  });
});
