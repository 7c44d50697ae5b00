import { getLocalDate, type Instant } from '../time/index.ts';
import { ADULT_AGE, calculateAge } from './age.ts';
import type { Country, CountryCode, Region, SubdivisionCode } from './countries.ts';
import type { Language } from './languages.ts';

export const DISPLAY_NAME_MAX_GRAPHEME_COUNT = 40;

/** Version of the text in which a user agrees to the storage of sensitive data. */
export const DATA_CONSENT_VERSION = 1;

export const ROLES = ['youth', 'parent', 'supporter'] as const;
export type Role = (typeof ROLES)[number];

export const ACCOUNT_STATES = ['pending_consent', 'active', 'deleted'] as const;
export type AccountState = (typeof ACCOUNT_STATES)[number];

export interface Account {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  state: AccountState;
  /** birthYear and birthMonth are null for a parent, who only confirms being an adult. */
  birthYear: number | null;
  birthMonth: number | null;
  country: Country;
  countryCode: CountryCode;
  subdivisionCode: SubdivisionCode | null;
  region: Region;
  timeZone: string;
  language: Language;
  createdAt: Instant;
  deletedAt: Instant | null;
  /** Identifies the current PIN, so a phone notices a change made elsewhere. Null when no PIN is set. */
  pinId: string | null;
  /** From this time an e-mail code removes the PIN. Null unless a reset was requested. */
  pinResetAt: Instant | null;
}

/** Returns ADULT_AGE for an account with no birth date. */
export function getAccountAge(account: Pick<Account, 'birthYear' | 'birthMonth' | 'timeZone'>, now: Date): number {
  const { birthYear, birthMonth, timeZone } = account;
  if (birthYear === null || birthMonth === null) return ADULT_AGE;
  return calculateAge({ birthYear, birthMonth }, getLocalDate(now, timeZone));
}
