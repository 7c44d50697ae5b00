// Hermes has no Intl.PluralRules, and without it i18next applies the English rule to every language.
import 'intl-pluralrules';
import type { Language } from '@wellness/domain';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
import { resources as englishResources } from '../locales/en';

export const NAMESPACES = Object.keys(englishResources) as (keyof typeof englishResources)[];

const RESOURCE_LOADERS: Record<Exclude<Language, 'en'>, () => Promise<{ resources: ResourceLanguage }>> = {
  hi: () => import('../locales/hi'),
  ta: () => import('../locales/ta'),
  te: () => import('../locales/te'),
  kn: () => import('../locales/kn'),
  bn: () => import('../locales/bn'),
  mr: () => import('../locales/mr'),
};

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

export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  if (language === 'en' || i18n.hasResourceBundle(language, 'common')) return;
  const { resources } = await RESOURCE_LOADERS[language]();
  for (const [namespace, messages] of Object.entries(resources)) i18n.addResourceBundle(language, namespace, messages);
}
