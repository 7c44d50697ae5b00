import {
  decodeImportText,
  IMPORT_MAX_ARCHIVE_BYTE_COUNT,
  IMPORT_MAX_ENTRY_COUNT,
  IMPORT_MAX_TEXT_BYTE_COUNT,
  ImportFileError,
  parseDaylioCsv,
  parseDayOneJson,
  type ImportEntry,
  type ParsedImport,
  type SkippedImportRow,
} from '@wellness/domain';
import type { PickedDocument } from '../../ports/data-import-ports';
import { isZipArchive, listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

const PHOTO_MAX_BYTE_COUNT = 50 * 1024 ** 2;
const PHOTO_PATH_PATTERN = /(?:^|\/)photos\/([^/.]+)[^/]*$/;

export interface ImportFile {
  source: 'daylio' | 'dayOne';
  document: PickedDocument;
  entries: ImportEntry[];
  skippedRows: (SkippedImportRow & { journalName?: string })[];
  photoByName: ReadonlyMap<string, ZipEntry>;
  /** From decodeImportText. */
  encodingSample: string | null;
}

function indexPhotos(zipEntries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const photoByName = new Map<string, ZipEntry>();
  for (const entry of zipEntries) {
    const name = PHOTO_PATH_PATTERN.exec(entry.path.toLowerCase())?.[1];
    if (name !== undefined && entry.byteCount <= PHOTO_MAX_BYTE_COUNT) photoByName.set(name, entry);
  }
  return photoByName;
}

/** Returns null for JSON that is not a journal. */
function parseArchivedJournal(text: string, fallbackTimeZone: string): ParsedImport | null {
  try {
    return parseDayOneJson(text, { fallbackTimeZone });
  } catch (error) {
    if (error instanceof ImportFileError && error.reason === 'unknown_format') return null;
    throw error;
  }
}

async function readArchive(document: PickedDocument, fallbackTimeZone: string): Promise<ImportFile> {
  if (document.byteCount > IMPORT_MAX_ARCHIVE_BYTE_COUNT) throw new ImportFileError('too_large');
  // macOS adds a "._" metadata file for each file.
  const zipEntries = (await listZipEntries(document)).filter(({ path }) => !/(?:^|\/)\._/.test(path));
  if (zipEntries.some(({ path }) => path.endsWith('backup.daylio'))) throw new ImportFileError('daylio_backup');
  const jsonEntries = zipEntries.filter(({ path }) => /\.json$/i.test(path));
  const jsonByteCount = jsonEntries.reduce((sum, { byteCount }) => sum + byteCount, 0);
  if (jsonByteCount > IMPORT_MAX_TEXT_BYTE_COUNT) throw new ImportFileError('too_large');

  const journals: (ParsedImport & { journalName: string; encodingSample: string | null })[] = [];
  for (const entry of jsonEntries) {
    const { text, encodingSample } = decodeImportText(await readZipEntry(document, entry));
    const journal = parseArchivedJournal(text, fallbackTimeZone);
    if (journal !== null) journals.push({ ...journal, journalName: entry.path, encodingSample });
  }
  if (journals.length === 0) throw new ImportFileError('unknown_format');
  return {
    source: 'dayOne',
    document,
    entries: journals.flatMap(({ entries }) => entries),
    skippedRows: journals.flatMap(({ skippedRows, journalName }) =>
      skippedRows.map((row) => ({ ...row, journalName })),
    ),
    photoByName: indexPhotos(zipEntries),
    encodingSample: journals.find(({ encodingSample }) => encodingSample !== null)?.encodingSample ?? null,
  };
}

async function readTextFile(document: PickedDocument, fallbackTimeZone: string): Promise<ImportFile> {
  if (document.byteCount > IMPORT_MAX_TEXT_BYTE_COUNT) throw new ImportFileError('too_large');
  const { text, encodingSample } = decodeImportText(await document.readBytes(0, document.byteCount));
  const file = { document, encodingSample, photoByName: new Map<string, ZipEntry>() };
  return /^\s*\{/.test(text)
    ? { ...file, source: 'dayOne', ...parseDayOneJson(text, { fallbackTimeZone }) }
    : { ...file, source: 'daylio', ...parseDaylioCsv(text) };
}

/** Recognizes the format by content, and writes nothing. Rejects with an ImportFileError that names the cause. */
export async function readImportFile(document: PickedDocument, fallbackTimeZone: string): Promise<ImportFile> {
  if (document.byteCount === 0) throw new ImportFileError('empty');
  const readFile = (await isZipArchive(document)) ? readArchive : readTextFile;
  const file = await readFile(document, fallbackTimeZone);
  const rowCount = file.entries.length + file.skippedRows.length;
  if (rowCount === 0) throw new ImportFileError('empty');
  if (rowCount > IMPORT_MAX_ENTRY_COUNT) throw new ImportFileError('too_many_entries');
  return file;
}
