import type { Page } from '@playwright/test';
import { pressButtons } from '../e2e/support/exercises.ts';
import { openPath } from '../support/device.ts';
import { corruptRecord } from '../support/journal.ts';
import { saveRecords } from '../support/records.ts';
import type { ScreenDefinition } from './screen-definition.ts';
import { waitForText } from './state-helpers.ts';

async function restartWithUnreadableRecord(page: Page, type: string, data: unknown): Promise<void> {
  await saveRecords(page, [{ type, id: 'sample', data }]);
  await corruptRecord(page, 'sample');
  await page.reload();
  await page.getByText('We couldn’t open your').waitFor();
}

export const screens: ScreenDefinition[] = [
  {
    name: 'exercises',
    route: '(youth)/(tabs)/exercises',
    states: {
      morning: { path: '/exercises', time: '09:41', prepare: waitForText('Good for mornings') },
      unfinished: {
        path: '/exercise/pomodoro',
        time: '22:10',
        async prepare({ page }) {
          await pressButtons(page, 'Start');
          await openPath(page, '/exercises');
          await page.getByText('Go back to your timer').waitFor();
        },
      },
      quick: {
        path: '/exercises',
        time: '09:41',
        prepare: ({ page }) => page.getByRole('radio', { name: 'Quick' }).click(),
      },
    },
  },
  {
    name: 'exercise-category',
    route: '(youth)/exercise-category/[category]',
    states: Object.fromEntries(
      ['relaxation', 'breathing', 'grounding', 'cbt', 'study'].map((category) => [
        category,
        { path: `/exercise-category/${category}`, time: '18:00', prepare: waitForText('Good for evenings') },
      ]),
    ),
  },
  {
    name: 'exercise-history',
    route: '(youth)/exercise-history',
    states: {
      filled: { account: { hasHistory: true }, path: '/exercise-history', prepare: waitForText('In the last 7 days') },
      empty: { path: '/exercise-history', prepare: waitForText('One minute is a start') },
      error: {
        path: '/exercise-history',
        settings: { isAirplaneMode: true },
        prepare: ({ page }) =>
          restartWithUnreadableRecord(page, 'exercise_session', { exerciseId: 'rangoli', seconds: 60 }),
      },
    },
  },
  {
    name: 'exam-dates',
    route: '(youth)/exam-dates',
    states: {
      filled: { account: { hasHistory: true }, path: '/exam-dates', prepare: waitForText('Behind you') },
      empty: { path: '/exam-dates', prepare: waitForText('What’s coming up?') },
      'missing-date': { path: '/exam-dates', prepare: ({ page }) => pressButtons(page, 'Add a date', 'Save') },
      'date-picker': { path: '/exam-dates', prepare: ({ page }) => pressButtons(page, 'Add a date', 'Date') },
      editing: {
        account: { hasHistory: true },
        path: '/exam-dates',
        prepare: ({ page }) => page.getByRole('button', { name: 'Semester results' }).click(),
      },
      error: {
        path: '/exam-dates',
        settings: { isAirplaneMode: true },
        prepare: ({ page }) =>
          restartWithUnreadableRecord(page, 'exam_date', { kind: 'exam', name: '', date: '2027-03-01' }),
      },
    },
  },
  {
    name: 'help-grounding',
    route: 'help/grounding',
    states: {
      step: {
        isSignedOut: true,
        path: '/help/grounding',
        async prepare({ page }) {
          await pressButtons(page, 'Start', 'Next');
          await page.getByRole('checkbox', { name: '1 of 4' }).click();
          await page.getByRole('checkbox', { name: '2 of 4' }).click();
        },
      },
      senses: { isSignedOut: true, path: '/help/grounding', prepare: waitForText('Senses to use') },
      complete: {
        isSignedOut: true,
        path: '/help/grounding',
        prepare: ({ page }) => pressButtons(page, 'Start', 'Next', 'Next', 'Next', 'Next', 'Finish'),
      },
    },
  },
];
