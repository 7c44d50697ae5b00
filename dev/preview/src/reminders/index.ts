import type { LocalNotifications, NotificationPermission } from '@wellness/mobile/src/ports/local-notifications';
import type { RemindersPorts } from '@wellness/mobile/src/ports/reminders-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

const readPermission = () => readPreviewSetting<NotificationPermission>('notificationPermission', 'granted');

/** Records each call and delivers nothing. */
const previewLocalNotifications: LocalNotifications = {
  setChannelName: () => Promise.resolve(),
  getPermission: () => Promise.resolve(readPermission()),
  requestPermission: () => Promise.resolve(readPermission() === 'denied' ? 'denied' : 'granted'),
  scheduleNotification: (notification) =>
    readPreviewSetting('isNotificationSchedulerFailing', false)
      ? Promise.reject(new Error('isNotificationSchedulerFailing is set'))
      : Promise.resolve(recordPreviewEvent('scheduleNotification', notification)),
  cancelNotification: (id) => Promise.resolve(recordPreviewEvent('cancelNotification', id)),
  cancelAllNotifications: () => Promise.resolve(recordPreviewEvent('cancelAllNotifications')),
  subscribeToTaps(listener) {
    const launchPath = readPreviewSetting<string | null>('launchNotificationPath', null);
    if (launchPath !== null) listener(launchPath);
    return () => undefined;
  },
};

export function createPreviewRemindersPorts(): RemindersPorts {
  return { localNotifications: previewLocalNotifications };
}
