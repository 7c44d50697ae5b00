import { describe, expect, it } from 'vitest';
import { EMPTY_WORKSHEET_ANSWERS, listWorksheetLines, validateWorksheetField } from '../../src/index.ts';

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
