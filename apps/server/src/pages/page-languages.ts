import { LANGUAGES, NATIVE_NAME_BY_LANGUAGE } from '@wellness/domain';

/** The data of language-menu.eta. */
export const PAGE_LANGUAGES = LANGUAGES.map((code) => ({ code, name: NATIVE_NAME_BY_LANGUAGE[code] }));
