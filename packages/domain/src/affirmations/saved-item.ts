export const SAVED_ITEM_KINDS = ['affirmation', 'flashcard'] as const;

export interface SavedItem {
  kind: (typeof SAVED_ITEM_KINDS)[number];
  itemId: string;
  /** The text of a generated affirmation; null for bundled content, which itemId identifies. */
  text: string | null;
}

/** The id is deterministic, so saving one item on two phones yields one record. */
export function getSavedItemRecordId({ kind, itemId }: Pick<SavedItem, 'kind' | 'itemId'>): string {
  return `saved.${kind}.${itemId}`;
}
