export function ReminderEffects() {
  return null;
}
