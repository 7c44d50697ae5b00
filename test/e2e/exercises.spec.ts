import { createAccount, createSecondSession } from '../support/dev-api.ts';
import { listPreviewEvents, openApp, openPath, setAirplaneMode } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButtons, submitWorksheetText } from './support/exercises.ts';

const EXERCISE_RUNS = [
  { id: 'physiological-sigh', title: 'Physiological sigh', complete: (page) => page.clock.fastForward('00:30') },
  {
    id: 'five-senses',
    title: '5-4-3-2-1',
    complete: (page) => pressButtons(page, 'Next', 'Next', 'Next', 'Next', 'Finish'),
  },
  {
    id: 'brain-dump',
    title: 'Brain dump',
    async complete(page) {
      await submitWorksheetText(page, 'Finish the lab record');
      await pressButtons(page, 'Next', 'Next', 'Finish');
    },
  },
  { id: 'just-start', title: 'Just start', complete: (page) => page.clock.fastForward('05:00') },
  {
    id: 'friendship-cards',
    title: 'Friends and feeds',
    complete: (page) => pressButtons(page, ...Array(4).fill('Next card'), 'Finish'),
  },
  {
    id: 'rain-sounds',
    title: 'Rain sounds',
    async complete(page) {
      await expect.poll(() => listPreviewEvents(page, 'playLoop')).toContainEqual({ durationSeconds: 17 });
      await page.clock.fastForward('15:00');
    },
  },
];

test(
  'one exercise per player, done offline with an expired token, reaches a second device',
  { tag: '@exercises' },
  async ({ page, secondPage }) => {
    test.slow();
    const session = await createAccount();
    await page.clock.install();
    await openApp(page, {
      session: { ...session, tokens: { ...session.tokens, accessToken: 'expired' } },
      path: '/exercises',
      settings: { isAirplaneMode: true },
    });

    for (const { id, complete } of EXERCISE_RUNS) {
      await openPath(page, `/exercise/${id}`);
      await pressButtons(page, 'Start');
      await complete(page);
      await expect(page.getByText('How do you feel now?')).toBeVisible();
    }

    await openPath(page, '/backup');
    await setAirplaneMode(page, false);
    await expect(page.getByRole('heading', { name: 'Everything is backed up' })).toBeVisible();
    await openApp(secondPage, { session: await createSecondSession(session), path: '/exercise-history' });
    for (const { title } of EXERCISE_RUNS) await expect(secondPage.getByRole('button', { name: title })).toBeVisible();
  },
);

test('Home follows a results date that the user enters', { tag: '@exercises' }, async ({ page }) => {
  await page.clock.setSystemTime('2027-01-08T18:00:00+05:30');
  await openApp(page, { session: await createAccount(), path: '/exam-dates' });
  await pressButtons(page, 'Add a date');
  await page.getByRole('radio', { name: 'Results' }).click();
  await page.getByRole('textbox').fill('Boards');
  await pressButtons(page, 'Date');
  await page.getByLabel(/Saturday.*\b9\b/).click();
  await pressButtons(page, 'Save', 'Back');

  await expect(page.getByRole('button', { name: /^Boards, .*, Tomorrow$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Results day' })).toBeVisible();
});
