import { LANGUAGES, SCRIPT_BY_LANGUAGE, type Language, type Script } from '@wellness/domain';

const PATTERN_BY_SCRIPT: Partial<Record<Script, RegExp>> = {
  devanagari: /\p{Script=Devanagari}/u,
  tamil: /\p{Script=Tamil}/u,
  telugu: /\p{Script=Telugu}/u,
  kannada: /\p{Script=Kannada}/u,
  bengali: /\p{Script=Bengali}/u,
};

/** An Indic script identifies the language. Latin letters do not, so accountLanguage applies to them. */
export function identifyMessageLanguage(
  text: string,
  accountLanguage: Language,
): { language: Language; script: Script } {
  const language = [accountLanguage, ...LANGUAGES].find((candidate) =>
    PATTERN_BY_SCRIPT[SCRIPT_BY_LANGUAGE[candidate]]?.test(text),
  );
  return language ? { language, script: SCRIPT_BY_LANGUAGE[language] } : { language: accountLanguage, script: 'latin' };
}
