import { LANGUAGES, NATIVE_NAME_BY_LANGUAGE, SCRIPT_BY_LANGUAGE, type Language } from '@wellness/domain';
import type { Option } from '../../ui/option';

export const LANGUAGE_OPTIONS: Option<Language>[] = LANGUAGES.map((language) => ({
  value: language,
  label: NATIVE_NAME_BY_LANGUAGE[language],
  script: SCRIPT_BY_LANGUAGE[language],
}));
