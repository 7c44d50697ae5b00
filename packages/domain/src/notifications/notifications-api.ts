import type { NotificationItem } from './notification-item.ts';

export const NOTIFICATION_MAX_ITEM_COUNT = 200;

export interface NotificationsApi {
  /** Unread items, newest first. */
  'GET /v1/notifications': { response: { items: NotificationItem[] } };
  'POST /v1/notifications/read': { body: { itemIds: string[] }; response: void };
}

export const NOTIFICATIONS_ERROR_STATUS = {} as const;
