import { createAccount } from '../support/dev-api.ts';
import { openApp, openPath } from '../support/device.ts';
import { expect, test } from '../support/fixtures.ts';

test('a card reached by a swipe and saved is listed after a restart', { tag: '@flashcards' }, async ({ page }) => {
  const secondCardHeading = page.getByRole('heading', { name: 'Feelings come in waves.' });
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { session: await createAccount(), path: '/flashcards/big-feelings' });

  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 10 });
  await page.mouse.up();
  await expect(secondCardHeading).toBeVisible();
  await page.getByRole('button', { name: 'Save this card' }).click();

  await openPath(page, '/flashcards/saved');
  await expect(secondCardHeading).toBeVisible();
});
