import type { Language } from '@wellness/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../data/services-context';
import { isLanguageLoaded, loadLanguage } from './create-i18n';

/** Loads the resources of language. Until they arrive it returns the previous language, which starts as English. */
export function useLoadedLanguage(language: Language): Language {
  const { i18n } = useTranslation();
  const { loadTranslations } = useServices();
  const [loadedLanguage, setLoadedLanguage] = useState<Language>(isLanguageLoaded(i18n, language) ? language : 'en');

  useEffect(() => {
    let isCurrent = true;
    void loadLanguage(i18n, language, loadTranslations).then(() => {
      if (isCurrent) setLoadedLanguage(language);
    });
    return () => {
      isCurrent = false;
    };
  }, [i18n, language, loadTranslations]);

  return loadedLanguage;
}
