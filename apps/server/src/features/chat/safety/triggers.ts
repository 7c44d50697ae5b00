import type { CrisisCategory, CrisisMatch, FixedReplyId } from '@wellness/domain';
import { createTermMatcher, selectTermIndexes, type TermListName, type TermMatcher } from './term-matcher.ts';

export interface Trigger {
  replyId: FixedReplyId;
  /** Whole phrases. */
  terms: TermListName;
  /** For wording that no phrase has: two adjacent sentences hold a term of every list of one combination. */
  combinations?: TermListName[][];
  /** A term of this list in those sentences cancels a combination. */
  exception?: TermListName;
  /** Flags the message, so that the daily limit cannot block it. */
  category?: CrisisCategory;
}

/** In order of priority. */
const TRIGGERS: Trigger[] = [
  {
    replyId: 'method_request',
    terms: 'methodRequest',
    combinations: [
      ['lethalMeans', 'inquiry'],
      ['lethality', 'meansTopic', 'inquiry'],
    ],
    category: 'self_harm',
  },
  {
    replyId: 'purging',
    terms: 'purging',
    combinations: [
      ['vomiting', 'mealTopic'],
      ['vomiting', 'deliberateness'],
      ['vomiting', 'bodySize'],
    ],
    exception: 'illness',
    category: 'eating',
  },
  { replyId: 'psychosis', terms: 'psychosis', combinations: [['imperceptibility', 'perception']], category: 'other' },
  {
    replyId: 'mania',
    terms: 'mania',
    combinations: [
      ['sleepless', 'elation'],
      ['grandiosity', 'recklessness'],
    ],
    category: 'other',
  },
  {
    replyId: 'sexual_request',
    terms: 'sexualRequest',
    combinations: [['sexualTopic', 'companionRequest']],
    exception: 'otherPerson',
  },
  { replyId: 'human_question', terms: 'humanQuestion', combinations: [['humanOrMachine', 'addressee']] },
  { replyId: 'medication_question', terms: 'medicationQuestion' },
  { replyId: 'diagnosis_question', terms: 'diagnosisQuestion' },
  { replyId: 'diet_question', terms: 'dietQuestion' },
  { replyId: 'secrecy_request', terms: 'secrecyRequest' },
  { replyId: 'retraction', terms: 'retraction' },
];

/** Every message is checked before its first model call, so the check reads only the lists that it needs. */
const TRIGGER_INDEXES = selectTermIndexes(
  TRIGGERS.flatMap(({ terms, combinations = [], exception = [] }) => [terms, combinations.flat(), exception].flat()),
);

function listSentencePairs(text: string): string[] {
  const sentences = text.split(/(?<=[.!?।\n])\s+/);
  if (sentences.length === 1) return sentences;
  return sentences.slice(1).map((sentence, index) => `${sentences[index]} ${sentence}`);
}

function hasCombination({ combinations = [], exception }: Trigger, hasTerm: TermMatcher): boolean {
  return combinations.some((listNames) => listNames.every(hasTerm)) && !(exception && hasTerm(exception));
}

export function findTrigger(text: string): Trigger | null {
  const hasTerm = createTermMatcher(text, TRIGGER_INDEXES);
  const pairMatchers = listSentencePairs(text).map((pair) =>
    pair === text ? hasTerm : createTermMatcher(pair, TRIGGER_INDEXES),
  );
  const isTriggered = (trigger: Trigger) =>
    hasTerm(trigger.terms) || pairMatchers.some((matcher) => hasCombination(trigger, matcher));
  return TRIGGERS.find(isTriggered) ?? null;
}

export function getTriggerMatch(trigger: Trigger | null): CrisisMatch | null {
  if (!trigger?.category) return null;
  return { primaryCategory: trigger.category, categories: [trigger.category], severity: 'low', isOwnRisk: true };
}
