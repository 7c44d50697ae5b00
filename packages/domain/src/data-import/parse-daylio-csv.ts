import { getPlainText, type RichText } from '../journal/index.ts';
import { convertDaylioNote } from './convert-daylio-note.ts';
import { detectDateOrder, parseRowDate, parseRowTime, type DateOrder } from './daylio-dates.ts';
import { readDaylioRows, type DaylioRow } from './daylio-rows.ts';
import { parseImportRows, type ImportEntry, type ImportSkipReason, type ParsedImport } from './import-entry.ts';
import { createParagraph, createTextNodes } from './imported-text.ts';
import { createSourceKeyGenerator, type SourceKeyGenerator } from './source-key.ts';

function normalizeLabel(text = ''): string {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

function parseRow(row: DaylioRow, order: DateOrder, generateKey: SourceKeyGenerator): ImportEntry | ImportSkipReason {
  if (row.isMalformed) return 'malformed';
  const localDate = parseRowDate(row, order);
  if (localDate === null) return 'invalid_date';
  const time = parseRowTime(row);
  if (time === null) return 'invalid_time';
  const { mood, activities = '', scales = '', notetitle, note = '' } = row.cells;
  if (mood === undefined) return 'malformed';

  const title = notetitle ? [createParagraph(createTextNodes(normalizeLabel(notetitle), ['bold']))] : [];
  const body: RichText = { type: 'doc', content: [...title, ...convertDaylioNote(note)] };
  const text = getPlainText(body);
  const moodLabel = normalizeLabel(mood);
  const tags = `${activities}|${scales}`.split('|').map(normalizeLabel).filter(Boolean);
  const sourceKey = `daylio.${generateKey([localDate, time.hour, time.minute, moodLabel.toLowerCase(), ...tags, text])}`;
  return {
    sourceKey,
    localDate,
    time,
    body,
    text,
    moodLabel,
    tags,
    isFavorite: false,
    photoNames: [],
    omittedMediaCount: 0,
  };
}

/** Throws an ImportFileError when text is not a Daylio export. */
export function parseDaylioCsv(text: string): ParsedImport {
  const rows = readDaylioRows(text);
  const order = detectDateOrder(rows);
  const generateKey = createSourceKeyGenerator();
  return parseImportRows(rows, (row) => parseRow(row, order, generateKey));
}
