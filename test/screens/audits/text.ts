import type { Page } from '@playwright/test';
import type { Language } from '../../../packages/domain/src/index.ts';
import { isLocaleString } from './locale-strings.ts';
import { measureTextNodes, type Box, type MeasuredText } from './measure-text.ts';

const MIN_OVERLAP_PX = 2;
/** An unfilled placeholder, a missing value, or a translation key such as `chat.limit.title`. */
const PLACEHOLDER_PATTERN = /\{\{|\bundefined\b|\bNaN\b|\[object|Invalid Date|^[a-z]\w*[.:]\w+\.\w{5,}$/;

function areBoxesOverlapping(first: Box, second: Box): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > MIN_OVERLAP_PX;
}

function listOverlaps(texts: MeasuredText[]): string[] {
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => first.visibleLines.some((a) => second.visibleLines.some((b) => areBoxesOverlapping(a, b))))
      .map((second) => `overlapping: ${first.text} / ${second.text}`),
  );
}

function listFaults({ text, isClipped, hasEllipsis, splitWords }: MeasuredText, language: Language): string[] {
  const faults = splitWords.map((word) => `split word: ${word}`);
  if (isClipped && !hasEllipsis) faults.push(`clipped: ${text}`);
  // A preview of the user's own writing may end in an ellipsis.
  if (isClipped && hasEllipsis && isLocaleString(text, language)) faults.push(`truncated: ${text}`);
  if (isLocaleString(text, 'en') && !isLocaleString(text, language)) faults.push(`untranslated: ${text}`);
  if (PLACEHOLDER_PATTERN.test(text)) faults.push(`placeholder: ${text}`);
  return faults;
}

/** Checks all rendered text, also where it is scrolled out of view. */
export async function listTextFaults(page: Page, language: Language): Promise<string[]> {
  const texts = await page.evaluate(measureTextNodes);
  return [...texts.flatMap((text) => listFaults(text, language)), ...listOverlaps(texts)];
}
