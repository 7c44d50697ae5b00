import { findNoteTextError } from '../text/index.ts';
import type { Instant } from '../time/index.ts';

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

export function findSupporterNoteError(typedText: string): 'supporter_note_empty' | 'supporter_note_too_long' | null {
  const error = findNoteTextError(typedText);
  return error && `supporter_note_${error}`;
}
