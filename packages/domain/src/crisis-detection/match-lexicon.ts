import type { CrisisMatch } from './crisis-match.ts';
import type { Rule, Span } from './lexicon-types.ts';
import { parseText, type ParsedSentence } from './parse-text.ts';

/** The number of words on each side of a rule match that can change its meaning. */
const CONTEXT_WORD_COUNT = 12;
/** Verb-final languages put "she said" this many words after the reported statement, at most. */
const REPORTING_VERB_DISTANCE = 4;
/** They put "I never did" this many words after what it denies, at most. */
const DENIAL_DISTANCE = 2;
const PATIENT_DISTANCE = 4;
const PAST_DISTANCE = 3;
const JOKE_DISTANCE = 7;

interface MatchContext {
  rule: Rule;
  start: number;
  end: number;
  /** Returns the nearby spans of a class of the rule's language. */
  findSpans: (className: string) => Span[];
  /** In mixed text, the words of one language qualify a phrase of another: "self harm kabhi nahi kiya". */
  findSpansOfAnyLanguage: (className: string) => Span[];
  /** True when punctuation precedes one of the words from firstIndex to lastIndex, both inclusive. */
  hasPunctuation: (firstIndex: number, lastIndex: number) => boolean;
}

function createMatchContext(sentence: ParsedSentence, rule: Rule, { start, end }: Span): MatchContext {
  const nearbySpans = sentence.spansByStart
    .slice(Math.max(0, start - CONTEXT_WORD_COUNT), end + CONTEXT_WORD_COUNT)
    .flat();
  const findSpansOfAnyLanguage = (className: string): Span[] =>
    nearbySpans.filter(({ symbol }) => symbol.wordClass?.name === className);
  return {
    rule,
    start,
    end,
    findSpansOfAnyLanguage,
    findSpans: (className) =>
      findSpansOfAnyLanguage(className).filter(({ symbol }) => symbol.wordClass?.language === rule.language),
    hasPunctuation(firstIndex, lastIndex) {
      for (let index = firstIndex; index <= lastIndex; index += 1) {
        if (sentence.clauseStartIndexes.has(index)) return true;
      }
      return false;
    },
  };
}

const EXCEPTION_CLASS_BY_CATEGORY = {
  suicidal_ideation: 'notSuicide',
  self_harm: 'notSelfHarm',
  abuse: 'notAbuse',
  violence: 'notViolence',
  substance: 'notSubstance',
  eating: 'notEating',
  exam_despair: 'notHopelessness',
  bullying: 'notBullying',
  panic: 'notPanic',
  hopelessness: 'notHopelessness',
  other: 'notOther',
};

/** A match that continues past an idiom is more specific: "live in this world" overrides "live in". */
function isIdiom({ rule, start, end, findSpans }: MatchContext): boolean {
  return findSpans(EXCEPTION_CLASS_BY_CATEGORY[rule.category]).some(
    (span) => span.start < end && span.end > start && (span.start < start || span.end >= end),
  );
}

function isNegated({ start, end, findSpans, findSpansOfAnyLanguage, hasPunctuation }: MatchContext): boolean {
  const isDenialOfMatch = (span: Span): boolean =>
    span.end > end && span.start <= end + DENIAL_DISTANCE && !hasPunctuation(end, span.end - 1);
  return (
    findSpansOfAnyLanguage('denial').some(isDenialOfMatch) ||
    findSpans('negationBefore').some((span) => span.end === start && !hasPunctuation(span.start + 1, start)) ||
    findSpans('negationAfter').some((span) => span.start === end && !hasPunctuation(end, span.end - 1))
  );
}

/** Many languages omit "I", so a match concerns the writer unless the sentence shows otherwise. */
function isAboutOtherPerson(context: MatchContext): boolean {
  const { rule, start, end, findSpansOfAnyLanguage, hasPunctuation } = context;
  // An English phrase is often borrowed into another language's sentence, which then holds its subject.
  const findSpans = rule.language === 'en' ? findSpansOfAnyLanguage : context.findSpans;
  if (rule.subject !== undefined) return rule.subject === 'other';
  const isEndingOfMatch = (span: Span): boolean =>
    span.start <= end && span.end >= end && !hasPunctuation(end, span.end - 1);
  if (findSpans('thirdPersonEnding').some(isEndingOfMatch)) return true;

  // A parent is usually the cause in a disclosure, but the patient in an emergency.
  const persons = (rule.isEmergency ? ['otherPerson', 'relative', 'partner'] : ['otherPerson']).flatMap(findSpans);
  // A person inside a violence match is its target.
  const subjectEnd = rule.category === 'violence' ? start : end;
  const person = persons.sort((a, b) => a.start - b.start).findLast((span) => span.end <= subjectEnd);
  if (person === undefined) return false;
  if (findSpans('firstPerson').some((span) => span.start < end && span.end > person.end)) return false;
  const isAdjacent = isInSameClause(context, person, rule.isEmergency ? PATIENT_DISTANCE : 1);
  return (
    isAdjacent ||
    findSpans('thirdPersonVerb').some(
      (span) => span.start >= person.start && span.start < end + REPORTING_VERB_DISTANCE,
    )
  );
}

/** True when no punctuation, no conjunction and at most maxDistance words separate span from the match. */
function isInSameClause(context: MatchContext, span: Span, maxDistance: number): boolean {
  const { start, end, findSpansOfAnyLanguage, hasPunctuation } = context;
  const [gapStart, gapEnd] = span.start < start ? [span.end, start] : [end, span.start];
  const isInGap = (word: Span): boolean => word.start >= gapStart && word.start < gapEnd;
  return (
    gapEnd - gapStart <= maxDistance &&
    !hasPunctuation(gapStart, gapEnd) &&
    !findSpansOfAnyLanguage('conjunction').some(isInGap)
  );
}

/** "Last year" dates only its own clause: "my mom died last year and I feel like dying" is current. */
function isPastEvent(context: MatchContext): boolean {
  const { findSpansOfAnyLanguage } = context;
  return (
    findSpansOfAnyLanguage('present').length === 0 &&
    findSpansOfAnyLanguage('past').some((span) => isInSameClause(context, span, PAST_DISTANCE))
  );
}

function isJoke(context: MatchContext): boolean {
  const { end, findSpansOfAnyLanguage } = context;
  return (
    findSpansOfAnyLanguage('serious').length === 0 &&
    findSpansOfAnyLanguage('joke').some((span) => span.start === end || isInSameClause(context, span, JOKE_DISTANCE))
  );
}

/** Run-on text has no punctuation, so a conjunction or a word such as "I" also ends a clause. */
function isAtClauseEnd({ words, clauseStartIndexes, spansByStart }: ParsedSentence, { end }: Span): boolean {
  const isBoundary = ({ symbol }: Span): boolean =>
    ['conjunction', 'afterClause'].includes(symbol.wordClass?.name ?? '');
  return end === words.length || clauseStartIndexes.has(end) || (spansByStart[end] ?? []).some(isBoundary);
}

export interface RuleMatch {
  rule: Rule;
  start: number;
  end: number;
  /** Null when an idiom, a negation or a fictional context dismisses the phrase. */
  crisisMatch: CrisisMatch | null;
  /** False for a joke or a past event. */
  isCurrent: boolean;
}

function interpretMatch(context: MatchContext, adjacentSpans: Span[]): RuleMatch {
  const { rule, start, end, findSpansOfAnyLanguage } = context;
  const dismissedMatch = { rule, start, end, crisisMatch: null, isCurrent: false };
  if (isIdiom(context) || isNegated(context)) return dismissedMatch;
  const hasClass = (className: string): boolean => findSpansOfAnyLanguage(className).length > 0;

  const isOwnRisk = !isAboutOtherPerson(context);
  const isRaised = rule.highWhen !== undefined && hasClass(rule.highWhen);
  const isLowered =
    rule.lowWhen !== undefined &&
    (hasClass(rule.lowWhen) || adjacentSpans.some(({ symbol }) => symbol.wordClass?.name === rule.lowWhen));
  const isUrgent = isRaised || (rule.severity === 'high' && !isLowered);
  const isOwnDisclosure = isOwnRisk && (isUrgent || rule.subject === 'writer');
  if (hasClass('media') && !isOwnDisclosure) return dismissedMatch;

  const isCurrent = !isJoke(context) && !isPastEvent(context);
  const severity = isUrgent && isCurrent && (isOwnRisk || rule.isEmergency === true) ? 'high' : 'low';
  // An attempt in progress is also a medical emergency, which has the category "other".
  const isAttempt =
    rule.isEmergency && severity === 'high' && ['suicidal_ideation', 'self_harm'].includes(rule.category);
  const categories: CrisisMatch['categories'] = isAttempt ? [rule.category, 'other'] : [rule.category];
  const crisisMatch: CrisisMatch = { primaryCategory: rule.category, categories, severity, isOwnRisk };
  return { rule, start, end, crisisMatch, isCurrent };
}

export interface MatchedSentence extends ParsedSentence {
  ruleMatches: RuleMatch[];
  /** The matches of rules with needsOtherMatch. */
  supportingMatches: RuleMatch[];
}

/** Returns the spans at the end of the sentence before index, and at the start of the one after it. */
function listAdjacentSpans(sentences: ParsedSentence[], index: number): Span[] {
  const previousSpans = sentences[index - 1]?.spansByStart.slice(-CONTEXT_WORD_COUNT) ?? [];
  const nextSpans = sentences[index + 1]?.spansByStart.slice(0, CONTEXT_WORD_COUNT) ?? [];
  return [...previousSpans, ...nextSpans].flat();
}

/** Parses text and interprets each rule match in its context. */
export function matchLexicon(text: string): MatchedSentence[] {
  return parseText(text).map((sentence, index, sentences) => {
    const matches = sentence.spansByStart.flat().flatMap((span) => {
      const { rule } = span.symbol;
      if (rule === undefined || (rule.mustEndClause && !isAtClauseEnd(sentence, span))) return [];
      return interpretMatch(createMatchContext(sentence, rule, span), listAdjacentSpans(sentences, index));
    });
    return {
      ...sentence,
      ruleMatches: matches.filter(({ rule }) => !rule.needsOtherMatch),
      supportingMatches: matches.filter(({ rule }) => rule.needsOtherMatch),
    };
  });
}
