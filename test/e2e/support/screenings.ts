import type { Page } from '@playwright/test';

export async function startScreening(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Start', exact: true }).click();
}

/** Selects and confirms one answer for each question in turn. */
export async function answerQuestions(page: Page, answerLabels: string[]): Promise<void> {
  for (const name of answerLabels) {
    await page.getByRole('radio', { name, exact: true }).click();
    await page.getByRole('button', { name: /^(Next|See my result)$/ }).click();
  }
}
