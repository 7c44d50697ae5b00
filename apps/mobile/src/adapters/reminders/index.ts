import type { RemindersPorts } from '../../ports/reminders-ports';

export function createNativeRemindersPorts(): RemindersPorts {
  return {};
}
