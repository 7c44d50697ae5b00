export const LANGUAGES = ['en', 'hi', 'ta', 'te', 'kn', 'bn', 'mr'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Script = 'latin' | 'devanagari' | 'tamil' | 'telugu' | 'kannada' | 'bengali';

export const SCRIPT_BY_LANGUAGE: Record<Language, Script> = {
  en: 'latin',
  hi: 'devanagari',
  ta: 'tamil',
  te: 'telugu',
  kn: 'kannada',
  bn: 'bengali',
  mr: 'devanagari',
};

/** Each language's name for itself. These are never translated. */
export const NATIVE_NAME_BY_LANGUAGE: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  kn: 'ಕನ್ನಡ',
  bn: 'বাংলা',
  mr: 'मराठी',
};

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}
