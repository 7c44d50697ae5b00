import { useCalendars } from 'expo-localization';

/** The device's first day of the week: 0 for Sunday and 1 for Monday. */
export function useFirstWeekday(): number {
  // expo-localization numbers the weekdays from 1 for Sunday.
  return (useCalendars()[0].firstWeekday ?? 1) - 1;
}
