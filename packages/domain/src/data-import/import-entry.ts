import { ENTRY_MAX_GRAPHEME_COUNT, type RichText } from '../journal/index.ts';
import { countGraphemes } from '../text/index.ts';
import { isLocalDate, type Instant, type LocalDate } from '../time/index.ts';

export const IMPORT_MAX_ENTRY_COUNT = 50_000;
/** Of a CSV file, a JSON file, or all JSON files of one archive. */
export const IMPORT_MAX_TEXT_BYTE_COUNT = 64 * 1024 ** 2;
export const IMPORT_MAX_ARCHIVE_BYTE_COUNT = 2 * 1024 ** 3;

export interface ImportEntry {
  /** The same in every export that holds the entry. */
  sourceKey: string;
  localDate: LocalDate;
  /** Daylio stores a clock time without a time zone. */
  time: Instant | { hour: number; minute: number };
  body: RichText;
  /** The plain text of body. */
  text: string;
  /** Empty when the entry has no mood. */
  moodLabel: string;
  tags: string[];
  isFavorite: boolean;
  /** File names in the archive, in lower case and without extension. Empty for a photo that names no file. */
  photoNames: string[];
  /** Videos, audio clips and PDFs, which are not imported. */
  omittedMediaCount: number;
}

export type ImportSkipReason = 'invalid_date' | 'invalid_time' | 'malformed' | 'duplicate' | 'too_long';

export interface SkippedImportRow {
  /** From 1: the spreadsheet row of a CSV file, or the position in a JSON file's entries. */
  rowNumber: number;
  reason: ImportSkipReason;
}

export interface ParsedImport {
  entries: ImportEntry[];
  skippedRows: SkippedImportRow[];
}

type ImportFailureReason =
  | 'unknown_format'
  | 'daylio_backup'
  | 'truncated'
  | 'encrypted'
  | 'too_large'
  | 'too_many_entries'
  | 'unknown_encoding'
  | 'ambiguous_dates'
  | 'empty';

/** The whole file is refused. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly reason: ImportFailureReason;
  /** The cell that caused the refusal, for the user only. */
  readonly cellText: string;

  constructor(reason: ImportFailureReason, cellText = '') {
    super(`The file cannot be imported: reason=${reason}`);
    this.reason = reason;
    this.cellText = cellText;
  }
}

export function isImportableDate(text: string): boolean {
  return /^(?:19|20)/.test(text) && isLocalDate(text);
}

/** The other app's mood name and tags, as the last line of the imported text. */
export function getImportLabelLine({ moodLabel, tags }: ImportEntry): string {
  return [moodLabel, ...tags].filter(Boolean).join(' · ');
}

/** Every row becomes either an entry or a skipped row. */
export function parseImportRows<Row extends { rowNumber: number }>(
  rows: readonly Row[],
  parseRow: (row: Row) => ImportEntry | ImportSkipReason,
): ParsedImport {
  if (rows.length > IMPORT_MAX_ENTRY_COUNT) throw new ImportFileError('too_many_entries');
  const entryBySourceKey = new Map<string, ImportEntry>();
  const skippedRows: SkippedImportRow[] = [];
  for (const row of rows) {
    const { rowNumber } = row;
    const result = parseRow(row);
    if (typeof result === 'string') skippedRows.push({ rowNumber, reason: result });
    else if (entryBySourceKey.has(result.sourceKey)) skippedRows.push({ rowNumber, reason: 'duplicate' });
    else if (isTooLong(result)) skippedRows.push({ rowNumber, reason: 'too_long' });
    else entryBySourceKey.set(result.sourceKey, result);
  }
  return { entries: [...entryBySourceKey.values()], skippedRows };
}

function isTooLong(entry: ImportEntry): boolean {
  const text = `${entry.text}\n${getImportLabelLine(entry)}`;
  return text.length > ENTRY_MAX_GRAPHEME_COUNT && countGraphemes(text) > ENTRY_MAX_GRAPHEME_COUNT;
}
