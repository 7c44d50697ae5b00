import {
  createJournalEntry,
  findJournalPrompt,
  getInstantOfLocalTime,
  getLocalDate,
  isLocalDate,
  MINUTE_MS,
  type JournalEntry,
  type LocalDate,
} from '@wellness/domain';
import type { LocalRecord } from '../../data/records/record-reader';
import { defineValue } from '../../data/values/value-store';
import type { AttachmentDependencies } from '../attachments/attachment-files';
import { getEntryText } from '../journal/journal-records';
import { defineDraftValue, listDrafts, type EntryDraft } from './entry-draft';
import { normalizeRichText } from './normalize-rich-text';

const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** A new page starts with the paper and handwriting of the last page saved on this phone. */
export const LAST_PAGE_STYLE = defineValue<Partial<Pick<JournalEntry, 'paper' | 'font'>>>('journal-editor/style', {});

export type DraftRequest = Partial<Record<'entryId' | 'promptId' | 'bookId' | 'date' | 'tool', string>>;

/** Keeps the time of day, so that createdAt falls on localDate as it does for any other page. */
export function moveDraftToDate(draft: EntryDraft, localDate: LocalDate, timeZone: string): EntryDraft {
  if (localDate === draft.localDate) return draft;
  const time = new Date(draft.createdAt);
  const midnight = getInstantOfLocalTime(getLocalDate(time, timeZone), timeZone);
  const minuteOfDay = Math.min(LAST_MINUTE_OF_DAY, Math.floor((time.getTime() - midnight.getTime()) / MINUTE_MS));
  const createdAt = getInstantOfLocalTime(localDate, timeZone, Math.floor(minuteOfDay / 60), minuteOfDay % 60);
  return { ...draft, localDate, createdAt: createdAt.toISOString() };
}

export function createDraftOfRecord(record: LocalRecord<'journal_entry'>): EntryDraft {
  const { id, bookId, version, localDate, createdAt, data } = record;
  const entry = { ...data, body: normalizeRichText(data.body) };
  const checkedText = getEntryText(entry);
  return { entryId: id, bookId, baseVersion: version, localDate, createdAt, entry, canvasStrokes: null, checkedText };
}

/** An unknown prompt, and a date that is invalid or in the future, are ignored. text counts as already checked. */
export function createNewDraft(
  { accountValues, clock, random }: AttachmentDependencies,
  { promptId, bookId, date }: DraftRequest,
  text = '',
): EntryDraft {
  const now = clock.getCurrentTime();
  const today = getLocalDate(now, clock.getTimeZone());
  const prompt = findJournalPrompt(Number(promptId));
  const promptFields: Partial<JournalEntry> = prompt ? { kind: 'prompt', promptId: prompt.id } : {};
  const draft: EntryDraft = {
    entryId: random.generateId(),
    bookId: bookId || null,
    baseVersion: null,
    localDate: today,
    createdAt: now.toISOString(),
    entry: createJournalEntry(text, { ...accountValues.getValue(LAST_PAGE_STYLE), ...promptFields }),
    canvasStrokes: null,
    checkedText: text,
  };
  return date && isLocalDate(date) && date < today ? moveDraftToDate(draft, date, clock.getTimeZone()) : draft;
}

/** Writes nothing. Returns null when entryId names no page that the user wrote. Throws after a failed read. */
export function openDraft(dependencies: AttachmentDependencies, request: DraftRequest): EntryDraft | null {
  const { accountValues, recordStore, userId } = dependencies;

  if (request.entryId) {
    const record = recordStore.getRecord('journal_entry', request.entryId);
    const isEditable = record?.authorId === userId && record.state !== 'revision' && record.data.kind !== 'supporter';
    return (
      accountValues.getValue(defineDraftValue(request.entryId)) ?? (isEditable ? createDraftOfRecord(record) : null)
    );
  }

  const newDraft = createNewDraft(dependencies, request);
  if (request.date || request.tool) return newDraft;
  const unfinishedDraft = listDrafts(accountValues).find(({ baseVersion, bookId, entry }) => {
    const hasRequestedPrompt = newDraft.entry.promptId === null || entry.promptId === newDraft.entry.promptId;
    return baseVersion === null && bookId === newDraft.bookId && hasRequestedPrompt;
  });
  return unfinishedDraft ?? newDraft;
}
