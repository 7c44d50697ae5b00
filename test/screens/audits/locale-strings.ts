import { globSync, readFileSync } from 'node:fs';
import { LANGUAGES, type Language } from '../../../packages/domain/src/index.ts';

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value as object).flatMap(listStrings);
}

function readLocaleStrings(language: Language): Set<string> {
  const filePaths = globSync(`{apps/*/src,packages/domain}/locales/${language}/*.json`);
  return new Set(filePaths.flatMap((filePath) => listStrings(JSON.parse(readFileSync(filePath, 'utf8')))));
}

const stringsByLanguage = new Map(LANGUAGES.map((language) => [language, readLocaleStrings(language)]));

/** Whether text is a whole string of the phone's, the server's or the shared locale files for language. */
export function isLocaleString(text: string, language: Language): boolean {
  return stringsByLanguage.get(language)?.has(text.trim()) === true;
}
