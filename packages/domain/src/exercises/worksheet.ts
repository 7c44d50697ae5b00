import { countGraphemes } from '../text/index.ts';

export const WORKSHEET_FIELD_MAX_GRAPHEME_COUNT = 2000;

export type WorksheetField = { id: string } & (
  | { kind: 'text'; isOptional?: boolean }
  | { kind: 'choices'; optionIds: readonly string[] }
  | { kind: 'rating' }
  /** Assigns each line of the text field sourceId to one of optionIds. */
  | { kind: 'sort'; sourceId: string; optionIds: readonly string[] }
  /** Offers to postpone the remaining fields to a time of day. */
  | { kind: 'schedule' }
);

export interface WorksheetAnswers {
  textByFieldId: Record<string, string>;
  optionIdsByFieldId: Record<string, string[]>;
  ratingByFieldId: Record<string, number>;
  /** A list, because a line that the user typed, such as "constructor", is not a safe object key. */
  sortedLines: { line: string; optionId: string }[];
}

export const EMPTY_WORKSHEET_ANSWERS: WorksheetAnswers = {
  textByFieldId: {},
  optionIdsByFieldId: {},
  ratingByFieldId: {},
  sortedLines: [],
};

/** Returns only what the user typed, with one field after another. */
export function getWorksheetText({ textByFieldId }: WorksheetAnswers): string {
  return Object.values(textByFieldId).join('\n').trim();
}

/** Returns the distinct, non-empty lines of a text field, each with the option that it was sorted into. */
export function listWorksheetLines(
  { textByFieldId, sortedLines }: WorksheetAnswers,
  fieldId: string,
): { line: string; optionId: string | null }[] {
  const lines = (textByFieldId[fieldId] ?? '').split('\n').map((line) => line.trim());
  return [...new Set(lines)]
    .filter((line) => line !== '')
    .map((line) => ({ line, optionId: sortedLines.find((sorted) => sorted.line === line)?.optionId ?? null }));
}

/** Only text can be invalid. Every other field may be skipped. */
export function validateWorksheetField(field: WorksheetField, answers: WorksheetAnswers): 'empty' | 'tooLong' | null {
  if (field.kind !== 'text') return null;
  const text = answers.textByFieldId[field.id] ?? '';
  if (countGraphemes(text) > WORKSHEET_FIELD_MAX_GRAPHEME_COUNT) return 'tooLong';
  return text.trim() === '' && !field.isOptional ? 'empty' : null;
}
