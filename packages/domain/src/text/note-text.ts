import { countGraphemes } from './text-length.ts';

/** For a parent's note and a supporter's. */
export const NOTE_MAX_GRAPHEME_COUNT = 500;
/** One grapheme can be of any length, so this bounds the size of a note and the cost of counting it. */
const MAX_CODE_UNIT_COUNT = NOTE_MAX_GRAPHEME_COUNT * 16;

/** A browser submits line breaks as CRLF, and a journal entry cannot hold U+0000. */
export function normalizeNoteText(typedText: string): string {
  return typedText.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim();
}

export function findNoteTextError(typedText: string): 'empty' | 'too_long' | null {
  const text = normalizeNoteText(typedText);
  if (text === '') return 'empty';
  return text.length > MAX_CODE_UNIT_COUNT || countGraphemes(text) > NOTE_MAX_GRAPHEME_COUNT ? 'too_long' : null;
}

export function appendNoteOpening(text: string, opening: string): string {
  return `${text.trimEnd()} ${opening} `.trimStart();
}
