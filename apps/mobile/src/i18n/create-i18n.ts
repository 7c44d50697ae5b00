// Hermes has no Intl.PluralRules, and without it i18next applies the English rule to every language.
import 'intl-pluralrules';
import type { Language } from '@wellness/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { resources as englishResources } from '../locales/en';
import type { TranslationLoader } from '../ports/translation-loader';

export const NAMESPACES = Object.keys(englishResources) as (keyof typeof englishResources)[];

/** i18n.language is a locale such as hi-IN, for Intl. Resources are stored by its language. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    load: 'languageOnly',
    ns: NAMESPACES,
    defaultNS: 'common',
    resources: { en: englishResources },
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function isLanguageLoaded(i18n: I18n, language: Language): boolean {
  return i18n.hasResourceBundle(language, 'common');
}

/** Never rejects: after a failed read, as on a full disk, the app opens in English and the next call reads again. */
export async function loadLanguage(i18n: I18n, language: Language, loadTranslations: TranslationLoader): Promise<void> {
  if (language === 'en' || isLanguageLoaded(i18n, language)) return;
  const resources = await loadTranslations(language).catch(() => ({}));
  for (const [namespace, messages] of Object.entries(resources)) i18n.addResourceBundle(language, namespace, messages);
}
