import { describe, expect, it } from 'vitest';
import { summarizeWaveform } from '../../src/index.ts';

describe('summarizeWaveform', () => {
  it('averages the levels of each bar', () => {
    const levels = Array.from({ length: 1792 }, (_, index) => index % 2);
    expect(summarizeWaveform(levels)).toEqual(Array(32).fill(50));
  });

  it('stretches a clip with fewer levels than bars', () => {
    expect(summarizeWaveform([0.2, 1])).toEqual([...Array(16).fill(20), ...Array(16).fill(100)]);
  });

  it('returns silence for no levels', () => {
    expect(summarizeWaveform([])).toEqual(Array(32).fill(0));
  });
});
