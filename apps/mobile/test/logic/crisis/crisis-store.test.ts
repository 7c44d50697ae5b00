import { describe, expect, it } from 'vitest';
import { findCurrentMatch } from '../../../src/features/crisis/crisis-store';

function createReport(category, severity, createdAt) {
  return { primaryCategory: category, categories: [category], severity, isOwnRisk: true, createdAt };
}

const HIGH_REPORT = createReport('suicidal_ideation', 'high', '2027-01-08T10:00:00Z');
const LOW_REPORT = createReport('eating', 'low', '2027-01-08T12:00:00Z');

describe('findCurrentMatch', () => {
  it('keeps a high match after a later low one', () => {
    const match = findCurrentMatch([HIGH_REPORT, LOW_REPORT], new Date('2027-01-08T12:30:00Z'));
    expect(match).toMatchObject({ severity: 'high', categories: ['suicidal_ideation'] });
  });

  it('keeps a medical emergency after a later high match', () => {
    const overdoseReport = createReport('substance', 'high', '2027-01-08T09:59:00Z');
    const match = findCurrentMatch([overdoseReport, HIGH_REPORT], new Date('2027-01-08T10:00:00Z'));
    expect(match.categories).toEqual(['suicidal_ideation', 'substance']);
  });

  it('drops a low match after one hour', () => {
    expect(findCurrentMatch([LOW_REPORT], new Date('2027-01-08T13:00:00Z'))).toBeNull();
  });
});
