import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../data/services-context';
import { getAudience } from '../../data/session/audience';
import { useOnForeground } from '../../data/use-on-foreground';
import { useReminderSchedule } from './use-reminder-schedule';

/** Keeps reminders scheduled, and opens the route of any tapped notification. */
export function ReminderEffects() {
  const { localNotifications, sessionManager } = useServices();
  const { rescheduleReminders } = useReminderSchedule();

  // The permission and the time zone can change while the app is in the background.
  useOnForeground(() => void rescheduleReminders());

  useEffect(() => localNotifications.subscribeToTaps((path) => router.navigate(path)), [localNotifications]);

  // Revoked consent closes the check-in without ending the session.
  useEffect(
    () =>
      sessionManager.store.subscribe((state) => {
        if (getAudience(state) === 'pending_consent') void localNotifications.cancelAllNotifications();
      }),
    [sessionManager, localNotifications],
  );

  return null;
}
