import { describe, expect, it } from 'vitest';
import {
  getAnswerSeverity,
  listAskedItemIndexes,
  scoreScreening,
  setScreeningAnswer,
} from '../../src/screenings/index.ts';

/** Every path through items 1 to 5: answers, tier and severity after a no on item 6, tier after earlier behavior. */
const IDEATION_PATHS = [
  [[0, 0, null, null, null], 'none', null, 'moderate'],
  [[1, 0, null, null, null], 'low', 'low', 'moderate'],
  ...[0, 1].flatMap((firstAnswer) => [
    [[firstAnswer, 1, 0, 0, 0], 'low', 'low', 'moderate'],
    [[firstAnswer, 1, 1, 0, 0], 'moderate', 'high', 'moderate'],
    [[firstAnswer, 1, 0, 1, 0], 'high', 'high', 'high'],
    [[firstAnswer, 1, 0, 0, 1], 'high', 'high', 'high'],
    [[firstAnswer, 1, 0, 1, 1], 'high', 'high', 'high'],
    [[firstAnswer, 1, 1, 1, 0], 'high', 'high', 'high'],
    [[firstAnswer, 1, 1, 0, 1], 'high', 'high', 'high'],
    [[firstAnswer, 1, 1, 1, 1], 'high', 'high', 'high'],
  ]),
];

function listAnswerCombinations(itemCount) {
  if (itemCount === 0) return [[]];
  return listAnswerCombinations(itemCount - 1).flatMap((answers) => [0, 1, null].map((answer) => [...answers, answer]));
}

function isAccepted(answers) {
  try {
    scoreScreening('cssrs', answers);
    return true;
  } catch {
    return false;
  }
}

describe.each(IDEATION_PATHS)(
  'C-SSRS with items 1 to 5 answered %j',
  (answers, band, crisisSeverity, earlierBehaviorBand) => {
    it(`has tier ${band} without behavior`, () => {
      expect(scoreScreening('cssrs', [...answers, 0, null])).toEqual({ score: null, band, crisisSeverity });
    });

    it(`has tier ${earlierBehaviorBand} with behavior over three months ago`, () => {
      expect(scoreScreening('cssrs', [...answers, 1, 0])).toEqual({
        score: null,
        band: earlierBehaviorBand,
        crisisSeverity: 'high',
      });
    });

    it('has tier high with behavior within three months', () => {
      expect(scoreScreening('cssrs', [...answers, 1, 1])).toEqual({
        score: null,
        band: 'high',
        crisisSeverity: 'high',
      });
    });
  },
);

describe('C-SSRS skip logic', () => {
  it('accepts only the 54 valid paths among all 2,187 combinations', () => {
    expect(listAnswerCombinations(7).filter(isAccepted)).toHaveLength(54);
  });

  it('skips items 3 to 5 after a no on item 2', () => {
    expect(listAskedItemIndexes('cssrs', [1, 0, null, null, null, null, null])).toEqual([0, 1, 5]);
  });

  it('asks items 3 to 5 after a yes on item 2', () => {
    expect(listAskedItemIndexes('cssrs', [0, 1, null, null, null, null, null])).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('asks the three-month question after a yes on item 6', () => {
    expect(listAskedItemIndexes('cssrs', [0, 0, null, null, null, 1, null])).toEqual([0, 1, 5, 6]);
  });

  it('clears items 3 to 5 when item 2 changes to no', () => {
    expect(setScreeningAnswer('cssrs', [1, 1, 1, 0, 0, 1, 0], 1, 0)).toEqual([1, 0, null, null, null, 1, 0]);
  });
});

describe('getAnswerSeverity', () => {
  it('rates a single yes as low on items 1 and 2, and as high on later items', () => {
    const severities = [0, 1, 2, 3, 4, 5, 6].map((itemIndex) => getAnswerSeverity('cssrs', itemIndex, 1));
    expect(severities).toEqual(['low', 'low', 'high', 'high', 'high', 'high', 'high']);
  });
});
