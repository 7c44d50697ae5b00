import type { Instant } from '../time/index.ts';
import type { ContactAlert } from './contact-alert.ts';
import type { ContactInput, ContactList } from './emergency-contact.ts';

export interface AlertList {
  /** Newest first. */
  alerts: ContactAlert[];
  /** Lets a phone with a wrong clock count down to dueAt. */
  serverTime: Instant;
}

export interface ContactsApi {
  'GET /v1/contacts': { response: ContactList };
  'PUT /v1/contacts/:contactId': { params: { contactId: string }; body: ContactInput; response: ContactList };
  'DELETE /v1/contacts/:contactId': { params: { contactId: string }; response: ContactList };
  /** The user confirms their list, which resumes automatic alerts. */
  'POST /v1/contacts/confirm': { response: ContactList };
  'GET /v1/alerts': { response: AlertList };
  'POST /v1/alerts': { body: { id: string; contactId: string }; response: AlertList };
  'POST /v1/alerts/send-now': { body: { alertIds: string[] }; response: AlertList };
  /** Cancels every automatic alert that has not been sent, and every alert that awaits confirmation. */
  'POST /v1/alerts/cancel': { response: AlertList };
}

export const CONTACTS_ERROR_STATUS = {
  phone_number_invalid: 400,
  phone_number_not_mobile: 400,
  contact_duplicate: 409,
  contact_limit_reached: 409,
  alert_limit_reached: 429,
} as const;
