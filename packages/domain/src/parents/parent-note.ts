import { countGraphemes } from '../text/index.ts';
import type { Instant } from '../time/index.ts';

export const PARENT_NOTE_MAX_GRAPHEME_COUNT = 500;
/** One grapheme can be of any length, so this bounds the size of a note and the cost of counting it. */
const MAX_CODE_UNIT_COUNT = PARENT_NOTE_MAX_GRAPHEME_COUNT * 16;

/** The text is under note.openings in consent-message.json. */
export const PARENT_NOTE_OPENINGS = ['thinking', 'missing', 'proud'] as const;

export interface ParentNote {
  id: string;
  text: string;
  authorName: string;
  createdAt: Instant;
}

export function findParentNoteError(text: string): 'parent_note_empty' | 'parent_note_too_long' | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'parent_note_empty';
  const isTooLong =
    trimmedText.length > MAX_CODE_UNIT_COUNT || countGraphemes(trimmedText) > PARENT_NOTE_MAX_GRAPHEME_COUNT;
  return isTooLong ? 'parent_note_too_long' : null;
}

export function appendNoteOpening(text: string, opening: string): string {
  return `${text.trimEnd()} ${opening} `.trimStart();
}
