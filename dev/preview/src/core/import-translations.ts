import type { TranslationLoader } from '@wellness/mobile/src/ports/translation-loader';

const IMPORT_BY_LANGUAGE = {
  bn: () => import('@wellness/mobile/src/locales/bn'),
  hi: () => import('@wellness/mobile/src/locales/hi'),
  kn: () => import('@wellness/mobile/src/locales/kn'),
  mr: () => import('@wellness/mobile/src/locales/mr'),
  ta: () => import('@wellness/mobile/src/locales/ta'),
  te: () => import('@wellness/mobile/src/locales/te'),
};

export const importTranslations: TranslationLoader = async (language) =>
  (await IMPORT_BY_LANGUAGE[language]()).resources;
