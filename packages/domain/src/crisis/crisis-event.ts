import type { CrisisMatch, CrisisSeverity } from '../crisis-detection/crisis-match.ts';
import { DAY_MS, HOUR_MS, type Instant } from '../time/index.ts';

export const CRISIS_SOURCES = ['chat', 'journal', 'mood_note', 'exercise', 'phq9', 'cssrs'] as const;
export type CrisisSource = (typeof CRISIS_SOURCES)[number];

export const CRISIS_EVENT_BATCH_MAX_COUNT = 500;

const WINDOW_DURATION_MS: Record<CrisisSeverity, number> = { high: DAY_MS, low: HOUR_MS };

/** One result for one text. It holds no text. Reports with the same id merge into one event. */
export interface CrisisReport extends CrisisMatch {
  id: string;
  source: CrisisSource;
  /** False for a recovered draft, and after the user chose "Don't send". */
  canAlert: boolean;
  createdAt: Instant;
}

export interface CrisisEvent extends CrisisReport {
  /** True once the SMS provider has accepted an alert for this event. */
  notified: boolean;
}

/** Until this time there is no chat limit and no Premium prompt. */
export function getCrisisWindowEnd({ severity, createdAt }: Pick<CrisisReport, 'severity' | 'createdAt'>): Date {
  return new Date(Date.parse(createdAt) + WINDOW_DURATION_MS[severity]);
}

/** A contact may be the abuser, so an abuse match of either severity pauses automatic alerts. */
export function shouldPauseAlerts({ categories }: CrisisMatch): boolean {
  return categories.includes('abuse');
}

export function shouldAlertAutomatically(report: CrisisReport): boolean {
  return report.severity === 'high' && report.isOwnRisk && report.canAlert && !shouldPauseAlerts(report);
}
