import {
  COUNTRY_CODES,
  getAccountAge,
  listHotlines,
  type CountryCode,
  type CrisisCategory,
  type HotlineList,
} from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useOptionalAccount, useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useCountryCode } from '../../data/values/use-locale';
import { useHotlineText } from './use-hotline-text';

export interface CallOption {
  name: string;
  phoneNumber: string;
  details: string;
  isEmergency: boolean;
}

const INDIAN_TIME_ZONES = ['Asia/Kolkata', 'Asia/Calcutta'];

// In memory only: help must not depend on storage, and a country chosen on a trip must not outlast the trip.
const useSelectedCountryStore = create<{ countryCode: CountryCode | null }>(() => ({ countryCode: null }));

/** Returns the props of a single-choice control that switches the country of every hotline in the app. */
export function useHotlineCountryChoice() {
  const { t } = useTranslation(['hotlines', 'places']);
  return {
    label: t('country'),
    options: COUNTRY_CODES.map((value) => ({ value, label: t(`places:countries.${value}`) })),
    value: useHotlineCountryCode(),
    onChange: (countryCode: CountryCode) => useSelectedCountryStore.setState({ countryCode }),
  };
}

export function useHotlineCountryCode(): CountryCode {
  const account = useOptionalAccount();
  const localeCountryCode = useCountryCode();
  // Many phones in India are set to US English, so the time zone is the better sign of being there.
  const isInIndia = INDIAN_TIME_ZONES.includes(useServices().clock.getTimeZone());
  const defaultCountryCode = account?.countryCode ?? (isInIndia ? 'IN' : localeCountryCode);
  return useSelectedCountryStore((state) => state.countryCode) ?? defaultCountryCode;
}

/** Needs no account, storage or network. */
export function useHotlines(categories?: readonly CrisisCategory[]): HotlineList {
  const account = useOptionalAccount();
  const countryCode = useHotlineCountryCode();
  const now = useCurrentTime();
  return listHotlines({ countryCode, age: account && getAccountAge(account, now), now, categories });
}

export function useEmergencyOption(): CallOption {
  const { t } = useTranslation('hotlines');
  const { emergencyNumber } = useHotlines();
  return { name: t('emergency.name'), phoneNumber: emergencyNumber, details: t('hours.always'), isEmergency: true };
}

/** The numbers to try now, best first. The emergency number is always the last. */
export function useCallOptions(categories?: readonly CrisisCategory[]): [CallOption, ...CallOption[]] {
  const { formatName, formatAddress, formatDetails } = useHotlineText();
  const { hotlines } = useHotlines(categories);
  const emergencyOption = useEmergencyOption();
  const [firstOption, ...otherOptions] = hotlines
    .filter(({ channel, isOpen, isRelevant }) => channel === 'call' && isOpen && isRelevant)
    .map((hotline) => ({
      name: formatName(hotline),
      phoneNumber: formatAddress(hotline),
      details: formatDetails(hotline),
      isEmergency: false,
    }));
  return firstOption ? [firstOption, ...otherOptions, emergencyOption] : [emergencyOption];
}

export function usePrimaryHotline(categories?: readonly CrisisCategory[]): CallOption {
  return useCallOptions(categories)[0];
}
