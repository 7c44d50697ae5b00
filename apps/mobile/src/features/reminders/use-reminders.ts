import { useMutation } from '@tanstack/react-query';
import { useAccountServices, useServices } from '../../data/services-context';
import { useFormatters } from '../../i18n/use-formatters';
import { REMINDER_SETTINGS, type Reminder, type ReminderName } from './reminder-settings';
import { useReminderSchedule } from './use-reminder-schedule';

export type RemindersState = ReturnType<typeof useReminders>;

export function useReminders() {
  const { localNotifications } = useServices();
  const { formatClockTime } = useFormatters();
  const { accountValues } = useAccountServices();
  const { reminders, permission, isError, rescheduleReminders } = useReminderSchedule();

  const update = useMutation({
    async mutationFn({ name, ...change }: Partial<Reminder> & { name: ReminderName }) {
      if (change.isEnabled) {
        await localNotifications.requestPermission();
        await rescheduleReminders();
      }
      // The choice is stored after a refusal too, so it takes effect once the user allows notifications.
      const settings = accountValues.getValue(REMINDER_SETTINGS);
      accountValues.setValue(REMINDER_SETTINGS, { ...settings, [name]: { ...settings[name], ...change } });
    },
  });

  const hasEnabledReminder = reminders.some(({ isEnabled }) => isEnabled);
  return {
    reminders: reminders.map((reminder) => ({
      ...reminder,
      timeText: formatClockTime(reminder.hour, reminder.minute),
    })),
    isBlocked: permission === 'denied' || (permission === 'undetermined' && hasEnabledReminder),
    hasScheduleFailed: isError,
    hasUpdateFailed: update.isError,
    updateReminder: update.mutate,
    retrySchedule: () => void rescheduleReminders(),
  };
}
