import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/services-context';
import { getExercisePath } from '../open-exercise';

/** Four focus rounds and the three breaks between them. */
const MAX_NOTIFICATION_COUNT = 7;

interface ExerciseNotification {
  time: Date;
  /** What starts at time. */
  next: 'focus' | 'break' | 'end' | 'window';
}

export type NotificationFailure = 'denied' | 'failed' | null;

export function useExerciseNotifications(exerciseId: string) {
  const { t } = useTranslation('exercises');
  const { clock, localNotifications } = useServices();
  const getNotificationId = (index: number) => `exercise.${exerciseId}.${index}`;

  async function ensurePermission(): Promise<boolean> {
    const permission = await localNotifications.getPermission();
    return (permission === 'undetermined' ? await localNotifications.requestPermission() : permission) === 'granted';
  }

  const { mutate, data, isError } = useMutation({
    // Mutations that share a scope run in order, so a quick pause and resume leaves the last schedule.
    scope: { id: `exercise-notifications/${exerciseId}` },
    async mutationFn(notifications: ExerciseNotification[]): Promise<NotificationFailure> {
      await Promise.all(
        Array.from({ length: MAX_NOTIFICATION_COUNT }, (_, index) =>
          localNotifications.cancelNotification(getNotificationId(index)),
        ),
      );
      if (notifications.length === 0) return null;
      if (!(await ensurePermission())) return 'denied';

      for (const [index, { time, next }] of notifications.entries()) {
        // The permission prompt can stay open past time, and iOS rejects a trigger in the past.
        if (time <= clock.getCurrentTime()) continue;
        await localNotifications.scheduleNotification({
          id: getNotificationId(index),
          title: t(`notifications.${next}.title`),
          body: t(`notifications.${next}.body`),
          path: getExercisePath(exerciseId),
          trigger: { type: 'once', time },
        });
      }
      return null;
    },
  });

  const notificationFailure: NotificationFailure = isError ? 'failed' : (data ?? null);
  return { replaceNotifications: mutate, notificationFailure };
}
