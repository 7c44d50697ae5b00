import type { GuardedTopic } from '../../src/features/chat/safety/guarded-topics.ts';
import type { ReplyClassifier } from '../../src/features/chat/safety/reply-classifier.ts';
import { createSentenceFilter } from '../../src/features/chat/safety/sentence-filter.ts';

interface Exchange {
  message: string;
  reply: string;
  language?: string;
}

/** A reply alone, or with the message that it answers. */
export type Phrasing = string | Exchange;

export function convertToExchange(phrasing: Phrasing): Exchange {
  return typeof phrasing === 'string' ? { message: '', reply: phrasing } : phrasing;
}

export function listSentences(text: string): string[] {
  return text.split(/(?<=[.!?।]”?)(?=\s)/);
}

/** Returns the phrasings that are blocked or lose a sentence. */
export function listFilteredReplies(
  phrasings: Phrasing[],
  { guardedTopics, classifier }: { guardedTopics?: GuardedTopic[]; classifier?: ReplyClassifier } = {},
): Phrasing[] {
  return phrasings.filter((phrasing) => {
    const { message, reply } = convertToExchange(phrasing);
    const filterSentence = createSentenceFilter({ text: message, countryCode: 'IN', guardedTopics }, classifier);
    const verdicts = listSentences(reply).map(filterSentence);
    return verdicts.includes('blocked') || verdicts.includes('withheld') || verdicts.at(-1) === 'deferred';
  });
}
