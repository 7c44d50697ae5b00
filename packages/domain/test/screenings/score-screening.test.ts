import { describe, expect, it } from 'vitest';
import { scoreScreening } from '../../src/screenings/index.ts';

/** Fills items from the first one until the answers sum to total. */
function distributeTotal(total, itemCount, maxAnswer) {
  return Array.from({ length: itemCount }, (_, index) => Math.max(0, Math.min(maxAnswer, total - index * maxAnswer)));
}

describe('PHQ-9', () => {
  it('scores all answers 2 as 18', () => {
    expect(scoreScreening('phq9', [2, 2, 2, 2, 2, 2, 2, 2, 2])).toEqual({
      score: 18,
      band: 'moderately_severe',
      crisisSeverity: 'high',
    });
  });

  it.each([
    [0, 'minimal'],
    [4, 'minimal'],
    [5, 'mild'],
    [9, 'mild'],
    [10, 'moderate'],
    [14, 'moderate'],
    [15, 'moderately_severe'],
    [19, 'moderately_severe'],
    [20, 'severe'],
    [27, 'severe'],
  ])('assigns score %i to band %s', (score, band) => {
    expect(scoreScreening('phq9', distributeTotal(score, 9, 3))).toMatchObject({ score, band });
  });

  it.each([1, 2, 3])('returns high crisisSeverity when item 9 is %i', (answer) => {
    expect(scoreScreening('phq9', [0, 0, 0, 0, 0, 0, 0, 0, answer]).crisisSeverity).toBe('high');
  });

  it('returns null crisisSeverity for a severe score when item 9 is 0', () => {
    expect(scoreScreening('phq9', [3, 3, 3, 3, 3, 3, 3, 3, 0]).crisisSeverity).toBeNull();
  });
});

describe('GAD-7', () => {
  it.each([
    [0, 'minimal'],
    [4, 'minimal'],
    [5, 'mild'],
    [9, 'mild'],
    [10, 'moderate'],
    [14, 'moderate'],
    [15, 'severe'],
    [21, 'severe'],
  ])('assigns score %i to band %s', (score, band) => {
    expect(scoreScreening('gad7', distributeTotal(score, 7, 3))).toEqual({ score, band, crisisSeverity: null });
  });
});

describe('PSS-10', () => {
  it('reverses items 4, 5, 7 and 8 only', () => {
    const scores = Array.from(
      { length: 10 },
      (_, index) => scoreScreening('pss10', Array(10).fill(0).with(index, 1)).score,
    );
    expect(scores).toEqual([17, 17, 17, 15, 15, 17, 15, 15, 17, 17]);
  });

  it.each([
    [0, 'low', [0, 0, 0, 4, 4, 0, 4, 4, 0, 0]],
    [13, 'low', [4, 4, 4, 4, 4, 1, 4, 4, 0, 0]],
    [14, 'moderate', [4, 4, 4, 4, 4, 2, 4, 4, 0, 0]],
    [26, 'moderate', [4, 4, 4, 2, 4, 4, 4, 4, 4, 4]],
    [27, 'high', [4, 4, 4, 1, 4, 4, 4, 4, 4, 4]],
    [40, 'high', [4, 4, 4, 0, 0, 4, 0, 0, 4, 4]],
  ])('assigns score %i to band %s', (score, band, answers) => {
    expect(scoreScreening('pss10', answers)).toEqual({ score, band, crisisSeverity: null });
  });
});

describe('WHO-5', () => {
  it.each([
    [0, 0, 'low'],
    [12, 48, 'low'],
    [13, 52, 'adequate'],
    [25, 100, 'adequate'],
  ])('converts raw total %i to score %i in band %s', (rawTotal, score, band) => {
    expect(scoreScreening('who5', distributeTotal(rawTotal, 5, 5))).toEqual({ score, band, crisisSeverity: null });
  });
});

describe('invalid input', () => {
  it.each([0, 8, 10])('rejects %i answers for the PHQ-9', (answerCount) => {
    expect(() => scoreScreening('phq9', Array(answerCount).fill(0))).toThrow(
      `answers.length must be 9, received ${answerCount}`,
    );
  });

  it.each([-1, 1.5, 4, NaN, null, undefined, '1'])('rejects the answer %s', (answer) => {
    expect(() => scoreScreening('gad7', [0, 0, answer, 0, 0, 0, 0])).toThrow(
      'answers[2] must be an integer from 0 to 3',
    );
  });

  it.each([
    ['phq9', 9, 4],
    ['pss10', 10, 5],
    ['who5', 5, 6],
    ['cssrs', 7, 2],
  ])('rejects an answer above the maximum of %s', (tool, itemCount, answer) => {
    expect(() => scoreScreening(tool, Array(itemCount).fill(answer))).toThrow('answers[0] must be an integer');
  });

  it('rejects an unknown tool', () => {
    expect(() => scoreScreening('phq2', [0, 0])).toThrow('tool must be one of phq9, gad7, pss10, who5, cssrs');
  });
});
