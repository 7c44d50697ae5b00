import { isLanguage, LANGUAGES, NATIVE_NAME_BY_LANGUAGE, type Language } from '@wellness/domain';
import type { FastifyRequest } from 'fastify';

type UnvalidatedFields = Record<string, string> | null | undefined;

/** The first supported language of: the form's field, the query parameter, storedLanguage, Accept-Language. */
export function getPageLanguage({ body, query, headers }: FastifyRequest, storedLanguage?: Language | null): Language {
  const requestedLanguages = [body, query].map((fields) => (fields as UnvalidatedFields)?.language);
  const browserLanguages = headers['accept-language']?.split(',').map((range) => /[a-z]+/.exec(range)?.[0]) ?? [];
  return [...requestedLanguages, storedLanguage, ...browserLanguages].find(isLanguage) ?? 'en';
}

/** Links to the requested page in each language. */
export function listLanguageLinks({ query }: FastifyRequest): { code: Language; name: string; href: string }[] {
  return LANGUAGES.map((code) => ({
    code,
    name: NATIVE_NAME_BY_LANGUAGE[code],
    href: `?${new URLSearchParams({ ...(query as UnvalidatedFields), language: code }).toString()}`,
  }));
}
