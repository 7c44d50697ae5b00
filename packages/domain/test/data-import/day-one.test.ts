import { describe, expect, it } from 'vitest';
import { parseDayOneJson } from '../../src/data-import/index.ts';

const ENTRY = { creationDate: '2026-11-02T23:30:00Z', text: 'Fog' };

const parseText = (text) => parseDayOneJson(text, { fallbackTimeZone: 'Asia/Kolkata' });
const parseEntries = (...entries) => parseText(JSON.stringify({ entries }));
const parseEntry = (fields) => parseEntries({ ...ENTRY, ...fields }).entries[0];

describe('parseDayOneJson', () => {
  it.each([
    ['its time zone', { timeZone: 'Pacific/Honolulu' }, '2026-11-02'],
    ['its offset', { creationDate: '2026-11-02T23:00:00-08:00' }, '2026-11-02'],
    ['fallbackTimeZone when its zone is unknown', { timeZone: 'Nowhere/Town' }, '2026-11-03'],
  ])('dates an entry by %s', (_, fields, localDate) => {
    expect(parseEntry(fields).localDate).toBe(localDate);
  });

  it.each([
    ['Well\\. \\(Almost\\) 2\\*3\\*4', 'Well. (Almost) 2*3*4'],
    ['# Fog\n**thick** and _cold_', 'Fog\nthick and cold'],
    ['my_file_name and 2 * 3', 'my_file_name and 2 * 3'],
    ['[song](https://example.test/a)', 'song https://example.test/a'],
    ['Look\n![](dayone-moment://A1)', 'Look'],
  ])('converts the Markdown %j', (markdown, text) => {
    expect(parseEntry({ text: markdown }).text).toBe(text);
  });

  it('joins adjacent items into one list', () => {
    expect(parseEntry({ text: '- a\n- b' }).body.content).toMatchObject([{ type: 'bulletList', content: [{}, {}] }]);
  });

  it('falls back to richText', () => {
    expect(parseEntry({ text: undefined, richText: '{"contents":[{"text":"Mist"}]}' }).text).toBe('Mist');
  });

  it('orders photos by orderInEntry, also without a type', () => {
    expect(
      parseEntry({
        photos: [
          { md5: 'b', orderInEntry: 1 },
          { md5: 'a', orderInEntry: 0 },
        ],
      }),
    ).toMatchObject({ text: 'Fog', photoNames: ['a', 'b'] });
  });

  it('ignores location, weather and step counts', () => {
    const fields = {
      location: { placeName: 'Home' },
      weather: { temperatureCelsius: 9 },
      userActivity: { stepCount: 5 },
    };
    expect(parseEntry(fields)).toEqual(parseEntry({}));
  });

  it('reports one invalid entry and keeps the other five', () => {
    const validEntries = [...'ABCDE'].map((uuid) => ({ ...ENTRY, uuid }));
    expect(parseEntries(...validEntries, { ...ENTRY, uuid: 'B', text: {} })).toMatchObject({
      entries: [{}, {}, {}, {}, {}],
      skippedRows: [{ rowNumber: 6, reason: 'malformed' }],
    });
  });

  it('refuses entries that another app wrote', () => {
    expect(() => parseEntries({ date: '2026-11-03' })).toThrow('reason=unknown_format');
  });

  it('refuses truncated JSON', () => {
    expect(() => parseText('{"entries":[{"text":"Fo')).toThrow('reason=truncated');
  });
});
