import { describe, expect, it } from 'vitest';
import { parseDaylioCsv, suggestImportMoodMapping } from '../../src/data-import/index.ts';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
const ROW = '2026-11-03,3 November,Tuesday,6:50 pm,good,chess | friends,,Won at last';

const parseRows = (...rows) => parseDaylioCsv([HEADER, ...rows].join('\n'));
const parseNote = (note) => parseRows(ROW.replace('Won at last', note)).entries[0];

describe('parseDaylioCsv', () => {
  it('reads the fields of a row', () => {
    expect(parseRows(ROW).entries).toMatchObject([
      {
        localDate: '2026-11-03',
        time: { hour: 18, minute: 50 },
        moodLabel: 'good',
        tags: ['chess', 'friends'],
        text: 'Won at last',
      },
    ]);
  });

  it.each([
    ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['semicolons and a sep line', `sep=;\n${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['a title and empty rows', `My moods,,\n\n${HEADER}\n,,,,,,,\n${ROW}\n\n`],
    ['a header in words', `${HEADER.toUpperCase().replaceAll('_', ' ')}\n${ROW}`],
    [
      'the 2018 layout',
      'year,date,weekday,time,mood,activities,note\n2026,3 November,Friday,18:50,good ,chess | friends,Won at last',
    ],
  ])('gives the same result for a file with %s', (_, text) => {
    expect(parseDaylioCsv(text)).toEqual(parseRows(ROW));
  });

  it.each(['03/11/2026', '11/3/2026', '03.11.2026', '2026/11/03', '3-Nov-26', '46329'])(
    'reads the spreadsheet date %s',
    (date) => {
      expect(parseRows(ROW.replace('2026-11-03', date)).entries[0].localDate).toBe('2026-11-03');
    },
  );

  it('refuses dates whose day and month nothing in the file tells apart', () => {
    expect(() => parseDaylioCsv('full_date,mood\n03/11/2026,good')).toThrow('reason=ambiguous_dates');
  });

  it.each([
    ['12:46 am', 0],
    ['12:46\u202FPM', 12],
    ['6:46 p. m.', 18],
    ['8:46:00', 8],
  ])('reads the time %s', (time, hour) => {
    expect(parseRows(ROW.replace('6:50 pm', time)).entries[0].time).toEqual({ hour, minute: 46 });
  });

  it('keeps scales as tags', () => {
    const { entries } = parseDaylioCsv('full_date,mood,scales\n2026-11-03,meh,Sleep: 8:00\u00A0h | Focus: 3/10');
    expect(entries[0].tags).toEqual(['Sleep: 8:00 h', 'Focus: 3/10']);
  });

  it('converts the HTML of a note', () => {
    expect(parseNote('<b>Tea</b> &amp; rain<br>again').text).toBe('Tea & rain\nagain');
  });

  it('keeps angle brackets that are not tags', () => {
    expect(parseNote('"Nani <3\nx > y"').text).toBe('Nani <3\nx > y');
  });

  it('keeps two identical rows', () => {
    expect(parseRows(ROW, ROW).entries).toHaveLength(2);
  });

  it.each([
    ['invalid_date', ROW.replace('2026-11-03', '2026-02-30')],
    ['invalid_time', ROW.replace('6:50 pm', '25:00')],
    ['malformed', ROW.replace('Won', '"Won')],
    ['too_long', ROW + 'a'.repeat(100_000)],
  ])('skips only the row that is %s', (reason, badRow) => {
    expect(parseRows(ROW, badRow, ROW)).toMatchObject({ entries: [{}, {}], skippedRows: [{ rowNumber: 3, reason }] });
  });

  it('refuses more than 50,000 rows', () => {
    expect(() => parseDaylioCsv(`full_date,mood${'\n1,a'.repeat(50_001)}`)).toThrow('reason=too_many_entries');
  });
});

describe('suggestImportMoodMapping', () => {
  it.each([
    ['rad', 'happy'],
    ['Lausig', 'sad'],
    ['Anxious', 'anxious'],
    ['a bit foggy', null],
  ])('maps %s to %s', (label, mood) => {
    expect(suggestImportMoodMapping(parseRows(ROW.replace('good', label)).entries).get(label)).toBe(mood);
  });
});
