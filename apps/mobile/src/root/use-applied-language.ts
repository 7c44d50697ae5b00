import type { Language } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../data/services-context';
import { useCountryCode, useLanguage } from '../data/values/use-locale';
import { loadLanguage } from '../i18n/create-i18n';

/** Loads the selected language into i18next. Returns the language in effect, or null before the first has loaded. */
export function useAppliedLanguage(): Language | null {
  // useTranslation returns a new wrapper after each language change; the first one stays usable.
  const [i18n] = useState(useTranslation().i18n);
  const { loadTranslations } = useServices();
  const [language] = useLanguage();
  const countryCode = useCountryCode();
  const [appliedLanguage, setAppliedLanguage] = useState<Language | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void loadLanguage(i18n, language, loadTranslations).then(async () => {
      if (!isCurrent) return;
      await i18n.changeLanguage(`${language}-${countryCode}`);
      setAppliedLanguage(language);
    });
    return () => {
      isCurrent = false;
    };
  }, [i18n, language, countryCode, loadTranslations]);

  return appliedLanguage;
}
