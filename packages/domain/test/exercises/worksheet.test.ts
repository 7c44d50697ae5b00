import { describe, expect, it } from 'vitest';
import {
  EMPTY_WORKSHEET_ANSWERS,
  getWorryWindowTime,
  listWorksheetLines,
  validateWorksheetField,
} from '../../src/index.ts';

const createAnswers = (text) => ({ ...EMPTY_WORKSHEET_ANSWERS, textByFieldId: { note: text } });
const validateText = (text, isOptional = false) =>
  validateWorksheetField({ id: 'note', kind: 'text', isOptional }, createAnswers(text));

describe('validateWorksheetField', () => {
  it('refuses whitespace in a required field', () => {
    expect(validateText(' \n ')).toBe('empty');
  });

  it('accepts an empty optional field', () => {
    expect(validateText('', true)).toBeNull();
  });

  it.each([
    [2000, null],
    [2001, 'tooLong'],
  ])('validates %d grapheme clusters as %s', (graphemeCount, expectedError) => {
    expect(validateText('कि'.repeat(graphemeCount))).toBe(expectedError);
  });
});

describe('listWorksheetLines', () => {
  it('drops blank and repeated lines', () => {
    const lines = listWorksheetLines(createAnswers(' maths \r\n\nmaths\nconstructor'), 'note');
    expect(lines).toEqual([
      { line: 'maths', optionId: null },
      { line: 'constructor', optionId: null },
    ]);
  });
});

describe('getWorryWindowTime', () => {
  it.each([
    ['today when it is still ahead', '2027-03-27T17:59:00+01:00', '2027-03-27T18:00:00+01:00'],
    ['tomorrow when it has passed, across a DST change', '2027-03-27T18:00:00+01:00', '2027-03-28T18:00:00+02:00'],
  ])('returns the local time %s', (_title, now, expectedTime) => {
    expect(getWorryWindowTime({ hour: 18, minute: 0 }, new Date(now), 'Europe/Berlin').getTime()).toBe(
      Date.parse(expectedTime),
    );
  });
});
