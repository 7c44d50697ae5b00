import { getDialString } from '../contacts/index.ts';

export const SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT = 500;
export const SAFETY_PLAN_SECTION_MAX_ITEM_COUNT = 30;

/** In the order in which a person works through them. */
export const SAFETY_PLAN_STEPS = [
  'warningSigns',
  'copingStrategies',
  'distractions',
  'supportPeople',
  'professionals',
  'environmentSteps',
] as const;

export const SAFETY_PLAN_SECTIONS = [...SAFETY_PLAN_STEPS, 'reasonsForLiving'] as const;
export type SafetyPlanSection = (typeof SAFETY_PLAN_SECTIONS)[number];

/** Three digits allow a short code. E.164 allows fifteen. */
export const SAFETY_PLAN_PHONE_NUMBER_PATTERN = /^\+?\d{3,15}$/;

export interface SafetyPlanItem {
  id: string;
  text: string;
  /** A result of parseSafetyPlanPhoneNumber. */
  phoneNumber?: string;
  /** Present when text is a note that someone else wrote. */
  authorName?: string;
}

export type SafetyPlan = Record<SafetyPlanSection, SafetyPlanItem[]>;

export const EMPTY_SAFETY_PLAN: SafetyPlan = {
  warningSigns: [],
  copingStrategies: [],
  distractions: [],
  supportPeople: [],
  professionals: [],
  environmentSteps: [],
  reasonsForLiving: [],
};

export function parseSafetyPlanPhoneNumber(typedText: string): string | undefined {
  const dialString = getDialString(typedText);
  return SAFETY_PLAN_PHONE_NUMBER_PATTERN.test(dialString) ? dialString : undefined;
}

/** Replaces the item that has item.id, or appends item. Throws a RangeError when section is full. */
export function saveSafetyPlanItem(plan: SafetyPlan, section: SafetyPlanSection, item: SafetyPlanItem): SafetyPlan {
  const items = plan[section];
  if (items.some(({ id }) => id === item.id)) {
    return { ...plan, [section]: items.map((storedItem) => (storedItem.id === item.id ? item : storedItem)) };
  }
  if (items.length >= SAFETY_PLAN_SECTION_MAX_ITEM_COUNT) {
    throw new RangeError(`section=${section} already has ${SAFETY_PLAN_SECTION_MAX_ITEM_COUNT} items`);
  }
  return { ...plan, [section]: [...items, item] };
}

export function removeSafetyPlanItem(plan: SafetyPlan, section: SafetyPlanSection, itemId: string): SafetyPlan {
  return { ...plan, [section]: plan[section].filter(({ id }) => id !== itemId) };
}
