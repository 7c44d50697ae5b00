import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { packTranslations } from './pack-translations.ts';

const TRANSLATED_LANGUAGES = ['bn', 'hi', 'kn', 'mr', 'ta', 'te'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'translations-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));
packTranslations(outputDirectory);

it('writes one asset for each language other than English', () => {
  expect(readdirSync(outputDirectory)).toEqual(TRANSLATED_LANGUAGES.map((language) => `${language}.translations`));
});

it.each(TRANSLATED_LANGUAGES)('gives the phone the same %s messages as the preview', async (language) => {
  const { resources } = await import(`../../apps/mobile/src/locales/${language}/index.ts`);
  const assetText = readFileSync(path.join(outputDirectory, `${language}.translations`), 'utf8');
  expect(JSON.parse(assetText)).toEqual(resources);
});
