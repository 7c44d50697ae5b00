import { describe, expect, it } from 'vitest';
import { splitJournalVolumes, summarizeSafetyPlanItems } from '../../src/data-export/index.ts';

function listVolumeRanges(localDates) {
  const entries = localDates.map((localDate) => ({
    id: 'id',
    localDate,
    textLength: 0,
    imageByteCount: 5 * 1024 ** 2,
  }));
  return splitJournalVolumes(entries).map(({ from, to }) => [from, to]);
}

describe('splitJournalVolumes', () => {
  it('starts a new volume when the photos pass the limit', () => {
    expect(listVolumeRanges(['2026-11-01', '2026-11-02', '2026-11-03'])).toEqual([
      ['2026-11-01', '2026-11-02'],
      ['2026-11-03', '2026-11-03'],
    ]);
  });

  it('keeps a day in one volume', () => {
    expect(listVolumeRanges(['2026-11-01', '2026-11-02', '2026-11-02'])).toEqual([['2026-11-01', '2026-11-02']]);
  });
});

describe('summarizeSafetyPlanItems', () => {
  it('counts the items that do not fit', () => {
    const items = ['Music', 'A walk', 'a'.repeat(200)].map((text) => ({ text }));
    expect(summarizeSafetyPlanItems(items)).toEqual({ text: 'Music · A walk', omittedCount: 1 });
  });
});
