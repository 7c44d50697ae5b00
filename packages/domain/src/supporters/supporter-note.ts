import { countGraphemes } from '../text/index.ts';
import type { Instant } from '../time/index.ts';

export const SUPPORTER_NOTE_MAX_GRAPHEME_COUNT = 500;
/** One grapheme can be of any length. */
const MAX_CODE_UNIT_COUNT = SUPPORTER_NOTE_MAX_GRAPHEME_COUNT * 16;

/** The text is under note.openings in invite-message.json. */
export const SUPPORTER_NOTE_OPENINGS = ['admire', 'remember'] as const;

/** Has no text, so a note that is deleted unread never reaches the phone. */
export interface SupporterNoteSummary {
  id: string;
  /** The name on the invite. */
  authorName: string;
  createdAt: Instant;
}

export interface SupporterNote extends SupporterNoteSummary {
  text: string;
}

/** A browser submits line breaks as CRLF, and a journal entry cannot hold U+0000. */
export function normalizeSupporterNote(typedText: string): string {
  return typedText.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}

export function findSupporterNoteError(typedText: string): 'supporter_note_empty' | 'supporter_note_too_long' | null {
  const text = normalizeSupporterNote(typedText);
  if (text === '') return 'supporter_note_empty';
  const isTooLong = text.length > MAX_CODE_UNIT_COUNT || countGraphemes(text) > SUPPORTER_NOTE_MAX_GRAPHEME_COUNT;
  return isTooLong ? 'supporter_note_too_long' : null;
}
