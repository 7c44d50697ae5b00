import { describe, expect, it } from 'vitest';
import { mergeCrisisMatches } from '../../src/crisis-detection/index.ts';

const createMatch = (category, severity, isOwnRisk = true) => ({
  primaryCategory: category,
  categories: [category],
  severity,
  isOwnRisk,
});

describe('mergeCrisisMatches', () => {
  it('returns null when there is no match', () => {
    expect(mergeCrisisMatches([null, null])).toBeNull();
  });

  it('takes the primary category from the match with the highest severity', () => {
    const matches = [createMatch('suicidal_ideation', 'low'), null, createMatch('violence', 'high')];
    expect(mergeCrisisMatches(matches)).toMatchObject({ primaryCategory: 'violence', severity: 'high' });
  });

  it('lists each category of every match once', () => {
    const matches = [createMatch('abuse', 'low'), createMatch('self_harm', 'high'), createMatch('abuse', 'high')];
    expect(mergeCrisisMatches(matches)?.categories).toEqual(['self_harm', 'abuse']);
  });

  it("does not turn a friend's emergency into the writer's own risk", () => {
    const matches = [createMatch('panic', 'low'), createMatch('other', 'high', false)];
    expect(mergeCrisisMatches(matches)?.isOwnRisk).toBe(false);
  });

  it("prefers the writer's own risk at equal severity", () => {
    const matches = [createMatch('suicidal_ideation', 'high', false), createMatch('self_harm', 'high')];
    expect(mergeCrisisMatches(matches)?.isOwnRisk).toBe(true);
  });
});
