import type { RemindersPorts } from '../../ports/reminders-ports';

/** The next person to use a shared phone must not receive this account's reminders or timers. */
export function cancelAllNotifications({ localNotifications }: RemindersPorts): Promise<void> {
  return localNotifications.cancelAllNotifications();
}
