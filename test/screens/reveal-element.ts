import type { ElementHandle, Page } from '@playwright/test';
import { waitForLayout } from './capture-device.ts';

/** Scrolls by the smallest distance that shows all of subject. */
export async function revealElement(page: Page, subject: ElementHandle<HTMLElement | SVGElement>): Promise<void> {
  await subject.evaluate((element) => {
    element.style.scrollMarginBlock = '32px';
    element.scrollIntoView({ block: 'nearest' });
  });
  await waitForLayout(page);
}
