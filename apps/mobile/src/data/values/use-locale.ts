import { isCountryCode, isLanguage, type CountryCode, type Language } from '@wellness/domain';
import { useOptionalAccount, useServices } from '../services-context';
import { LANGUAGE_SETTING } from './device-settings';
import { useDeviceValue } from './use-stored-value';

export function useLanguage(): [language: Language, setLanguage: (language: Language) => void] {
  const { languageCode } = useServices().deviceSystem.getLocale();
  const [language, setLanguage] = useDeviceValue(LANGUAGE_SETTING);
  return [language ?? (isLanguage(languageCode) ? languageCode : 'en'), setLanguage];
}

/** The account's country, else the device's. India, the largest market, applies outside the 32 countries. */
export function useCountryCode(): CountryCode {
  const { regionCode } = useServices().deviceSystem.getLocale();
  return useOptionalAccount()?.countryCode ?? (isCountryCode(regionCode) ? regionCode : 'IN');
}
