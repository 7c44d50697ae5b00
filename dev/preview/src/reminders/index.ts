import type { RemindersPorts } from '@wellness/mobile/src/ports/reminders-ports';

export function createPreviewRemindersPorts(): RemindersPorts {
  return {};
}
