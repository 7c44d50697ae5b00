import { findNoteTextError } from '../text/index.ts';
import type { Instant } from '../time/index.ts';

/** The text is under note.openings in consent-message.json. */
export const PARENT_NOTE_OPENINGS = ['thinking', 'missing', 'proud'] as const;

export interface ParentNote {
  id: string;
  text: string;
  authorName: string;
  createdAt: Instant;
}

export function findParentNoteError(typedText: string): 'parent_note_empty' | 'parent_note_too_long' | null {
  const error = findNoteTextError(typedText);
  return error && `parent_note_${error}`;
}
