import { globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES, type Language } from '../../packages/domain/src/index.ts';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const LOCALE_DIRECTORIES = ['apps/mobile/src/locales', 'packages/domain/locales'];

function readMessagesByNamespace(language: Language): Record<string, unknown> {
  const filePaths = LOCALE_DIRECTORIES.flatMap((directory) =>
    globSync(`${directory}/${language}/*.json`, { cwd: REPOSITORY_DIRECTORY }),
  );
  return Object.fromEntries(
    filePaths
      .sort()
      .map((filePath) => [
        path.basename(filePath, '.json'),
        JSON.parse(readFileSync(path.join(REPOSITORY_DIRECTORY, filePath), 'utf8')) as unknown,
      ]),
  );
}

/** Writes the phone's messages of each language other than English as one JSON file, <language>.translations. */
export function packTranslations(outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const language of LANGUAGES.filter((language) => language !== 'en')) {
    const outputPath = path.join(outputDirectory, `${language}.translations`);
    writeFileSync(outputPath, JSON.stringify(readMessagesByNamespace(language)));
  }
}
