import Papa from 'papaparse';
import { IMPORT_MAX_ENTRY_COUNT, ImportFileError } from './import-entry.ts';
import { cleanText } from './imported-text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** A spreadsheet can put a title or a "sep=" line above the header. */
const HEADER_SEARCH_LINE_COUNT = 20;
const HEADER_MAX_LENGTH = 20_000;

export interface DaylioRow {
  rowNumber: number;
  /** By column name, in lower-case letters only: "fulldate", "notetitle". */
  cells: Partial<Record<string, string>>;
  isMalformed: boolean;
}

interface CsvRow {
  values: string[];
  hasQuoteError: boolean;
}

function parseLine(line: string, delimiter: string): CsvRow {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return { values: data[0] ?? [], hasQuoteError: errors.length > 0 };
}

function findHeader(lines: readonly string[]): { lineIndex: number; delimiter: string; columnNames: string[] } {
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const { values } = parseLine(line.slice(0, HEADER_MAX_LENGTH), delimiter);
      const columnNames = values.map((name) => name.toLowerCase().replace(/[^a-z]/g, ''));
      const hasColumns = (...names: string[]) => names.every((name) => columnNames.includes(name));
      if (hasColumns('mood', 'fulldate') || hasColumns('mood', 'year', 'date')) {
        return { lineIndex, delimiter, columnNames };
      }
    }
  }
  throw new ImportFileError('unknown_format');
}

export function readDaylioRows(fileText: string): DaylioRow[] {
  const text = fileText.replace(/\r+\n?/g, '\n');
  const firstLines = text.split('\n', HEADER_SEARCH_LINE_COUNT);
  const { lineIndex, delimiter, columnNames } = findHeader(firstLines);
  const body = text.slice(firstLines.slice(0, lineIndex + 1).join('\n').length + 1);
  const rows: DaylioRow[] = [];
  let rowNumber = lineIndex + 1;
  let rowOffset = 0;

  function addRow({ values, hasQuoteError }: CsvRow): void {
    rowNumber += 1;
    const cellTexts = values.map(cleanText);
    if (!cellTexts.some(Boolean)) return;
    if (rows.length === IMPORT_MAX_ENTRY_COUNT) throw new ImportFileError('too_many_entries');
    const cells = Object.fromEntries(columnNames.map((name, index) => [name, cellTexts[index]]));
    rows.push({ rowNumber, cells, isMalformed: hasQuoteError || cellTexts.slice(columnNames.length).some(Boolean) });
  }

  Papa.parse<string[]>(body, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      if (errors.length === 0) {
        addRow({ values: data, hasQuoteError: false });
      } else {
        // An unbalanced quote makes the parser read the following rows as one cell.
        const lines = body.slice(rowOffset, meta.cursor).trimEnd().split('\n');
        for (const line of lines) addRow(parseLine(line, delimiter));
      }
      rowOffset = meta.cursor;
    },
  });
  return rows;
}
