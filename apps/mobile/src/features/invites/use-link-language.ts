import type { Language } from '@wellness/domain';
import { useState } from 'react';
import { useLanguage } from '../../data/values/use-locale';

export interface LanguageChoice {
  language: Language;
  onLanguageChange: (language: Language) => void;
}

/** The language of a link's screen: the reader's selection, otherwise linkLanguage, otherwise the app's. */
export function useLinkLanguage(linkLanguage: Language | null | undefined): LanguageChoice {
  const [appLanguage] = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null);
  return { language: selectedLanguage ?? linkLanguage ?? appLanguage, onLanguageChange: setSelectedLanguage };
}
