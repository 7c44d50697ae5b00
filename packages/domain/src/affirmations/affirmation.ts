import { countDaysBetween, type LocalDate } from '../time/index.ts';

export const AFFIRMATION_CATEGORIES = [
  'calm',
  'self_worth',
  'study',
  'courage',
  'rest',
  'friendship',
  'family',
  'hope',
] as const;
export type AffirmationCategory = (typeof AFFIRMATION_CATEGORIES)[number];

/** locales/<language>/affirmation-texts.json numbers the texts of each category from 1 to this count. */
const BUNDLED_COUNT_PER_CATEGORY = 12;

export interface GeneratedAffirmation {
  id: string;
  date: LocalDate;
  category: AffirmationCategory;
  text: string;
  isAiGenerated: true;
}

interface AffirmationSelection {
  category: AffirmationCategory;
  /** The key of the bundled text that applies when no generated one is available. */
  bundledId: string;
}

/** Takes chosenCategories in turn, one a day, and repeats no text until all are used. An empty list means all. */
export function selectDailyAffirmation(
  date: LocalDate,
  chosenCategories: readonly AffirmationCategory[],
): AffirmationSelection {
  const knownCategories = AFFIRMATION_CATEGORIES.filter((category) => chosenCategories.includes(category));
  const categories = knownCategories.length > 0 ? knownCategories : AFFIRMATION_CATEGORIES;
  const dayIndex = Math.abs(countDaysBetween('1970-01-01', date));
  const category = categories[dayIndex % categories.length] as AffirmationCategory;
  const textIndex = Math.floor(dayIndex / categories.length) % BUNDLED_COUNT_PER_CATEGORY;
  return { category, bundledId: `${category}.${textIndex + 1}` };
}
