import { randomInt, randomUUID } from 'node:crypto';
import type { CrisisReport } from '@wellness/domain';

export const generatePhoneNumber = () => `+9198${randomInt(1_000_000, 9_999_999)}1`;

export function createReport(now: Date, overrides: Partial<CrisisReport> = {}): CrisisReport {
  return {
    id: randomUUID(),
    source: 'journal',
    primaryCategory: 'suicidal_ideation',
    categories: ['suicidal_ideation'],
    severity: 'high',
    isOwnRisk: true,
    canAlert: true,
    createdAt: now.toISOString(),
    ...overrides,
  };
}
