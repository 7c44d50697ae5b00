import { describe, expect, it } from 'vitest';
import { compareResponses } from './compare-responses.ts';

const compareRow = (row) => compareResponses('gad7', `header\r\n${row}\r\n`);

describe('compareResponses', () => {
  it('accepts a row whose total and band match', () => {
    expect(compareRow('1,1,1,1,1,0,0,5,Mild Anxiety')).toEqual({ rowCount: 1, mismatches: [] });
  });

  it('reports a different total', () => {
    expect(compareRow('1,1,1,1,1,0,0,6,Mild Anxiety').mismatches).toEqual([
      'line 2: expected 6 (Mild Anxiety), received 5 (mild)',
    ]);
  });

  it('reports a different band', () => {
    expect(compareRow('1,1,1,1,1,0,0,5,Severe Anxiety').mismatches).toEqual([
      'line 2: expected 5 (Severe Anxiety), received 5 (mild)',
    ]);
  });

  it('reports an empty answer', () => {
    expect(compareRow('1,1,1,1,1,,0,5,Mild Anxiety').mismatches).toEqual([
      'line 2: RangeError: answers[5] must be an integer from 0 to 3',
    ]);
  });
});
