import { describe, expect, it } from 'vitest';
import { decodeDrawing, encodeDrawing, eraseStrokes } from '../../src/index.ts';

const createStroke = (...points) => ({ tool: 'pen', color: '#24365E', width: 4, points });
const LINE = createStroke([0, 50], [100, 50]);

describe('decodeDrawing', () => {
  it('returns the strokes that were encoded', () => {
    expect(decodeDrawing(encodeDrawing([LINE]))).toEqual([LINE]);
  });

  it.each(['', 'null', '[]', '{"formatVersion":1', '['.repeat(100_000)])(
    'refuses text that is no drawing (%#)',
    (text) => {
      expect(decodeDrawing(new TextEncoder().encode(text))).toBeNull();
    },
  );

  it.each([{ tool: 'spray' }, { color: '"/><script>' }, { width: null }, { points: [] }, { points: [[1]] }])(
    'refuses a stroke with %j',
    (fields) => {
      expect(decodeDrawing(encodeDrawing([{ ...LINE, ...fields }]))).toBeNull();
    },
  );
});

describe('eraseStrokes', () => {
  it('cuts a line that the eraser crosses between its points', () => {
    const strokes = eraseStrokes([LINE], createStroke([50, 0], [50, 100]).points, 10);
    expect(strokes.map(({ points }) => `${points[0][0]}-${points.at(-1)[0]}`)).toEqual(['0-40', '60-100']);
  });

  it('adds only the cut point to the remainder of a stroke', () => {
    const [remainder] = eraseStrokes([createStroke([0, 0], [0, 50], [100, 50])], [[100, 50]], 10);
    expect(remainder.points.join(' ')).toBe('0,0 0,50 92,50');
  });

  it('removes a stroke that the eraser covers', () => {
    expect(eraseStrokes([LINE], LINE.points, 10)).toEqual([]);
  });

  it('returns an untouched stroke itself', () => {
    expect(eraseStrokes([LINE], [[50, 70]], 10)[0]).toBe(LINE);
  });
});
