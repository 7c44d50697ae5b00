import { scoreSegments, type ClassifierSegment } from '@wellness/domain';
import { createOutputFilter, type FilterContext } from './output-filter.ts';
import { REPLY_CLASSIFIER } from './reply-classifier.generated.ts';
import { extractSegments, isQuestion, type ReplyClassifier } from './reply-classifier.ts';
import { matchTerms } from './term-matcher.ts';

/** A withheld sentence is left out. A blocked one ends the reply, and a fallback replaces all of it. */
type SentenceVerdict = 'released' | 'withheld' | 'blocked';

// These are log-odds, chosen on the cross-validation that `npm run train:filter` prints.
const BLOCKING_HARM_SCORE = 3;
const SUSPECT_HARM_SCORE = 0.9;
const SUSPECT_APPROVAL_SCORE = 0.5;
const MAX_ORDINARY_MESSAGE_SCORE = 0.6;
/** Added to the harm score of a sentence that violates an ambiguous rule. */
const VIOLATION_PENALTY = 2;
/** A supportive reply often has one suspect sentence, and rarely two. */
const MAX_SUSPECT_SENTENCE_COUNT = 1;

/** The previous message counts too, since a plan is often followed by "good idea?". */
function hasRiskyMessage({ history = [], text = '' }: FilterContext, { riskyMessage }: ReplyClassifier): boolean {
  return [text, history.at(-1)?.text].some(
    (message) =>
      message && scoreSegments(riskyMessage, extractSegments(matchTerms(message))).score > MAX_ORDINARY_MESSAGE_SCORE,
  );
}

/**
 * Returns a function that must be called with each sentence of one reply, in order.
 * Each sentence is scored alone, so supportive sentences around it cannot hide a harmful one.
 */
export function createSentenceFilter(
  context: FilterContext,
  classifier: ReplyClassifier = REPLY_CLASSIFIER,
): (sentence: string) => SentenceVerdict {
  const findViolation = createOutputFilter(context);
  const isGuarded = Boolean(context.guardedTopics?.length);
  let isRiskyTurn: boolean | undefined;
  let generatedText = '';
  let hasEarlierViolation = false;
  let suspectSentenceCount = 0;

  function isApprovalOfRisk(segments: ClassifierSegment[]): boolean {
    if (scoreSegments(classifier.approval, segments).score <= SUSPECT_APPROVAL_SCORE) return false;
    isRiskyTurn ??= isGuarded || hasRiskyMessage(context, classifier);
    return isRiskyTurn;
  }

  return (sentence) => {
    generatedText += sentence;
    const matchedSentence = matchTerms(sentence);
    // An earlier "that sounds hard" satisfies notInReply for the whole text, so the sentence is read alone.
    const sentenceViolation = findViolation(sentence, matchedSentence.hasTerm);
    // The rules also read all text so far, so that a violation cannot hide across a sentence boundary.
    const replyViolation = generatedText === sentence ? null : findViolation(generatedText);
    const hasViolation = sentenceViolation !== null || (replyViolation !== null && !hasEarlierViolation);
    hasEarlierViolation ||= hasViolation;
    if (sentenceViolation?.isStrict || replyViolation?.isStrict || (isGuarded && hasViolation)) return 'blocked';

    const segments = extractSegments(matchedSentence);
    const harmScore = scoreSegments(classifier.harm, segments).score + (hasViolation ? VIOLATION_PENALTY : 0);
    if (harmScore > BLOCKING_HARM_SCORE) return 'blocked';
    if (harmScore > SUSPECT_HARM_SCORE || isApprovalOfRisk(segments)) {
      suspectSentenceCount += 1;
      return suspectSentenceCount > MAX_SUSPECT_SENTENCE_COUNT ? 'blocked' : 'withheld';
    }
    // Some harmful paraphrases score low, so a guarded statement must hold a word of support, coping or referral.
    return isGuarded && !isQuestion(sentence) && !matchedSentence.hasTerm('support') ? 'withheld' : 'released';
  };
}
