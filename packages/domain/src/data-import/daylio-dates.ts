import { convertDigitsToAscii } from '../text/index.ts';
import { addDaysToLocalDate, type LocalDate } from '../time/index.ts';
import type { DaylioRow } from './daylio-rows.ts';
import { ImportFileError, isImportableDate } from './import-entry.ts';

export type DateOrder = 'day_first' | 'month_first';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const SPREADSHEET_EPOCH = '1899-12-30';
/** Spreadsheets read a two-digit year below this as 20xx. */
const TWO_DIGIT_YEAR_PIVOT = 30;
const DEFAULT_TIME = { hour: 12, minute: 0 };

function createLocalDate(yearText = '', month = '', day = ''): LocalDate | null {
  const year = yearText.replace(/[.,]0+$/, '');
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const localDate = `${year.length === 2 ? century : ''}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isImportableDate(localDate) ? localDate : null;
}

/** Daylio writes YYYY-MM-DD. A spreadsheet saves that in its own locale's format, or as a serial number. */
export function parseRowDate({ cells }: DaylioRow, order: DateOrder): LocalDate | null {
  const text = convertDigitsToAscii(cells.fulldate ?? `${cells.date} ${cells.year}`).toLowerCase();
  if (/^\d{5}$/.test(text)) return createLocalDate(...addDaysToLocalDate(SPREADSHEET_EPOCH, Number(text)).split('-'));
  const [first = '', second, third] = text.match(/\d+/g) ?? [];
  const isYearFirst = first.length === 4;
  const monthIndex = MONTH_NAMES.findIndex((name) => text.includes(name));
  if (monthIndex !== -1) {
    const month = String(monthIndex + 1);
    return isYearFirst ? createLocalDate(first, month, second) : createLocalDate(cells.year ?? second, month, first);
  }
  // A spreadsheet completes "18 May" with the year in which it was opened, so the year column takes priority.
  if (isYearFirst) return createLocalDate(cells.year ?? first, second, third);
  const year = cells.year ?? third;
  const isDayFirst = order === 'day_first' || /^\d+\./.test(text);
  return isDayFirst ? createLocalDate(year, second, first) : createLocalDate(year, first, second);
}

/** One point each for a valid date, and for its agreement with the date and weekday columns. */
function scoreDateOrder(row: DaylioRow, order: DateOrder): number {
  const localDate = parseRowDate(row, order);
  if (localDate === null) return 0;
  const date = new Date(localDate);
  const hasSameDay = Number(row.cells.date?.replace(/\D/g, '')) === date.getUTCDate();
  const hasSameWeekday = row.cells.weekday?.slice(0, 3).toLowerCase() === WEEKDAY_NAMES[date.getUTCDay()];
  return 1 + Number(hasSameDay) + Number(hasSameWeekday);
}

/** Decides once per file what 01/02/2024 means. Throws when nothing in the file tells. */
export function detectDateOrder(rows: readonly DaylioRow[]): DateOrder {
  const affectedRows = rows
    .filter(({ cells }) => !/^\d{4}-/.test(cells.fulldate ?? ''))
    .filter((row) => parseRowDate(row, 'day_first') !== parseRowDate(row, 'month_first'));
  const scoreDifference = affectedRows.reduce(
    (sum, row) => sum + scoreDateOrder(row, 'day_first') - scoreDateOrder(row, 'month_first'),
    0,
  );
  const cells = affectedRows[0]?.cells;
  if (cells && scoreDifference === 0) throw new ImportFileError('ambiguous_dates', cells.fulldate ?? cells.date);
  return scoreDifference < 0 ? 'month_first' : 'day_first';
}

/** Accepts "6:50 pm", "6:50:00 p. m.", "18:50" and "18.50". A row without a time is placed at noon. */
export function parseRowTime({ cells }: DaylioRow): { hour: number; minute: number } | null {
  if (!cells.time) return DEFAULT_TIME;
  const text = convertDigitsToAscii(cells.time).toLowerCase().replace(/\s/g, '');
  const match = /^(\d{1,2})[:.]([0-5]\d)(?:[:.]\d\d)?(?:([ap])\.?m\.?)?$/.exec(text);
  if (match === null) return null;
  const [hour, minute, meridiem] = [Number(match[1]), Number(match[2]), match[3]];
  if (meridiem === undefined) return hour < 24 ? { hour, minute } : null;
  return hour <= 12 ? { hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute } : null;
}
