import type { RemindersPorts } from '../../ports/reminders-ports';
import { createNativeLocalNotifications } from './native-local-notifications';

export function createNativeRemindersPorts(): RemindersPorts {
  return { localNotifications: createNativeLocalNotifications() };
}
