import { createAccount, createSecondSession } from '../support/dev-api.ts';
import { openApp, openPath, setAirplaneMode, setDeviceValues } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAccessibleText } from './support/accessibility-tree.ts';
import { addContact, CRISIS_HEADING } from './support/crisis.ts';
import { answerQuestions, startScreening } from './support/screenings.ts';

test.describe('screenings', { tag: '@screenings' }, () => {
  test(
    'PHQ-9 with all answers 2 scores 18, in band 15–19, and is saved in history',
    { tag: '@acceptance-06' },
    async ({ page }) => {
      await openApp(page, { session: await createAccount(), path: '/screenings' });
      await page.getByRole('button', { name: 'Mood check' }).click();
      await startScreening(page);
      await answerQuestions(page, Array(9).fill('More than half the days'));

      // Item 9 is a risk answer, so help opens above the result.
      await expect(page.getByRole('heading', { name: CRISIS_HEADING })).toBeVisible();
      await page.getByRole('button', { name: 'Close' }).click();
      await expectAccessibleText(page, '18 of 27');
      await expectAccessibleText(page, '15–19 is a score range');

      await openPath(page, '/screenings/history');
      await expect(page.getByRole('button', { name: '18 of 27 · Moderately severe (15–\u206019)' })).toBeVisible();
    },
  );

  test('a screening completed offline appears on a second device', async ({ page, secondPage }) => {
    const session = await createAccount();
    await openApp(page, { session, path: '/screenings/who5', settings: { isAirplaneMode: true } });
    await startScreening(page);
    await answerQuestions(page, Array(5).fill('Most of the time'));
    await expect(page.getByText('80 of 100')).toBeVisible();

    const pushResponse = page.waitForResponse('**/v1/sync/push');
    await setAirplaneMode(page, false);
    await pushResponse;

    await openApp(secondPage, { session: await createSecondSession(session), path: '/screenings/history' });
    await expect(secondPage.getByRole('button', { name: '80 of 100' })).toBeVisible();
  });

  test('More answers replaces Next until the last answer is in view', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/screenings/who5' });
    await startScreening(page);
    await page.setViewportSize({ width: 390, height: 667 });
    await setDeviceValues(page, { textScale: 2 });
    await expect(page.getByRole('button', { name: 'Next' })).toBeHidden();

    await page.getByRole('button', { name: 'More answers' }).click();
    await expect(page.getByRole('radio', { name: 'At no time' })).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();
  });

  test('closing the PHQ-9 with a risk answer selected opens help', async ({ page }) => {
    await openApp(page, { session: await createAccount(), path: '/screenings/phq9' });
    await startScreening(page);
    await answerQuestions(page, Array(8).fill('Not at all'));
    await page.getByRole('radio', { name: 'Several days' }).click();
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('heading', { name: CRISIS_HEADING })).toBeVisible();
  });

  test('the PHQ-9 and the C-SSRS name the alerted contact before the first question', async ({ page }) => {
    const session = await createAccount();
    await addContact(session, { name: 'Kabir' });

    await openApp(page, { session, path: '/screenings/phq9' });
    await expect(page.getByText('Kabir').first()).toBeInViewport();
    await openPath(page, '/screenings/cssrs');
    await expect(page.getByText('Kabir').first()).toBeInViewport();
  });
});
