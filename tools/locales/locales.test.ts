import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../packages/domain/src/index.ts';

const LOCALE_DIRECTORIES = ['apps/mobile/src/locales', 'apps/server/src/locales', 'packages/domain/locales'];

function flattenMessages(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));
}

function readMessages(directory, language) {
  const filePaths = globSync(path.join(import.meta.dirname, '../..', directory, language, '*.json'));
  return new Map(
    filePaths.flatMap((filePath) =>
      flattenMessages(JSON.parse(readFileSync(filePath, 'utf8')), path.basename(filePath, '.json')),
    ),
  );
}

/** Hindi, Bengali and Kannada also use the `one` form for 0, so that form may add the count. */
function listPlaceholders(key, message) {
  const placeholders = new Set(message.match(/{{.*?}}|<\/?\w+\s*\/?>/g));
  if (key.endsWith('_one')) placeholders.delete('{{count}}');
  return [...placeholders].sort().join();
}

describe.each(LOCALE_DIRECTORIES)('%s', (directory) => {
  const englishMessages = readMessages(directory, 'en');

  describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
    const messages = readMessages(directory, language);

    it('has a message for every English key', () => {
      expect([...englishMessages.keys()].filter((key) => !messages.get(key))).toEqual([]);
    });

    it('has no key that English lacks', () => {
      expect([...messages.keys()].filter((key) => !englishMessages.has(key))).toEqual([]);
    });

    it('has the placeholders of each English message', () => {
      const mismatches = [...messages].filter(
        ([key, message]) =>
          listPlaceholders(key, message) !== listPlaceholders(key, englishMessages.get(key) ?? message),
      );
      expect(mismatches).toEqual([]);
    });
  });
});
