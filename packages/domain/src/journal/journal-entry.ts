import type { Attachment } from '../attachments/index.ts';
import { createRichText, type RichText } from './rich-text.ts';

export const ENTRY_MAX_GRAPHEME_COUNT = 100_000;

export const ENTRY_KINDS = ['free', 'prompt', 'mood', 'supporter'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const PAPERS = ['lined', 'dotted', 'plain', 'kraft'] as const;
export type Paper = (typeof PAPERS)[number];

/** The Latin handwriting faces. Each Indic script has one face. */
export const HANDWRITING_FONTS = ['quick', 'neat', 'pen', 'marker'] as const;
export type HandwritingFont = (typeof HANDWRITING_FONTS)[number];

/** The content of a page. Its id, author, book and times are on the enclosing sync record. */
export interface JournalEntry {
  kind: EntryKind;
  promptId: number | null;
  body: RichText;
  font: HandwritingFont;
  paper: Paper;
  attachments: Attachment[];
  isFavorite: boolean;
  /** The signature of a kept supporter note; null for every other kind. */
  supporterName: string | null;
}

export function createJournalEntry(text: string, overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    kind: 'free',
    promptId: null,
    body: createRichText(text),
    font: 'quick',
    paper: 'lined',
    attachments: [],
    isFavorite: false,
    supporterName: null,
    ...overrides,
  };
}
