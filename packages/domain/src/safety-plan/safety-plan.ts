export const SAFETY_PLAN_ITEM_MAX_GRAPHEME_COUNT = 500;
export const SAFETY_PLAN_STEP_MAX_ITEM_COUNT = 30;

export interface SafetyPlan {
  warningSigns: string[];
  copingStrategies: string[];
  distractions: string[];
  supportPeople: string[];
  professionals: string[];
  environmentSteps: string[];
  reasonsForLiving: string[];
}
