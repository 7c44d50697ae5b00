import { strFromU8, unzipSync } from 'fflate';
import { exportArchive } from '../../../src/features/data-export/archive/export-archive';
import { DOCUMENT_NAMESPACES } from '../../../src/features/data-export/documents/render-document';
import { createI18n, loadLanguage } from '../../../src/i18n/create-i18n';
import { createFormatters } from '../../../src/i18n/formatters';
import { MemoryExportDirectory } from '../../fakes/memory-export-directory';

export const TASK_CONTROL = { signal: new AbortController().signal, reportProgress: () => undefined };

async function importTranslations(language) {
  return (await import(`../../../src/locales/${language}/index.ts`)).resources;
}

export async function createDocumentContext(language = 'en', overrides = {}) {
  const i18n = createI18n();
  await loadLanguage(i18n, language, importTranslations);
  return {
    ...createFormatters(`${language}-IN`),
    t: i18n.getFixedT(language, DOCUMENT_NAMESPACES),
    language,
    displayName: 'Meera',
    getPromptText: (promptId) => promptId && 'What would you do this week if nobody was grading it?',
    loadFontUrl: async (fontFamily) => `${fontFamily}.ttf`,
    loadArtworkUrl: async (name) => `${name}.svg`,
    ...overrides,
  };
}

/** Returns the archive's files by path, with the JSON files parsed. */
export async function readExportedFiles(phone) {
  const directory = new MemoryExportDirectory();
  await exportArchive(phone, { directory, pin: null, readmeText: 'Read me' }, TASK_CONTROL);
  const files = Object.entries(unzipSync(Buffer.concat([...directory.chunksByFileName.values()].flat())));
  return Object.fromEntries(
    files.map(([path, bytes]) => [path, path.endsWith('.json') ? JSON.parse(strFromU8(bytes)) : [...bytes]]),
  );
}
