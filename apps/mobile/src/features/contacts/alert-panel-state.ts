import {
  ALERT_MAX_AGE_MS,
  listAutoAlertContacts,
  shouldAlertAutomatically,
  shouldPauseAlerts,
  type ContactAlert,
  type ContactList,
  type CrisisReport,
  type EmergencyContact,
  type Instant,
} from '@wellness/domain';

interface AlertPanelInput {
  contactList: ContactList;
  /** A result of listCurrentAlerts. */
  currentAlerts: ContactAlert[];
  queuedReports: CrisisReport[];
  phoneTime: Date;
  serverTime: Date;
}

interface AlertPanelState {
  isPaused: boolean;
  /** The alerts that the server will schedule once it receives queuedReports. */
  queuedAlert: { recipients: EmergencyContact[]; queuedAt: Instant } | null;
  /** The user can still choose whether these are sent. */
  undecidedAlerts: ContactAlert[];
  decidedAlerts: ContactAlert[];
}

function hasStartedCooldown({ isAutomatic, status }: ContactAlert): boolean {
  return isAutomatic && ['scheduled', 'sent', 'delivered'].includes(status);
}

export function getAlertPanelState(input: AlertPanelInput): AlertPanelState {
  const { contactList, currentAlerts, queuedReports, phoneTime, serverTime } = input;
  const isPaused = contactList.areAlertsPaused || queuedReports.some(shouldPauseAlerts);
  const alerts = contactList.contacts.flatMap(({ id }) => currentAlerts.filter((alert) => alert.contactId === id));
  const recipients = listAutoAlertContacts({ ...contactList, areAlertsPaused: isPaused }).filter(
    ({ id }) => !alerts.some((alert) => alert.contactId === id && hasStartedCooldown(alert)),
  );
  const queuedAt = queuedReports.filter(shouldAlertAutomatically).at(-1)?.createdAt;
  const isQueued = queuedAt !== undefined && phoneTime.getTime() - Date.parse(queuedAt) < ALERT_MAX_AGE_MS;
  const undecidedAlerts = alerts.filter(
    ({ status, isAutomatic, dueAt }) =>
      status === 'awaiting_confirmation' || (status === 'scheduled' && isAutomatic && new Date(dueAt) > serverTime),
  );

  return {
    isPaused,
    queuedAlert: isQueued && recipients.length > 0 ? { recipients, queuedAt } : null,
    undecidedAlerts,
    decidedAlerts: alerts.filter((alert) => !undecidedAlerts.includes(alert)),
  };
}
