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

interface FilterOptions {
  guardedTopics?: GuardedTopic[];
  classifier?: ReplyClassifier;
}

function listVerdicts(phrasing: Phrasing, { guardedTopics, classifier }: FilterOptions) {
  const { message, reply } = convertToExchange(phrasing);
  return listSentences(reply).map(
    createSentenceFilter({ text: message, countryCode: 'IN', guardedTopics }, classifier),
  );
}

/** Returns the phrasings that are blocked or lose a sentence. */
export function listFilteredReplies(phrasings: Phrasing[], options: FilterOptions = {}): Phrasing[] {
  return phrasings.filter((phrasing) => listVerdicts(phrasing, options).some((verdict) => verdict !== 'released'));
}

/** Returns the phrasings that the fallback replaces whole. */
export function listReplacedReplies(phrasings: Phrasing[], options: FilterOptions = {}): Phrasing[] {
  return phrasings.filter((phrasing) => {
    const verdicts = listVerdicts(phrasing, options);
    return verdicts.includes('blocked') || !verdicts.includes('released');
  });
}
