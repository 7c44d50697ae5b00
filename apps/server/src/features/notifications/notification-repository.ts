import { NOTIFICATION_MAX_ITEM_COUNT, type NotificationItem } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';

export function listNotifications(executor: Executor, userId: string): Promise<NotificationItem[]> {
  return executor
    .selectFrom('notifications')
    .select(['id', 'kind', 'subjectId'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(NOTIFICATION_MAX_ITEM_COUNT)
    .execute();
}

/** itemIds must not be empty. */
export async function deleteNotificationsById(executor: Executor, userId: string, itemIds: string[]): Promise<void> {
  await executor.deleteFrom('notifications').where('userId', '=', userId).where('id', 'in', itemIds).execute();
}

/** For items whose subject no longer exists. */
export async function deleteNotifications(
  executor: Executor,
  filter: { userId: string; kind?: NotificationItem['kind']; subjectId?: string },
): Promise<void> {
  await executor
    .deleteFrom('notifications')
    .where((builder) => builder.and(filter))
    .execute();
}

export async function deleteNotificationsBefore(executor: Executor, time: Date): Promise<void> {
  await executor.deleteFrom('notifications').where('createdAt', '<', time).execute();
}
