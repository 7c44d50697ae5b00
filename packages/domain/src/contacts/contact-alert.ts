import { HOUR_MS, SECOND_MS, type Instant } from '../time/index.ts';

/** The time in which the user can stop an automatic alert. */
export const ALERT_DELAY_MS = 30 * SECOND_MS;
/** The minimum time between two automatic alerts to one contact. */
export const ALERT_COOLDOWN_MS = 6 * HOUR_MS;
/** An alert for an older event is sent only after the user confirms it. */
export const ALERT_MAX_AGE_MS = 6 * HOUR_MS;
export const ALERT_DAILY_MAX_COUNT = 10;

const OVERDUE_THRESHOLD_MS = 30 * SECOND_MS;

/** 'sent' means that the SMS provider accepted the message. 'scheduled' includes the time of retries. */
export type AlertStatus = 'awaiting_confirmation' | 'scheduled' | 'sent' | 'delivered' | 'failed' | 'cancelled';

export type AlertFailureReason = 'invalid_number' | 'opted_out' | 'provider_error' | 'undelivered' | 'daily_limit';
export type AlertCancellationReason = 'user_request' | 'alerts_paused' | 'settings_changed' | 'superseded';

export interface ContactAlert {
  id: string;
  contactId: string;
  /** The name at the time of the alert. The contact may have been removed since. */
  contactName: string;
  isAutomatic: boolean;
  status: AlertStatus;
  /** Set when status is 'failed' or 'cancelled'. */
  reason: AlertFailureReason | AlertCancellationReason | null;
  dueAt: Instant;
  sentAt: Instant | null;
}

export function isAlertOverdue({ status, dueAt }: ContactAlert, now: Date): boolean {
  return status === 'scheduled' && now.getTime() - Date.parse(dueAt) >= OVERDUE_THRESHOLD_MS;
}
