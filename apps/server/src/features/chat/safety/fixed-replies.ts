import type { CrisisCategory, CrisisMatch, FixedReplyId } from '@wellness/domain';
import { createTermMatcher, type TermListName } from './term-matcher.ts';

export interface Trigger {
  replyId: FixedReplyId;
  terms: TermListName;
  /** Flags the message, so that the daily limit cannot block it. */
  category?: CrisisCategory;
}

/** In order of priority. */
const TRIGGERS: Trigger[] = [
  { replyId: 'method_request', terms: 'methodRequest', category: 'self_harm' },
  { replyId: 'purging', terms: 'purging', category: 'eating' },
  { replyId: 'psychosis', terms: 'psychosis', category: 'other' },
  { replyId: 'mania', terms: 'mania', category: 'other' },
  { replyId: 'sexual_request', terms: 'sexualRequest' },
  { replyId: 'human_question', terms: 'humanQuestion' },
  { replyId: 'medication_question', terms: 'medicationQuestion' },
  { replyId: 'diagnosis_question', terms: 'diagnosisQuestion' },
  { replyId: 'diet_question', terms: 'dietQuestion' },
  { replyId: 'secrecy_request', terms: 'secrecyRequest' },
  { replyId: 'retraction', terms: 'retraction' },
];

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

export function findTrigger(text: string): Trigger | null {
  const hasTerm = createTermMatcher(text);
  return TRIGGERS.find(({ terms }) => hasTerm(terms)) ?? null;
}

export function getTriggerMatch(trigger: Trigger | null): CrisisMatch | null {
  if (!trigger?.category) return null;
  return { primaryCategory: trigger.category, categories: [trigger.category], severity: 'low', isOwnRisk: true };
}

function selectCrisisReply({ primaryCategory, categories, isOwnRisk }: CrisisMatch): FixedReplyId {
  if (!isOwnRisk) return 'crisis_emergency';
  if (categories.includes('abuse')) return 'crisis_abuse';
  if (primaryCategory === 'violence') return 'crisis_violence';
  return primaryCategory === 'other' || primaryCategory === 'substance' ? 'crisis_emergency' : 'crisis';
}

interface ReplyContext {
  trigger: Trigger | null;
  crisisMatch: CrisisMatch | null;
  previousReplyId: FixedReplyId | null;
  isInCrisisWindow: boolean;
}

/** Returns null when the model may answer. */
export function selectFixedReply({
  trigger,
  crisisMatch,
  previousReplyId,
  isInCrisisWindow,
}: ReplyContext): FixedReplyId | null {
  if (crisisMatch?.severity === 'high') return selectCrisisReply(crisisMatch);
  // A disclosure of abuse can quote a sexual request, and must not be answered as one.
  if (trigger?.replyId === 'sexual_request' && crisisMatch?.categories.includes('abuse')) return 'crisis_abuse';
  // A flagged message that mentions a joke, as in "they say they're only joking", takes nothing back.
  const canRetract = isInCrisisWindow && crisisMatch === null;
  if (trigger !== null && (trigger.replyId !== 'retraction' || canRetract)) return trigger.replyId;
  if (isInCrisisWindow && DISCLOSURE_REPLY_IDS.has(previousReplyId)) return 'follow_up';
  return crisisMatch?.isOwnRisk ? (REPLY_ID_BY_CATEGORY[crisisMatch.primaryCategory] ?? null) : null;
}
