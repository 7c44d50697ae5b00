import type { AlertList } from '../contacts/index.ts';
import type { Instant } from '../time/index.ts';
import type { CrisisEvent, CrisisReport } from './crisis-event.ts';

export interface CrisisReportBatch {
  reports: CrisisReport[];
  /** On the clock that set each createdAt, so the age of a report is right even when that clock is wrong. */
  sentAt: Instant;
}

export interface CrisisApi {
  'POST /v1/crisis-events': { body: CrisisReportBatch; response: AlertList };
  /** The events whose crisis window is open, newest first. */
  'GET /v1/crisis-events': { response: { events: CrisisEvent[] } };
}

export const CRISIS_ERROR_STATUS = {} as const;
