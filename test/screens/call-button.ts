import { expect } from '@playwright/test';
import { waitForLayout } from './capture-device.ts';
import type { StateContext } from './screen-definition.ts';

/** Fails the state unless its first control that shows a phone number is wholly in view, without scrolling. */
export async function expectCallButtonInView({ page }: StateContext): Promise<void> {
  if (await page.getByRole('dialog').isVisible()) return;
  await waitForLayout(page);
  const callButton = page.getByRole('button').or(page.getByRole('link')).filter({ hasText: /\d{3}/ }).first();
  await expect.soft(callButton).toBeInViewport({ ratio: 0.99, timeout: 1000 });
}
