import type { TranslationLoader } from '@wellness/mobile/src/ports/translation-loader';

/** The dynamic import keeps the translations out of the first bundle. */
export const importTranslations: TranslationLoader = async (language) =>
  (await import('./translation-files')).readMessagesByNamespace(language);
