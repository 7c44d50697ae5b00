import { MAX_ATTACHMENT_COUNT_BY_KIND, type PhotoAttachment } from '../attachments/index.ts';
import { createJournalEntry, getPlainText, type JournalEntry, type RichText } from '../journal/index.ts';
import { createCheckIn, MOOD_NOTE_MAX_GRAPHEME_COUNT, MOOD_TAGS, type CheckIn, type Mood } from '../mood/index.ts';
import { countGraphemes } from '../text/index.ts';
import { getInstantOfLocalTime, type Instant, type LocalDate } from '../time/index.ts';
import { getImportLabelLine, type ImportEntry } from './import-entry.ts';
import { createParagraph, createTextNodes } from './imported-text.ts';

type RecordContent = { type: 'check_in'; data: CheckIn } | { type: 'journal_entry'; data: JournalEntry };

export type ImportRecord = RecordContent & { id: string; localDate: LocalDate; createdAt: Instant };

interface ImportRecordOptions {
  mood: Mood | null;
  photos: readonly PhotoAttachment[];
  timeZone: string;
}

/** A tombstone keeps its type, and a later import can map a mood differently, so the type is part of the id. */
export function getImportRecordId(sourceKey: string, type: ImportRecord['type'], pageIndex = 0): string {
  return `import.${sourceKey}.${type === 'check_in' ? 'mood' : pageIndex}`;
}

function createBody(entry: ImportEntry): RichText {
  const labelLine = createParagraph(createTextNodes(getImportLabelLine(entry), ['italic']));
  if (entry.text.trim() === '') return { type: 'doc', content: [labelLine] };
  return labelLine.content ? { type: 'doc', content: [...entry.body.content, labelLine] } : entry.body;
}

export function fitsCheckInNote(entry: ImportEntry): boolean {
  return countGraphemes(getPlainText(createBody(entry))) <= MOOD_NOTE_MAX_GRAPHEME_COUNT;
}

/** Photos that do not fit the first page go on continuation pages. */
function createPages(firstPage: JournalEntry, photos: readonly PhotoAttachment[]): JournalEntry[] {
  const pageSize = MAX_ATTACHMENT_COUNT_BY_KIND.photo;
  return Array.from({ length: Math.max(1, Math.ceil(photos.length / pageSize)) }, (_, index) => ({
    ...(index === 0 ? firstPage : createJournalEntry('')),
    attachments: photos.slice(index * pageSize, (index + 1) * pageSize),
  }));
}

/** Nothing is truncated: text that is too long for a check-in's note becomes a page beside the check-in. */
export function createImportRecords(
  entry: ImportEntry,
  { mood, photos, timeZone }: ImportRecordOptions,
): ImportRecord[] {
  const { sourceKey, localDate, time, isFavorite } = entry;
  const createdAt =
    typeof time === 'string' ? new Date(time) : getInstantOfLocalTime(localDate, timeZone, time.hour, time.minute);
  const createRecord = (content: RecordContent, pageIndex = 0): ImportRecord => ({
    ...content,
    id: getImportRecordId(sourceKey, content.type, pageIndex),
    localDate,
    createdAt: new Date(createdAt.getTime() + pageIndex).toISOString(),
  });

  const body = createBody(entry);
  const pages = createPages(createJournalEntry('', { body, isFavorite }), photos).map((data, pageIndex) =>
    createRecord({ type: 'journal_entry', data }, pageIndex),
  );
  if (mood === null) return pages;

  const isShort = fitsCheckInNote(entry);
  const tags = MOOD_TAGS.filter((tag) => entry.tags.some((label) => label.toLowerCase() === tag));
  const checkIn = createRecord({
    type: 'check_in',
    data: createCheckIn({ mood, tags, note: isShort ? getPlainText(body) : '' }),
  });
  return isShort ? [checkIn] : [...pages, checkIn];
}
