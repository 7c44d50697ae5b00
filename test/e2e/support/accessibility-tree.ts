import { expect, type Page } from '@playwright/test';

/** Plain text has no role, so this looks for it in the accessibility tree, which is what a screen reader gets. */
export async function expectAccessibleText(page: Page, text: string, timeout?: number): Promise<void> {
  await expect.poll(() => page.ariaSnapshot(), { timeout }).toContain(text);
}
