import type { Browser, CDPSession, ElementHandle, Page } from '@playwright/test';
import { createDevice } from '../support/device.ts';
import { collectUncaughtErrors } from '../support/fixtures.ts';

/** Covers the longest transition, and a layout that measures text before it positions it. */
const LAYOUT_DELAY_MS = 500;
/** The top inset, the header row and a gap. */
const CONTENT_TOP = 120;
const MIN_HIDDEN_HEIGHT = 40;
const MAX_FULL_LENGTH_HEIGHT = 6000;
/** A resize can add content, such as a hero that a short window omits, and then needs another. */
const MAX_RESIZE_COUNT = 3;

export interface CaptureDevice {
  page: Page;
  devTools: CDPSession;
  uncaughtErrors: string[];
}

export async function createCaptureDevice(browser: Browser): Promise<CaptureDevice> {
  const page = await createDevice(browser);
  return { page, devTools: await page.context().newCDPSession(page), uncaughtErrors: collectUncaughtErrors(page) };
}

/** Runs in the page. After a theme change, Chromium draws an ellipsis in its previous color until its text reflows. */
function reflowTruncatedText(): void {
  for (const element of document.querySelectorAll('[dir]')) {
    if (getComputedStyle(element).textOverflow === 'ellipsis') element.replaceChildren(...element.childNodes);
  }
}

/** Runs in the page. */
async function waitForAssets(): Promise<void> {
  for (const image of document.images) image.loading = 'eager';
  await Promise.allSettled([document.fonts.ready, ...[...document.images].map((image) => image.decode())]);
}

export async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(waitForAssets);
  await page.evaluate(reflowTruncatedText);
}

export async function scrollBelowHeader(page: Page, anchor: ElementHandle<HTMLElement | SVGElement>): Promise<void> {
  await anchor.evaluate((element, contentTop) => {
    // A scroll view starts below the header, or behind it on a screen with a hero.
    element.style.scrollMarginTop = '0';
    element.scrollIntoView();
    element.style.scrollMarginTop = `${Math.max(contentTop - element.getBoundingClientRect().top, 0)}px`;
    element.scrollIntoView();
  }, CONTENT_TOP);
  await waitForLayout(page);
}

/** Runs in the page. Returns how far the content at the centre of the screen, or of its sheet, can scroll. */
function getHiddenHeight(): number {
  const hiddenHeights = [0.5, 0.8]
    .map((fraction) => document.elementFromPoint(innerWidth / 2, innerHeight * fraction))
    .map((topElement) => {
      for (let element = topElement; element !== null; element = element.parentElement) {
        const isScrollable = getComputedStyle(element).overflowY === 'auto' || element === document.scrollingElement;
        if (isScrollable) return element.scrollHeight - element.clientHeight;
      }
      return 0;
    });
  return Math.max(...hiddenHeights);
}

async function lengthenViewport(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(getHiddenHeight);
  const viewport = page.viewportSize();
  if (viewport === null || hiddenHeight === 0) return;
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hiddenHeight, MAX_FULL_LENGTH_HEIGHT) });
  await waitForLayout(page);
}

/** Lengthens the viewport until nothing scrolls, and captures it. Does nothing when the content already fits. */
export async function captureFullLength(page: Page, path: string): Promise<void> {
  if ((await page.evaluate(getHiddenHeight)) < MIN_HIDDEN_HEIGHT) return;
  for (let index = 0; index < MAX_RESIZE_COUNT; index++) await lengthenViewport(page);
  await page.screenshot({ path });
}
