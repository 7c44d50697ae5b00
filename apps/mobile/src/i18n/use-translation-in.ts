import type { Language } from '@wellness/domain';
import type { FlatNamespace, TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadLanguage } from './create-i18n';

/** Translates into a language other than the interface's, to preview a message. Returns null while it loads. */
export function useTranslationIn<Namespace extends FlatNamespace>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> | null {
  const { i18n } = useTranslation();
  const [loadedLanguage, setLoadedLanguage] = useState<Language>('en');

  useEffect(() => {
    let isCurrent = true;
    void loadLanguage(i18n, language).then(() => {
      if (isCurrent) setLoadedLanguage(language);
    });
    return () => {
      isCurrent = false;
    };
  }, [i18n, language]);

  return loadedLanguage === language ? i18n.getFixedT(language, namespace) : null;
}
