import type { LocalNotifications } from './local-notifications';

export interface RemindersPorts {
  localNotifications: LocalNotifications;
}
