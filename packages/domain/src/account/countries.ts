export const REGIONS = ['in', 'eu', 'us'] as const;
export type Region = (typeof REGIONS)[number];

/** The six markets. A market is not an ISO country: see CountryCode. */
export const COUNTRIES = ['IN', 'US', 'UK', 'CA', 'AU', 'EU'] as const;
export type Country = (typeof COUNTRIES)[number];

// prettier-ignore
export const EU_COUNTRY_CODES = [
  'AT', 'BE', 'BG', 'HR', 'CY', 'CZ', 'DK', 'EE', 'FI', 'FR', 'DE', 'GR', 'HU', 'IE',
  'IT', 'LV', 'LT', 'LU', 'MT', 'NL', 'PL', 'PT', 'RO', 'SK', 'SI', 'ES', 'SE',
] as const;

/** ISO 3166-1 codes of the 32 countries where the app is offered. */
export const COUNTRY_CODES = ['IN', 'US', 'GB', 'CA', 'AU', ...EU_COUNTRY_CODES] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

/** ISO 3166-2 codes of the 50 states and the District of Columbia. */
// prettier-ignore
export const US_SUBDIVISION_CODES = [
  'US-AL', 'US-AK', 'US-AZ', 'US-AR', 'US-CA', 'US-CO', 'US-CT', 'US-DE', 'US-DC', 'US-FL', 'US-GA', 'US-HI', 'US-ID',
  'US-IL', 'US-IN', 'US-IA', 'US-KS', 'US-KY', 'US-LA', 'US-ME', 'US-MD', 'US-MA', 'US-MI', 'US-MN', 'US-MS', 'US-MO',
  'US-MT', 'US-NE', 'US-NV', 'US-NH', 'US-NJ', 'US-NM', 'US-NY', 'US-NC', 'US-ND', 'US-OH', 'US-OK', 'US-OR', 'US-PA',
  'US-RI', 'US-SC', 'US-SD', 'US-TN', 'US-TX', 'US-UT', 'US-VT', 'US-VA', 'US-WA', 'US-WV', 'US-WI', 'US-WY',
] as const;
export type SubdivisionCode = (typeof US_SUBDIVISION_CODES)[number];

export const REGION_BY_COUNTRY: Record<Country, Region> = {
  IN: 'in',
  UK: 'eu',
  EU: 'eu',
  US: 'us',
  CA: 'us',
  AU: 'us',
};

export function isCountryCode(value: unknown): value is CountryCode {
  return COUNTRY_CODES.some((countryCode) => countryCode === value);
}

export function getCountry(countryCode: CountryCode): Country {
  if (countryCode === 'GB') return 'UK';
  return COUNTRIES.find((country) => country === countryCode) ?? 'EU';
}

export function getRegion(countryCode: CountryCode): Region {
  return REGION_BY_COUNTRY[getCountry(countryCode)];
}
