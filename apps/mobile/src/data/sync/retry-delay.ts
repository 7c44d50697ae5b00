import { MINUTE_MS, SECOND_MS } from '@wellness/domain';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_URGENT_RETRY_DELAY_MS = 15 * SECOND_MS;

interface RetryState {
  failureCount: number;
  /** True after a failure of a step before the records, such as sending a crisis event. */
  isUrgent: boolean;
  /** From 0 to 1. It spreads the retries of many phones after an outage. */
  jitter: number;
}

export function getRetryDelayMs({ failureCount, isUrgent, jitter }: RetryState): number {
  const maxDelayMs = isUrgent ? MAX_URGENT_RETRY_DELAY_MS : MAX_RETRY_DELAY_MS;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return (delayMs * (1 + jitter)) / 2;
}
