import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getSeededRotation } from '../../../src/ui/seeded-style';

describe('getSeededRotation', () => {
  it('returns a magnitude from 1 to 4 degrees', () => {
    fc.assert(
      fc.property(fc.string(), (seed) => {
        const magnitude = Math.abs(getSeededRotation(seed));
        expect(magnitude).toBeGreaterThanOrEqual(1);
        expect(magnitude).toBeLessThanOrEqual(4);
      }),
      { seed: 1 },
    );
  });

  it('rotates in both directions', () => {
    expect(new Set(['a', 'b', 'c', 'd'].map((seed) => Math.sign(getSeededRotation(seed))))).toEqual(new Set([-1, 1]));
  });
});
