/** 'undetermined' means that requestPermission can still show the system prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationTrigger = { type: 'daily'; hour: number; minute: number } | { type: 'once'; time: Date };

export interface LocalNotification {
  id: string;
  /** title and body appear on the lock screen, so they must reveal nothing about the user or the app's subject. */
  title: string;
  body: string;
  /** The route that a tap opens. Null only brings the app to the foreground. */
  path: string | null;
  trigger: NotificationTrigger;
}

export interface LocalNotifications {
  /** Creates or renames the channel that Android lists in its settings. */
  setChannelName(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Replaces a scheduled notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also removes delivered notifications and an unhandled tap. */
  cancelAllNotifications(): Promise<void>;
  /** Reports each tap once, including a tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
