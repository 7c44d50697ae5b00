import { describe, expect, it } from 'vitest';
import { changeCheckInTime, createCheckIn, getCurrentCheckInTime, getPlainText } from '../../src/index.ts';

describe('createCheckIn', () => {
  it('creates a journal entry of kind mood', () => {
    expect(createCheckIn({ mood: 'anxious', tags: [], note: '' }).journalEntry.kind).toBe('mood');
  });

  it('uses the trimmed note as the text of the journal entry', () => {
    const { journalEntry } = createCheckIn({ mood: 'calm', tags: [], note: ' Chai with Zoya\n' });
    expect(getPlainText(journalEntry.body)).toBe('Chai with Zoya');
  });

  it('stores tags in their fixed order', () => {
    expect(createCheckIn({ mood: 'tired', tags: ['sleep', 'exams'], note: '' }).moodEntry.tags).toEqual([
      'exams',
      'sleep',
    ]);
  });

  it('keeps the page of an edited check-in a favorite', () => {
    const previousCheckIn = createCheckIn({ mood: 'sad', tags: [], note: 'Before' });
    previousCheckIn.journalEntry.isFavorite = true;
    expect(createCheckIn({ mood: 'okay', tags: [], note: 'After' }, previousCheckIn).journalEntry.isFavorite).toBe(
      true,
    );
  });
});

describe('changeCheckInTime', () => {
  const now = new Date('2027-01-08T09:41:00+05:30');
  const changeCurrentTime = (changes, timeZone = 'Asia/Kolkata') =>
    changeCheckInTime(getCurrentCheckInTime(now, timeZone), changes, now, timeZone);

  it('keeps the clock time when the date changes', () => {
    expect(changeCurrentTime({ localDate: '2027-01-05' }).createdAt).toBe('2027-01-05T04:11:00.000Z');
  });

  it('keeps the local date when the clock time changes', () => {
    expect(changeCurrentTime({ hour: 0, minute: 15 })).toEqual({
      localDate: '2027-01-08',
      createdAt: '2027-01-07T18:45:00.000Z',
    });
  });

  it('replaces a future time with now', () => {
    expect(changeCurrentTime({ hour: 22, minute: 0 }).createdAt).toBe('2027-01-08T04:11:00.000Z');
  });

  it.each([
    ['Europe/Berlin', '2026-11-02T23:15:00.000Z'],
    ['Pacific/Honolulu', '2026-11-03T10:15:00.000Z'],
    ['Pacific/Auckland', '2026-11-02T11:15:00.000Z'],
  ])('stores 3 November at 00:15 in %s as that date', (timeZone, createdAt) => {
    expect(changeCurrentTime({ localDate: '2026-11-03', hour: 0, minute: 15 }, timeZone)).toEqual({
      localDate: '2026-11-03',
      createdAt,
    });
  });

  it('moves a clock time that daylight saving skips to the next hour', () => {
    const time = changeCurrentTime({ localDate: '2026-03-29', hour: 2, minute: 30 }, 'Europe/Berlin');
    expect(time.createdAt).toBe('2026-03-29T01:30:00.000Z');
  });
});
