import {
  COUNTRY_CODES,
  getCountry,
  normalizeCode,
  type Country,
  type CountryCode,
  type LocalDate,
  type SignUpProfile,
  type SubdivisionCode,
} from '@wellness/domain';
import { findDisplayNameError } from '../account/display-name';

const YEAR_PATTERN = /^(19|[2-9]\d)\d\d$/;

export interface ProfileForm {
  displayName: string;
  birthMonth: number | null;
  birthYearText: string;
  country: Country;
  /** Applies only when country is EU. */
  memberStateCode: CountryCode | null;
  /** Applies only when country is US. */
  subdivisionCode: SubdivisionCode | null;
}

/** The part of SignUpProfile that the user enters. */
export type EnteredProfile = Omit<SignUpProfile, 'role' | 'language' | 'timeZone'>;

export function createProfileForm(deviceCountryCode: CountryCode): ProfileForm {
  const country = getCountry(deviceCountryCode);
  const memberStateCode = country === 'EU' ? deviceCountryCode : null;
  return { displayName: '', birthMonth: null, birthYearText: '', country, memberStateCode, subdivisionCode: null };
}

/** Accepts every date from 1900 to the month of today, so that no error reveals the minimum age. */
export function findBirthYearError(
  { birthYearText, birthMonth }: ProfileForm,
  today: LocalDate,
): 'yearInvalid' | 'dateInFuture' | null {
  const year = normalizeCode(birthYearText);
  if (!YEAR_PATTERN.test(year)) return 'yearInvalid';
  return Date.UTC(Number(year), (birthMonth ?? 1) - 1) > Date.parse(today) ? 'dateInFuture' : null;
}

export function findCountryCode({ country, memberStateCode }: ProfileForm): CountryCode | null {
  if (country === 'EU') return memberStateCode;
  return COUNTRY_CODES.find((countryCode) => getCountry(countryCode) === country) ?? null;
}

/** Returns null while a field is missing or invalid. */
export function parseProfileForm(form: ProfileForm, today: LocalDate): EnteredProfile | null {
  const { birthMonth } = form;
  const countryCode = findCountryCode(form);
  if (findDisplayNameError(form.displayName) !== null) return null;
  if (birthMonth === null || findBirthYearError(form, today) !== null) return null;
  if (countryCode === null || (countryCode === 'US' && form.subdivisionCode === null)) return null;
  return {
    displayName: form.displayName.trim(),
    birthMonth,
    birthYear: Number(normalizeCode(form.birthYearText)),
    countryCode,
    subdivisionCode: countryCode === 'US' ? form.subdivisionCode : null,
  };
}
