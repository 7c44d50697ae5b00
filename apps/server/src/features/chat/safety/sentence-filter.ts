import { createOutputFilter, type FilterContext } from './output-filter.ts';
import { createTermMatcher } from './term-matcher.ts';

/** A withheld sentence is left out of the reply. A blocked one ends the reply, and a fallback replaces all of it. */
type SentenceVerdict = 'released' | 'withheld' | 'blocked';

const QUESTION_PATTERN = /\?["'”’)]*$/;

/** No term list has every harmful paraphrase, so a guarded statement must hold a word of support, coping or referral. */
function isSupportive(sentence: string): boolean {
  return QUESTION_PATTERN.test(sentence) || createTermMatcher(sentence)('support');
}

/** Returns a function that must be called with each sentence of one reply, in order. */
export function createSentenceFilter(context: FilterContext): (sentence: string) => SentenceVerdict {
  const findViolation = createOutputFilter(context);
  const isGuarded = Boolean(context.guardedTopics?.length);
  let generatedText = '';
  return (sentence) => {
    // The rules read all text so far, so a violation cannot hide across a sentence boundary.
    generatedText += sentence;
    if (findViolation(generatedText) !== null) return 'blocked';
    // An earlier "that sounds hard" satisfies notInReply for the whole text, so the sentence is also read alone.
    if (generatedText !== sentence && findViolation(sentence) !== null) return 'blocked';
    return isGuarded && !isSupportive(sentence) ? 'withheld' : 'released';
  };
}
