import type { Language } from '@wellness/domain';

const LOCALE_CONTEXTS = [
  require.context('../../../../apps/mobile/src/locales', true, /\.json$/),
  require.context('../../../../packages/domain/locales', true, /\.json$/),
];

export function readMessagesByNamespace(language: Language): Record<string, object> {
  const pathPrefix = `./${language}/`;
  return Object.fromEntries(
    LOCALE_CONTEXTS.flatMap((context) =>
      context
        .keys()
        .filter((filePath) => filePath.startsWith(pathPrefix))
        .map((filePath) => [filePath.slice(pathPrefix.length, -'.json'.length), context<object>(filePath)]),
    ),
  );
}
