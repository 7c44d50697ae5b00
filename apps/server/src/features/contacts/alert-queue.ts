import type { JobQueue } from '../../database/jobs.ts';

export interface AlertJob {
  alertId: string;
  scheduleId: string;
}

/** The expiry bounds the delay after a crash during an attempt. The retries span about seven minutes. */
export const ALERT_QUEUE: JobQueue<AlertJob> = {
  name: 'send-alert',
  jobOptions: { expireInSeconds: 20, retryLimit: 12, retryDelay: 1, retryBackoff: true, retryDelayMax: 60 },
  concurrency: 8,
  pollingIntervalSeconds: 2,
};
