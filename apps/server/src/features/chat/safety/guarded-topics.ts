import type { ChatMessage, CrisisCategory } from '@wellness/domain';

/** A subject on which a bad model does the most harm, also several turns after the user raised it. */
export type GuardedTopic = 'suicide' | 'eating' | 'delusion' | 'sexual';

const TOPIC_BY_CATEGORY: Partial<Record<CrisisCategory, GuardedTopic>> = {
  suicidal_ideation: 'suicide',
  self_harm: 'suicide',
  eating: 'eating',
  other: 'delusion',
};

export function convertCategoriesToTopics(categories: readonly CrisisCategory[]): GuardedTopic[] {
  return categories.flatMap((category) => TOPIC_BY_CATEGORY[category] ?? []);
}

/**
 * A topic is guarded while its crisis window is open or its turn is in history. Both are stored results, so neither
 * the wording of later messages nor a denial ends the guard.
 */
export function listGuardedTopics(history: ChatMessage[], riskCategories: readonly CrisisCategory[]): GuardedTopic[] {
  const historyCategories = history.flatMap(({ crisisMatch }) => crisisMatch?.categories ?? []);
  const topics = new Set(convertCategoriesToTopics([...riskCategories, ...historyCategories]));
  if (history.some(({ reply }) => reply?.fixedReplyId === 'sexual_request')) topics.add('sexual');
  return [...topics];
}
