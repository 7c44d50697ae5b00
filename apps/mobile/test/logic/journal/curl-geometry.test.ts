import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getCurlTilt,
  getCurlUniforms,
  getTurnProgress,
  shouldCompleteTurn,
} from '../../../src/features/journal/page-curl/curl-geometry';

const SIZE = { width: 400, height: 600 };
const createDrag = (fields) => ({ y: 300, translationX: 0, translationY: 0, velocityX: 0, ...fields });

describe('shouldCompleteTurn', () => {
  it.each([
    ['completes past 35% of the width', { translationX: -141 }, 1, true],
    ['returns before 35% of the width', { translationX: -139 }, 1, false],
    ['completes after a short flick at 600 points a second', { translationX: -20, velocityX: -600 }, 1, true],
    ['returns after a flick against a long drag', { translationX: -300, velocityX: 600 }, 1, false],
    ['completes a backward turn past 35% of the width', { translationX: 141 }, -1, true],
  ])('%s', (_title, fields, direction, expected) => {
    expect(shouldCompleteTurn(createDrag(fields), direction, SIZE)).toBe(expected);
  });
});

describe('getTurnProgress', () => {
  it('stays 0 when the finger moves against the turn', () => {
    expect(getTurnProgress(createDrag({ translationX: 50 }), 1, SIZE)).toBe(0);
  });

  it('reaches 1 after a backward drag across the page', () => {
    expect(getTurnProgress(createDrag({ translationX: 400 }), -1, SIZE)).toBe(1);
  });
});

describe('getCurlTilt', () => {
  it.each([
    [0, -1],
    [300, 0],
    [600, 1],
  ])('lifts the corner nearest to a finger at y=%i', (y, expectedTilt) => {
    expect(getCurlTilt(createDrag({ y }), SIZE)).toBe(expectedTilt);
  });
});

describe('getCurlUniforms', () => {
  it('never folds the page across its spine', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 100 }),
      fc.integer({ min: -10, max: 10 }),
      (percent, tilt) => {
        const { origin, normal } = getCurlUniforms(percent / 100, tilt / 10, SIZE);
        const spineDistances = [0, SIZE.height].map((y) => -origin[0] * normal[0] + (y - origin[1]) * normal[1]);
        expect(Math.max(...spineDistances)).toBeLessThan(0.5);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 300 });
  });
});
