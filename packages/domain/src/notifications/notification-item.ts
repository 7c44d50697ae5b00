export type NotificationKind =
  | 'parent_note'
  | 'supporter_note'
  | 'join_request'
  | 'join_approval'
  | 'shared_entry'
  | 'contact_offer'
  | 'contact_offer_withdrawn';

/** Holds no name and no text. */
export interface NotificationItem {
  id: string;
  kind: NotificationKind;
  /** The note, book or parent that the item is about. */
  subjectId: string;
}

export interface NotificationGroup extends Omit<NotificationItem, 'id'> {
  key: string;
  itemIds: string[];
}

/** The subjectId of these kinds is a book. */
const BOOK_KINDS: NotificationKind[] = ['join_request', 'join_approval', 'shared_entry'];

/** One group per kind, or per kind and book. A group has the position and subjectId of its first item. */
export function groupNotifications(items: NotificationItem[]): NotificationGroup[] {
  const groupByKey = new Map<string, NotificationGroup>();
  for (const { id, kind, subjectId } of items) {
    const key = BOOK_KINDS.includes(kind) ? `${kind}/${subjectId}` : kind;
    const group = groupByKey.get(key) ?? { key, kind, subjectId, itemIds: [] };
    group.itemIds.push(id);
    groupByKey.set(key, group);
  }
  return [...groupByKey.values()];
}
