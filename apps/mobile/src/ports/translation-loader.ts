import type { Language } from '@wellness/domain';
import type { ResourceLanguage } from 'i18next';

/** English is the fallback, and is always loaded. */
export type TranslatedLanguage = Exclude<Language, 'en'>;

/** Returns the messages of language by namespace, without the network. */
export type TranslationLoader = (language: TranslatedLanguage) => Promise<ResourceLanguage>;
