import { getGraphemePrefix } from '../journal/grapheme-prefix.ts';
import type { SafetyPlanItem } from '../safety-plan/index.ts';

// These limits keep the summary for a counsellor on one page.
export const SUMMARY_MESSAGE_MAX_GRAPHEME_COUNT = 400;
export const SUMMARY_RESULT_COUNT_PER_TOOL = 4;
const PLAN_SECTION_MAX_LENGTH = 120;

/** Joins the leading items that fit. Only a first item that is too long by itself is cut. */
export function summarizeSafetyPlanItems(items: readonly SafetyPlanItem[]): { text: string; omittedCount: number } {
  const texts = items.map(({ text }) => text.replace(/\s+/g, ' '));
  while (texts.length > 1 && texts.join(' · ').length > PLAN_SECTION_MAX_LENGTH) texts.pop();
  const text = texts.join(' · ');
  const prefix = getGraphemePrefix(text, PLAN_SECTION_MAX_LENGTH);
  return { text: prefix === text ? text : `${prefix}…`, omittedCount: items.length - texts.length };
}
