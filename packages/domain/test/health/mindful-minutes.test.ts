import { describe, expect, it } from 'vitest';
import { countMindfulMinutes, getMindfulSession } from '../../src/index.ts';

const completedAt = new Date(600_000);
const createInterval = (startMinute, endMinute) => ({ startMs: startMinute * 60_000, endMs: endMinute * 60_000 });

describe('getMindfulSession', () => {
  it.each(['breathing', 'relaxation'])('ends a %s session at completedAt', (category) => {
    expect(getMindfulSession({ category, seconds: 180, completedAt })).toEqual({ startMs: 420_000, endMs: 600_000 });
  });

  it.each(['grounding', 'cbt', 'study'])('returns null for category %s', (category) => {
    expect(getMindfulSession({ category, seconds: 180, completedAt })).toBeNull();
  });

  it('returns null for 0 seconds', () => {
    expect(getMindfulSession({ category: 'breathing', seconds: 0, completedAt })).toBeNull();
  });
});

describe('countMindfulMinutes', () => {
  const day = createInterval(0, 1440);

  it('counts overlapping sessions once', () => {
    expect(countMindfulMinutes([createInterval(10, 20), createInterval(15, 22)], day)).toBe(12);
  });

  it('counts only the part after midnight', () => {
    expect(countMindfulMinutes([createInterval(-10, 5)], day)).toBe(5);
  });

  it('rounds a 15-second session up to 1', () => {
    expect(countMindfulMinutes([createInterval(0, 0.25)], day)).toBe(1);
  });

  it('returns null without sessions', () => {
    expect(countMindfulMinutes([], day)).toBeNull();
  });
});
