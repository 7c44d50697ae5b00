import type { RemindersPorts } from '../../src/ports/reminders-ports';

export function createFakeRemindersPorts() {
  return {} satisfies RemindersPorts;
}
