import { CRISIS_CATEGORIES, type CrisisMatch } from './crisis-match.ts';

function compareUrgency(a: CrisisMatch, b: CrisisMatch): number {
  return (
    Number(b.severity === 'high') - Number(a.severity === 'high') ||
    Number(b.isOwnRisk) - Number(a.isOwnRisk) ||
    CRISIS_CATEGORIES.indexOf(a.primaryCategory) - CRISIS_CATEGORIES.indexOf(b.primaryCategory)
  );
}

/**
 * Keeps the categories of all matches, and the other fields of the most urgent one: the highest severity, then
 * the writer's own risk, then the order of CRISIS_CATEGORIES. Returns null when matches holds no match.
 */
export function mergeCrisisMatches(matches: readonly (CrisisMatch | null)[]): CrisisMatch | null {
  const sortedMatches = matches.filter((match) => match !== null).sort(compareUrgency);
  const [mostUrgentMatch] = sortedMatches;
  if (mostUrgentMatch === undefined) return null;
  const { primaryCategory, severity, isOwnRisk } = mostUrgentMatch;
  const categories = CRISIS_CATEGORIES.filter((category) =>
    sortedMatches.some((match) => match.categories.includes(category)),
  );
  return { primaryCategory, categories, severity, isOwnRisk };
}
