import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '../../src/ports/local-notifications';
import type { RemindersPorts } from '../../src/ports/reminders-ports';

class FakeLocalNotifications implements LocalNotifications {
  readonly scheduledById = new Map<string, LocalNotification>();
  permission: NotificationPermission = 'undetermined';
  private tapListener: ((path: string) => void) | null = null;
  private unhandledTapPath: string | null = null;

  async setChannelName(): Promise<void> {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledById.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    this.scheduledById.clear();
  }

  subscribeToTaps(listener: (path: string) => void): () => void {
    this.tapListener = listener;
    if (this.unhandledTapPath !== null) listener(this.unhandledTapPath);
    this.unhandledTapPath = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Before the app renders, this is the tap that launches it. */
  tapNotification(path: string): void {
    if (this.tapListener === null) this.unhandledTapPath = path;
    else this.tapListener(path);
  }
}

export function createFakeRemindersPorts() {
  return { localNotifications: new FakeLocalNotifications() } satisfies RemindersPorts;
}
