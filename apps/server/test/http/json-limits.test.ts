import { describe, expect, it } from 'vitest';
import { exceedsJsonLimits } from '../../src/http/json-limits.ts';

const nestArrays = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

describe('exceedsJsonLimits', () => {
  it.each([
    ['64 levels', nestArrays(64), false],
    ['65 levels', nestArrays(65), true],
    ['brackets after an escaped quote', JSON.stringify(`"${nestArrays(65)}`), false],
    ['65 levels after a string that ends in a backslash', `["\\\\",${nestArrays(64)}]`, true],
    ['an unterminated string', `"${nestArrays(65)}`, false],
    ['600,000 values', JSON.stringify(Array(600_000).fill(0)), false],
    ['600,001 values', JSON.stringify(Array(600_001).fill(0)), true],
  ])('judges %s', (_name, json, isExceeded) => {
    expect(exceedsJsonLimits(json)).toBe(isExceeded);
  });
});
