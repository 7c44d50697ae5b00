import type { Page } from '@playwright/test';
import { CHECK_IN_ID, saveSampleCheckIn } from '../e2e/support/check-ins.ts';
import { openPath } from '../support/device.ts';
import { failStorage } from '../support/storage-failure.ts';
import type { ScreenDefinition } from './screen-definition.ts';

const LONG_NOTE =
  'Kabir took my notes again without asking, and then told everyone that I had lost them. I spent the whole lunch ' +
  'break searching, missed the bus, and got told off at home for being late. Nobody asked what had happened. I keep ' +
  'thinking of what I should have said to him, and it only makes it worse.';

const clickButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function fillCheckIn(page: Page, moodName = 'Anxious') {
  await clickButton(page, moodName);
  await page.getByRole('checkbox', { name: 'Exams' }).click();
  await page.getByRole('checkbox', { name: 'Sleep' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Physics mock on Monday and I keep rereading the same page');
}

async function openSavedCheckIn(page: Page) {
  await saveSampleCheckIn(page, { mood: 'calm', tags: ['friends'], note: 'Chai with Zoya after class' });
  await openPath(page, `/check-in?id=${CHECK_IN_ID}`);
}

export const screens: ScreenDefinition[] = [
  {
    name: 'check-in',
    route: '(youth)/check-in',
    states: {
      picker: { path: '/check-in', prepare: ({ page }) => page.getByText('How are you, really?').waitFor() },
      'past-day': {
        path: '/check-in?date=2026-11-03',
        hasMotion: true,
        prepare: ({ page }) => page.getByText('How were you, really?').waitFor(),
      },
      missing: {
        path: '/check-in?id=unknown',
        prepare: ({ page }) => page.getByText('This check-in is gone').waitFor(),
      },
    },
  },
  {
    name: 'check-in-details',
    route: '(youth)/check-in',
    states: {
      filled: { path: '/check-in', prepare: ({ page }) => fillCheckIn(page) },
      empty: { path: '/check-in', hasMotion: true, prepare: ({ page }) => clickButton(page, 'Happy') },
      date: {
        path: '/check-in',
        prepare: ({ page }) => clickButton(page, 'Okay').then(() => clickButton(page, 'Today')),
      },
      'note-too-long': {
        path: '/check-in',
        async prepare({ page }) {
          await clickButton(page, 'Angry');
          await page.getByRole('textbox', { name: 'Note' }).fill(LONG_NOTE);
          await page.getByText('Too long').scrollIntoViewIfNeeded();
        },
      },
      draft: {
        path: '/check-in',
        async prepare({ page }) {
          await fillCheckIn(page, 'Sad');
          await page.reload();
          await page.getByText('Here’s the note you didn’t finish.').waitFor();
        },
      },
      'save-failed': {
        path: '/check-in',
        async prepare({ page }) {
          await fillCheckIn(page, 'Tired');
          await failStorage(page, 'setItem', '/check_in/');
          await clickButton(page, 'Save check-in');
          await page.getByRole('alert').waitFor();
        },
      },
      edit: { path: '/', prepare: ({ page }) => openSavedCheckIn(page) },
      delete: {
        path: '/',
        prepare: ({ page }) => openSavedCheckIn(page).then(() => clickButton(page, 'Delete check-in')),
      },
    },
  },
];
