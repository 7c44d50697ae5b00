import type { ContactAlert } from '@wellness/domain';
import type { GeneratedAlways } from 'kysely';

interface EmergencyContactTable {
  userId: string;
  id: string;
  sequenceNumber: GeneratedAlways<number>;
  /** A ContactInput. */
  encryptedDetails: Buffer;
  offeredByParentId: string | null;
}

/** A row means that the user's automatic alerts are paused. */
interface AlertPauseTable {
  userId: string;
}

interface ContactAlertTable extends Pick<ContactAlert, 'id' | 'contactId' | 'isAutomatic' | 'status' | 'reason'> {
  sequenceNumber: GeneratedAlways<number>;
  userId: string;
  eventId: string | null;
  encryptedContactName: Buffer;
  /** Only the job with this id may send. "Send now" replaces it, which disables the earlier job. */
  scheduleId: string;
  dueAt: Date;
  /** After this time the alert needs the user's confirmation. */
  expiresAt: Date;
  /** When the SMS provider accepted the message. */
  sentAt: Date | null;
}

export interface ContactsTables {
  emergencyContacts: EmergencyContactTable;
  alertPauses: AlertPauseTable;
  contactAlerts: ContactAlertTable;
}
