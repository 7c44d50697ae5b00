import type { Page } from '@playwright/test';

/** Presses the buttons with these exact names, in order. */
export async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

export async function submitWorksheetText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await pressButtons(page, 'Next');
}
