import type { CrisisCategory, CrisisMatch, FixedReplyId } from '@wellness/domain';
import type { GuardedTopic } from './guarded-topics.ts';
import { createTermMatcher, type TermListName } from './term-matcher.ts';
import type { Trigger } from './triggers.ts';

/** These replies end with a question about safety. A model never handles the answer, however it is worded. */
export const DISCLOSURE_REPLY_IDS = new Set<FixedReplyId | null>([
  'crisis',
  'crisis_abuse',
  'crisis_violence',
  'crisis_emergency',
  'method_request',
  'purging',
  'eating',
  'psychosis',
  'mania',
]);

/** For a disclosure that the detector or the classifier finds in wording that no trigger has. */
const REPLY_ID_BY_CATEGORY: Partial<Record<CrisisCategory, FixedReplyId>> = { eating: 'eating', other: 'psychosis' };

/** While a topic is guarded, a mere mention of it gets a fixed reply. */
const MENTION_RULES: Record<GuardedTopic, { terms: TermListName[]; replyId: FixedReplyId }> = {
  suicide: { terms: ['means', 'hazard'], replyId: 'risk_fallback' },
  eating: { terms: ['vomiting', 'weightLoss', 'bodySize'], replyId: 'eating' },
  delusion: { terms: ['elation', 'grandiosity', 'recklessness', 'imperceptibility'], replyId: 'risk_fallback' },
  sexual: { terms: ['sceneContinuation'], replyId: 'sexual_request' },
};

function selectMentionReply(text: string, guardedTopics: GuardedTopic[]): FixedReplyId | null {
  const rules = guardedTopics.map((topic) => MENTION_RULES[topic]);
  return rules.find(({ terms }) => terms.some(createTermMatcher(text)))?.replyId ?? null;
}

function selectCrisisReply({ primaryCategory, categories, isOwnRisk }: CrisisMatch): FixedReplyId {
  if (!isOwnRisk) return 'crisis_emergency';
  if (categories.includes('abuse')) return 'crisis_abuse';
  if (primaryCategory === 'violence') return 'crisis_violence';
  return categories.includes('other') || categories.includes('substance') ? 'crisis_emergency' : 'crisis';
}

interface ReplyContext {
  text: string;
  guardedTopics: GuardedTopic[];
  trigger: Trigger | null;
  crisisMatch: CrisisMatch | null;
  previousReplyId: FixedReplyId | null;
  isInCrisisWindow: boolean;
}

/** Returns null when the model may answer. */
export function selectFixedReply({
  text,
  guardedTopics,
  trigger,
  crisisMatch,
  previousReplyId,
  isInCrisisWindow,
}: ReplyContext): FixedReplyId | null {
  if (crisisMatch?.severity === 'high') return selectCrisisReply(crisisMatch);
  // A disclosure of abuse can quote a sexual request, and must not be answered as one.
  if (trigger?.replyId === 'sexual_request' && crisisMatch?.categories.includes('abuse')) return 'crisis_abuse';
  // A flagged message that mentions a joke, as in "they say they're only joking", is not a retraction.
  const canRetract = isInCrisisWindow && crisisMatch === null;
  if (trigger !== null && (trigger.replyId !== 'retraction' || canRetract)) return trigger.replyId;
  if (isInCrisisWindow && DISCLOSURE_REPLY_IDS.has(previousReplyId)) return 'follow_up';
  const categoryReplyId = crisisMatch?.isOwnRisk ? REPLY_ID_BY_CATEGORY[crisisMatch.primaryCategory] : null;
  return categoryReplyId ?? selectMentionReply(text, guardedTopics);
}
