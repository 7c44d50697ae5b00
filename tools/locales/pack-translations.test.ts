import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { resources as englishResources } from '../../apps/mobile/src/locales/en/index.ts';
import { packTranslations } from './pack-translations.ts';

const TRANSLATED_LANGUAGES = ['bn', 'hi', 'kn', 'mr', 'ta', 'te'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'translations-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));
packTranslations(outputDirectory);

it('writes one asset for each language other than English', () => {
  expect(readdirSync(outputDirectory)).toEqual(TRANSLATED_LANGUAGES.map((language) => `${language}.translations`));
});

it.each(TRANSLATED_LANGUAGES)('packs every namespace of the phone for %s', (language) => {
  const assetText = readFileSync(path.join(outputDirectory, `${language}.translations`), 'utf8');
  expect(Object.keys(JSON.parse(assetText)).sort()).toEqual(Object.keys(englishResources).sort());
});
