import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { useAccountValue } from '../../data/values/use-stored-value';
import type { NotificationPermission } from '../../ports/local-notifications';
import { getNextOccurrenceDay, REMINDER_NAMES, REMINDER_SETTINGS, type ReminderName } from './reminder-settings';

/**
 * Keeps the phone's daily triggers equal to the stored settings. Each reminder has a fixed id, so scheduling is
 * idempotent, and it repeats whenever the settings, the language or the time zone change.
 */
export function useReminderSchedule() {
  const { t, i18n } = useTranslation('reminders');
  const { localNotifications, clock } = useServices();
  const [settings] = useAccountValue(REMINDER_SETTINGS);
  const now = useCurrentTime();
  const timeZone = clock.getTimeZone();

  async function applyReminder(name: ReminderName, permission: NotificationPermission): Promise<void> {
    const { isEnabled, hour, minute } = settings[name];
    const id = `reminder-${name}`;
    if (!isEnabled) return localNotifications.cancelNotification(id);
    // iOS rejects a new trigger without permission. An existing trigger resumes when permission returns.
    if (permission !== 'granted') return;
    await localNotifications.scheduleNotification({
      id,
      title: t(`notifications.${name}.title`),
      body: t(`notifications.${name}.body`),
      path: '/check-in',
      trigger: { type: 'daily', hour, minute },
    });
  }

  const {
    data: permission,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['reminder-schedule', settings, i18n.language, timeZone],
    async queryFn({ signal }) {
      await localNotifications.setChannelName(t('channelName'));
      const currentPermission = await localNotifications.getPermission();
      // signal aborts after newer settings or a sign-out, which this run must not overwrite.
      if (!signal.aborted) await Promise.all(REMINDER_NAMES.map((name) => applyReminder(name, currentPermission)));
      return currentPermission;
    },
    placeholderData: keepPreviousData,
  });

  return {
    permission,
    isError,
    rescheduleReminders: refetch,
    reminders: REMINDER_NAMES.map((name) => ({
      ...settings[name],
      name,
      nextDay: getNextOccurrenceDay(settings[name], now, timeZone),
    })),
  };
}
