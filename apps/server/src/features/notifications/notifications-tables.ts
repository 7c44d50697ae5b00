interface NotificationTable {
  id: string;
  userId: string;
  kind:
    'parent_note' | 'supporter_note' | 'join_request' | 'shared_entry' | 'contact_offer' | 'contact_offer_withdrawn';
  subjectId: string;
  createdAt: Date;
  readAt: Date | null;
}

export interface NotificationsTables {
  notifications: NotificationTable;
}
