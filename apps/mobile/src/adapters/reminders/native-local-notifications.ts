import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotifications, NotificationPermission, NotificationTrigger } from '../../ports/local-notifications';

const CHANNEL_ID = 'reminders';

/** Android lets the user block a channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 reports status=denied before the first prompt, so only canAskAgain identifies a refusal.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

function toNativeTrigger(trigger: NotificationTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID }
    : { type: DATE, date: trigger.time, channelId: CHANNEL_ID };
}

export function createNativeLocalNotifications(): LocalNotifications {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  return {
    getPermission,

    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
        showBadge: false,
      });
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return (await getPermission()) === 'granted' ? 'granted' : 'denied';
    },

    async scheduleNotification({ id, title, body, path, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: path === null ? {} : { path } },
        trigger: toNativeTrigger(trigger),
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        const path = response?.notification.request.content.data?.path;
        if (typeof path !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(path);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
