import {
  countGraphemes,
  ENTRY_MAX_GRAPHEME_COUNT,
  getPlainText,
  PHOTO_CAPTION_MAX_GRAPHEME_COUNT,
  type JournalEntry,
} from '@wellness/domain';
import type { AttachmentDependencies } from '../attachments/attachment-files';
import { queueAttachmentUploads } from '../attachments/file-index';
import type { EntryDraft } from './entry-draft';
import { LAST_PAGE_STYLE } from './open-draft';

export function isEntryEmpty({ body, attachments }: JournalEntry): boolean {
  return attachments.length === 0 && getPlainText(body).trim() === '';
}

export function countExcessGraphemes({ body }: JournalEntry): number {
  const text = getPlainText(body);
  // This runs on every keystroke, and a text has no more graphemes than code units.
  if (text.length <= ENTRY_MAX_GRAPHEME_COUNT) return 0;
  return Math.max(0, countGraphemes(text) - ENTRY_MAX_GRAPHEME_COUNT);
}

export function hasOverlongCaption({ attachments }: JournalEntry): boolean {
  return attachments.some(
    (attachment) =>
      attachment.kind === 'photo' && countGraphemes(attachment.caption) > PHOTO_CAPTION_MAX_GRAPHEME_COUNT,
  );
}

/** Writes draft to the journal. A page that was emptied goes to the trash with its former content. */
export function saveDraftAsRecord(
  { recordStore, accountValues }: AttachmentDependencies,
  { entryId, bookId, baseVersion, localDate, createdAt, entry }: EntryDraft,
): 'saved' | 'trashed' {
  const currentRecord = recordStore.getRecord('journal_entry', entryId);
  if (isEntryEmpty(entry)) {
    if (currentRecord) recordStore.trashRecord(entryId);
    return 'trashed';
  }

  if (baseVersion === null) accountValues.setValue(LAST_PAGE_STYLE, { paper: entry.paper, font: entry.font });
  queueAttachmentUploads(accountValues, entry.attachments);
  recordStore.saveRecord({
    type: 'journal_entry',
    id: entryId,
    bookId,
    localDate,
    createdAt,
    baseVersion: baseVersion ?? {},
    // The reader can change the favourite while a draft is waiting.
    data: { ...entry, isFavorite: (currentRecord?.data ?? entry).isFavorite },
  });
  return 'saved';
}
