import type { NotificationItem } from '@wellness/domain';

/** A row exists until its user reads it. */
interface NotificationTable extends NotificationItem {
  userId: string;
  createdAt: Date;
}

export interface NotificationsTables {
  notifications: NotificationTable;
}
