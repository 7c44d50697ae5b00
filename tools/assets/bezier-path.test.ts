import { describe, expect, it } from 'vitest';
import { parsePathData } from './bezier-path.ts';

describe('parsePathData', () => {
  it('returns one path per subpath', () => {
    expect(parsePathData('M0 0h1M5 5v1')).toHaveLength(2);
  });

  it('converts a quadratic curve to the equal cubic curve', () => {
    expect(parsePathData('M0 0Q3 6 6 0')[0]?.vertices).toEqual([
      { point: [0, 0], inTangent: [0, 0], outTangent: [2, 4] },
      { point: [6, 0], inTangent: [-2, 4], outTangent: [0, 0] },
    ]);
  });

  it('closes only the subpath that ends in Z', () => {
    expect(parsePathData('M0 0h1v1zM5 5h1').map((path) => path.isClosed)).toEqual([true, false]);
  });
});
