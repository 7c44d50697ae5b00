import type { InvitePreview } from '../invites/index.ts';
import type { SupporterNote, SupporterNoteSummary } from './supporter-note.ts';

interface NoteParams {
  noteId: string;
}

export interface SupportersApi {
  'GET /v1/note-links/:token': { params: { token: string }; response: InvitePreview };
  /** Repeating a request with the same text succeeds, and creates no second note. */
  'POST /v1/note-links/:token': { params: { token: string }; body: { text: string }; response: void };
  /** The notes that await the owner's decision, oldest first. */
  'GET /v1/supporter-notes': { response: { notes: SupporterNoteSummary[] } };
  'GET /v1/supporter-notes/:noteId': { params: NoteParams; response: SupporterNote };
  /** Turns the note into a journal entry whose id is noteId. */
  'POST /v1/supporter-notes/:noteId/approval': { params: NoteParams; response: void };
  'DELETE /v1/supporter-notes/:noteId': { params: NoteParams; response: void };
}

export const SUPPORTERS_ERROR_STATUS = {
  supporter_note_empty: 400,
  supporter_note_too_long: 400,
} as const;
