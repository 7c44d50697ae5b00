import { saveSampleCheckIn, selectMood } from '../e2e/support/check-ins.ts';
import { createFamily, sendNote } from '../e2e/support/families.ts';
import { failStorage } from '../support/storage-failure.ts';
import type { ScreenDefinition } from './screen-definition.ts';
import { disableTimers, TOAST_DURATION_MS } from './state-helpers.ts';

const FIRST_SYNC_TIMEOUT_MS = 3000;

export const screens: ScreenDefinition[] = [
  {
    name: 'home',
    route: '(youth)/(tabs)/index',
    states: {
      morning: {
        account: { age: 16, hasHistory: true },
        async path({ session }) {
          await sendNote(await createFamily({ child: session }), 'Proud of you, whatever the marks say.');
          return '/';
        },
        time: '07:41',
        prepare: ({ page }) => page.getByText('Proud of you, whatever the marks say.').waitFor(),
      },
      'long-name': {
        account: { displayName: 'Venkata Lakshmi Narasimha Subramanian' },
        path: '/',
        time: '14:05',
        prepare: ({ page }) => page.getByText('How are you right now?').waitFor(),
      },
      'other-script': {
        account: { displayName: 'மீனாட்சி' },
        path: '/',
        time: '07:41',
        prepare: ({ page }) => page.getByText('How are you right now?').waitFor(),
      },
      'saved-offline': {
        path: '/',
        time: '18:20',
        settings: { isAirplaneMode: true },
        async prepare({ page }) {
          await disableTimers(page, TOAST_DURATION_MS);
          await selectMood(page, 'Grateful');
          await page.getByRole('button', { name: 'Save check-in' }).click();
          await page.getByText('Saved on this phone for now').waitFor();
        },
      },
      'checked-in': {
        path: '/',
        time: '21:30',
        async prepare({ page }) {
          await saveSampleCheckIn(page);
          await page.getByText('Exams · Sleep').waitFor();
        },
      },
      loading: {
        path: ({ page }) => page.route('**/v1/sync/pull', () => undefined).then(() => '/'),
        time: '18:20',
        async prepare({ page }) {
          await disableTimers(page, FIRST_SYNC_TIMEOUT_MS);
          await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
        },
      },
      'read-error': {
        path: '/',
        time: '07:41',
        async prepare({ page }) {
          await failStorage(page, 'getItem', '/check_in/');
          await saveSampleCheckIn(page);
          await page.getByText('We couldn’t open your check-ins').waitFor();
        },
      },
    },
  },
];
