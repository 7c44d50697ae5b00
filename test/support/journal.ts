import type { Page } from '@playwright/test';
import { createJournalEntry, type JournalEntry } from '../../packages/domain/src/index.ts';
import { listPreviewEvents } from './device.ts';
import { expect } from './fixtures.ts';

/** Fractions of the width and height of the book's page. */
type PagePoint = [x: number, y: number];

export function createEntryInput(id: string, localDate: string, text: string, overrides: Partial<JournalEntry> = {}) {
  const createdAt = `${localDate}T18:40:00+05:30`;
  return { type: 'journal_entry', id, localDate, createdAt, data: createJournalEntry(text, overrides) };
}

/** Drags until the turning page has been captured, and leaves the pointer down. */
export async function dragPage(page: Page, from: PagePoint, to: PagePoint): Promise<void> {
  const box = await page.getByTestId('page-turner').boundingBox();
  const captureCount = (await listPreviewEvents(page, 'captureView')).length;
  await page.mouse.move(box.x + from[0] * box.width, box.y + from[1] * box.height);
  await page.mouse.down();
  await page.mouse.move(box.x + to[0] * box.width, box.y + to[1] * box.height, { steps: 12 });
  await expect.poll(() => listPreviewEvents(page, 'captureView')).toHaveLength(captureCount + 1);
}

/** Returns a function that restores the stored value. */
export async function corruptRecord(page: Page, id: string): Promise<() => Promise<void>> {
  const item = await page.evaluate((recordId) => {
    const key = Object.keys(localStorage).find((storageKey) => storageKey.includes(`/${recordId}/`));
    const value = localStorage.getItem(key);
    localStorage.setItem(key, '{');
    return { key, value };
  }, id);
  return () => page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
}
