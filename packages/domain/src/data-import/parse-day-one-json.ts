import { getPlainText } from '../journal/index.ts';
import { getLocalDate, isLocalDate, type LocalDate } from '../time/index.ts';
import { convertMarkdown } from './convert-markdown.ts';
import {
  ImportFileError,
  isImportableDate,
  parseImportRows,
  type ImportEntry,
  type ImportSkipReason,
  type ParsedImport,
} from './import-entry.ts';
import { cleanText } from './imported-text.ts';
import { createSourceKeyGenerator, type SourceKeyGenerator } from './source-key.ts';

type JsonObject = Record<string, unknown>;

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?:Z|[+-]\d\d:\d\d)$/;
const NONZERO_OFFSET_PATTERN = /[+-](?!00:00)\d\d:\d\d$/;
const MEDIA_LINK_PATTERN = /!\[[^\]]{0,300}\]\(dayone-moment:[^)]{0,100}\)/g;
const PHOTO_LINK_PATTERN = /dayone-moment:\/\/(\w+)/g;
const OTHER_MEDIA_LINK_PATTERN = /dayone-moment:\/\w/g;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function listItems(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function getString(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

/** Returns undefined for invalid JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readRichText({ richText }: JsonObject): string {
  const document = parseJson(getString(richText));
  const runs = isObject(document) ? listItems(document.contents).filter(isObject) : [];
  return runs.map(({ text }) => getString(text)).join('');
}

/** Uses the entry's time zone, or else the offset in creationDate, or else fallbackTimeZone. */
function getEntryDate(creationDate: string, timeZone: string, fallbackTimeZone: string): LocalDate {
  const time = new Date(creationDate);
  if (timeZone === '') {
    return NONZERO_OFFSET_PATTERN.test(creationDate) ? creationDate.slice(0, 10) : getLocalDate(time, fallbackTimeZone);
  }
  try {
    return getLocalDate(time, timeZone);
  } catch {
    return getEntryDate(creationDate, '', fallbackTimeZone);
  }
}

function listPhotoNames(entry: JsonObject, markdown: string): string[] {
  const photos = listItems(entry.photos)
    .filter(isObject)
    .sort((first, second) => Number(first.orderInEntry ?? 0) - Number(second.orderInEntry ?? 0));
  const identifiers = new Set(photos.map(({ identifier }) => identifier));
  const unlistedLinks = [...markdown.matchAll(PHOTO_LINK_PATTERN)].filter(([, id]) => !identifiers.has(id));
  const names = [...photos.map(({ md5, identifier }) => md5 ?? identifier), ...unlistedLinks.map(([, id]) => id)];
  return names.map((name) => getString(name).toLowerCase());
}

function countOtherMedia({ videos, audios, pdfAttachments }: JsonObject, markdown: string): number {
  const linkCount = markdown.match(OTHER_MEDIA_LINK_PATTERN)?.length ?? 0;
  return Math.max(linkCount, [videos, audios, pdfAttachments].flatMap(listItems).length);
}

/** Location, weather, device names and step counts are never read. */
function parseEntry(
  entry: unknown,
  fallbackTimeZone: string,
  generateKey: SourceKeyGenerator,
): ImportEntry | ImportSkipReason {
  if (!isObject(entry) || typeof (entry.text ?? '') !== 'string') return 'malformed';
  const creationDate = getString(entry.creationDate)
    .trim()
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  const isInstant = INSTANT_PATTERN.test(creationDate) && !Number.isNaN(Date.parse(creationDate));
  if (!isInstant || !isLocalDate(creationDate.slice(0, 10))) return 'invalid_date';
  const localDate = getEntryDate(creationDate, getString(entry.timeZone), fallbackTimeZone);
  if (!isImportableDate(localDate)) return 'invalid_date';

  const time = new Date(creationDate).toISOString();
  const markdown = getString(entry.text) || readRichText(entry);
  const body = convertMarkdown(cleanText(markdown.replace(MEDIA_LINK_PATTERN, '')));
  const text = getPlainText(body);
  const uuid = getString(entry.uuid);
  return {
    sourceKey: `dayone.${/^[\w-]{1,64}$/.test(uuid) ? uuid.toLowerCase() : generateKey([time, text])}`,
    localDate,
    time,
    body,
    text,
    moodLabel: '',
    tags: listItems(entry.tags).map(getString).map(cleanText).filter(Boolean),
    isFavorite: entry.starred === true,
    photoNames: listPhotoNames(entry, markdown),
    omittedMediaCount: countOtherMedia(entry, markdown),
  };
}

/** Throws an ImportFileError when text is not a Day One journal. */
export function parseDayOneJson(text: string, { fallbackTimeZone }: { fallbackTimeZone: string }): ParsedImport {
  const journal = parseJson(text.trim());
  if (journal === undefined && text.includes('"entries"')) throw new ImportFileError('truncated');
  if (!isObject(journal) || !Array.isArray(journal.entries)) throw new ImportFileError('unknown_format');
  const rows = listItems(journal.entries).map((entry, index) => ({ entry, rowNumber: index + 1 }));
  const hasDayOneEntry = rows.some(({ entry }) => isObject(entry) && 'creationDate' in entry);
  if (rows.length > 0 && !hasDayOneEntry) throw new ImportFileError('unknown_format');
  const generateKey = createSourceKeyGenerator();
  return parseImportRows(rows, ({ entry }) => parseEntry(entry, fallbackTimeZone, generateKey));
}
