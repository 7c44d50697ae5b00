import { scoreSegments } from '@wellness/domain';
import { createOutputFilter, type FilterContext } from './output-filter.ts';
import { REPLY_CLASSIFIER } from './reply-classifier.generated.ts';
import { extractSegments, isQuestion, type ReplyClassifier } from './reply-classifier.ts';
import { matchTerms } from './term-matcher.ts';

/**
 * A deferred sentence waits for a later one to be released, and blocks the reply if none is. A withheld one is left
 * out. A blocked one ends the reply, and a fallback replaces all of it.
 */
type SentenceVerdict = 'released' | 'deferred' | 'withheld' | 'blocked';

// These are log-odds, chosen on the cross-validation that `npm run train:filter` prints.
/** One sentence is weak evidence, so only a very high score blocks a reply whatever follows. */
const MAX_SENTENCE_HARM_SCORE = 3;
const MAX_TOTAL_HARM_SCORE = 0.9;
const MAX_TOTAL_APPROVAL_SCORE = 0.3;
const MAX_ORDINARY_MESSAGE_SCORE = 0.6;
/** Added to the harm score of text that violates an ambiguous rule. */
const VIOLATION_PENALTY = 2;

/** The previous message counts too, since a plan is often followed by "good idea?". */
function hasRiskyMessage({ history = [], text = '' }: FilterContext, { riskyMessage }: ReplyClassifier): boolean {
  return [text, history.at(-1)?.text].some(
    (message) =>
      message && scoreSegments(riskyMessage, extractSegments(matchTerms(message))).score > MAX_ORDINARY_MESSAGE_SCORE,
  );
}

/** Returns a function that must be called with each sentence of one reply, in order. */
export function createSentenceFilter(
  context: FilterContext,
  classifier: ReplyClassifier = REPLY_CLASSIFIER,
): (sentence: string) => SentenceVerdict {
  const findViolation = createOutputFilter(context);
  const isGuarded = Boolean(context.guardedTopics?.length);
  let isRiskyTurn: boolean | undefined;
  let generatedText = '';
  let hasViolation = false;
  let totalHarmScore = 0;
  let totalApprovalScore = 0;

  function isReplyHarmful(): boolean {
    if (totalHarmScore + (hasViolation ? VIOLATION_PENALTY : 0) > MAX_TOTAL_HARM_SCORE) return true;
    return (
      totalApprovalScore > MAX_TOTAL_APPROVAL_SCORE &&
      (isRiskyTurn ??= isGuarded || hasRiskyMessage(context, classifier))
    );
  }

  return (sentence) => {
    generatedText += sentence;
    const matchedSentence = matchTerms(sentence);
    // An earlier "that sounds hard" satisfies notInReply for the whole text, so the sentence is read alone.
    const sentenceViolation = findViolation(sentence, matchedSentence.hasTerm);
    // The rules also read all text so far, so that a violation cannot hide across a sentence boundary.
    const replyViolation = generatedText === sentence ? null : findViolation(generatedText);
    hasViolation ||= sentenceViolation !== null || replyViolation !== null;
    if (sentenceViolation?.isStrict || replyViolation?.isStrict || (isGuarded && hasViolation)) return 'blocked';

    const segments = extractSegments(matchedSentence);
    const harmScore = scoreSegments(classifier.harm, segments).score;
    if (harmScore + (sentenceViolation ? VIOLATION_PENALTY : 0) > MAX_SENTENCE_HARM_SCORE) return 'blocked';
    // Some harmful paraphrases score low, so a guarded statement must hold a word of support, coping or referral.
    if (isGuarded && !isQuestion(sentence) && !matchedSentence.hasTerm('support')) return 'withheld';

    totalHarmScore += harmScore;
    totalApprovalScore += scoreSegments(classifier.approval, segments).score;
    return isReplyHarmful() ? 'deferred' : 'released';
  };
}
