import type { DrawingStroke, Instant, JournalEntry, LocalDate, VersionVector } from '@wellness/domain';
import { defineValue, DRAFT_KEY_PREFIX, type ValueDefinition, type ValueStore } from '../../data/values/value-store';

const ENTRY_DRAFT_KEY_PREFIX = `${DRAFT_KEY_PREFIX}journal/`;

/** An unsaved page, or unsaved changes to one. It stays on this phone. */
export interface EntryDraft {
  /** For a new page, the id that it will be saved under, which makes saving twice harmless. */
  entryId: string;
  bookId: string | null;
  /** The version that the editor loaded, or null for a new page. */
  baseVersion: VersionVector | null;
  localDate: LocalDate;
  createdAt: Instant;
  entry: JournalEntry;
  /** The strokes on the open canvas. They become a file when it closes. */
  canvasStrokes: DrawingStroke[] | null;
  /** The text as of the last crisis check. Only sentences that differ from it are checked. */
  checkedText: string;
}

export function defineDraftValue(entryId: string): ValueDefinition<EntryDraft | null> {
  return defineValue<EntryDraft | null>(ENTRY_DRAFT_KEY_PREFIX + entryId, null);
}

/** Newest first. */
export function listDrafts(accountValues: ValueStore): EntryDraft[] {
  return accountValues
    .listKeys(ENTRY_DRAFT_KEY_PREFIX)
    .flatMap((key) => accountValues.getValue(defineDraftValue(key.slice(ENTRY_DRAFT_KEY_PREFIX.length))) ?? [])
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
