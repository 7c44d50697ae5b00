import { test as baseTest, expect, type Page } from '@playwright/test';
import { createDevice } from './device.ts';

interface Fixtures {
  /** Another phone, in its own browser context. */
  secondPage: Page;
}

/** The returned array grows with each error. */
export function collectUncaughtErrors(page: Page): string[] {
  const uncaughtErrors: string[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isNetworkError = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkError) console.error(`[browser] ${message.text().slice(0, 600)}`);
  });
  return uncaughtErrors;
}

/** A test also fails when its page throws an uncaught error. */
export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, runTest) => {
    const uncaughtErrors = collectUncaughtErrors(page);
    await runTest(page);
    expect(uncaughtErrors).toEqual([]);
  },

  secondPage: async ({ browser }, runTest) => {
    const page = await createDevice(browser);
    await runTest(page);
    await page.context().close();
  },
});

export { expect };
