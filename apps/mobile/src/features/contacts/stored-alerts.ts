import { ALERT_COOLDOWN_MS, MINUTE_MS, type AlertList, type ContactAlert } from '@wellness/domain';
import { defineValue, type ValueStore } from '../../data/values/value-store';

interface StoredAlerts extends AlertList {
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
}

const CANCELLED_ALERT_DISPLAY_MS = 5 * MINUTE_MS;

/** A stored value instead of query data, because the sync step also receives the list, outside React. */
export const STORED_ALERTS = defineValue<StoredAlerts | null>('contacts/alerts', null);

/** Ignores a response that is older than the stored one. */
export function storeAlertList(accountValues: ValueStore, alertList: AlertList, now: Date): void {
  const storedAlerts = accountValues.getValue(STORED_ALERTS);
  if (storedAlerts && storedAlerts.serverTime > alertList.serverTime) return;
  accountValues.setValue(STORED_ALERTS, {
    ...alertList,
    clockOffsetMs: Date.parse(alertList.serverTime) - now.getTime(),
  });
}

/** Returns the newest alert of each contact, if it is recent enough to matter. alerts is newest first. */
export function listCurrentAlerts(alerts: ContactAlert[], now: Date): ContactAlert[] {
  return alerts
    .filter((alert) => alerts.find(({ contactId }) => contactId === alert.contactId) === alert)
    .filter(({ status, dueAt }) => {
      const maxAgeMs = status === 'cancelled' ? CANCELLED_ALERT_DISPLAY_MS : ALERT_COOLDOWN_MS;
      return status === 'awaiting_confirmation' || now.getTime() - Date.parse(dueAt) < maxAgeMs;
    });
}
