import type { Language } from '../account/index.ts';
import { convertDigitsToAscii } from '../text/index.ts';

export const CONTACT_MAX_COUNT = 3;
export const CONTACT_NAME_MAX_GRAPHEME_COUNT = 40;

export interface ContactInput {
  name: string;
  /** As typed in a request; E.164 in a response. */
  phoneNumber: string;
  /** The language of the alert message. */
  language: Language;
  autoNotify: boolean;
}

export interface EmergencyContact extends ContactInput {
  id: string;
  offeredByParentId: string | null;
}

export interface ContactList {
  contacts: EmergencyContact[];
  areAlertsPaused: boolean;
}

/** Keeps the digits and a leading plus. It adds no country code, because a short code would not work with one. */
export function getDialString(phoneNumber: string): string {
  return convertDigitsToAscii(phoneNumber)
    .replace(/[^\d+]/g, '')
    .replace(/(?!^)\+/g, '');
}

export function listAutoAlertContacts({ contacts, areAlertsPaused }: ContactList): EmergencyContact[] {
  return areAlertsPaused ? [] : contacts.filter((contact) => contact.autoNotify);
}
