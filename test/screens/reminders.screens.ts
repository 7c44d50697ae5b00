import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import { waitForText } from './state-helpers.ts';

function createSheetState(switchNames: string[], finishPreparing: ScreenState['prepare']): ScreenState {
  return {
    path: '/you',
    time: '09:41',
    async prepare({ page, session }) {
      await page.getByRole('button', { name: 'Reminders' }).click();
      for (const name of switchNames) await page.getByRole('switch', { name }).click();
      await finishPreparing({ page, session });
    },
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'reminders',
    route: '(youth)/(tabs)/you',
    states: {
      enabled: createSheetState(['Morning reminder', 'Evening reminder'], waitForText('Next: today')),
      disabled: createSheetState([], waitForText('Morning reminder')),
      'time-picker': createSheetState(['Evening reminder'], ({ page }) =>
        page.getByRole('button', { name: 'Evening time' }).click(),
      ),
      denied: {
        ...createSheetState(['Morning reminder'], waitForText('Notifications are off')),
        settings: { notificationPermission: 'denied' },
      },
      error: {
        ...createSheetState(['Morning reminder'], waitForText('couldn’t set the reminder')),
        settings: { isNotificationSchedulerFailing: true },
      },
    },
  },
];
