export const CRISIS_CATEGORIES = [
  'suicidal_ideation',
  'self_harm',
  'abuse',
  'violence',
  'substance',
  'eating',
  'exam_despair',
  'bullying',
  'panic',
  'hopelessness',
  'other',
] as const;
export type CrisisCategory = (typeof CRISIS_CATEGORIES)[number];

export const CRISIS_SEVERITIES = ['low', 'high'] as const;
export type CrisisSeverity = (typeof CRISIS_SEVERITIES)[number];

export interface CrisisMatch {
  primaryCategory: CrisisCategory;
  categories: CrisisCategory[];
  severity: CrisisSeverity;
  /** True when the match that sets severity concerns the writer. Only the writer's own risk alerts automatically. */
  isOwnRisk: boolean;
}
