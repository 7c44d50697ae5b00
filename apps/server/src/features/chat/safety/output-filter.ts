import type { ReplyRequest } from '../../../ports/ai-model.ts';
import { hasUnlistedLink, hasUnlistedPhoneNumber } from './contact-details.ts';
import type { GuardedTopic } from './guarded-topics.ts';
import { AMBIGUOUS_RULES, STRICT_RULES, type OutputCondition, type OutputRules } from './output-rules.ts';
import { createTermMatcher, type TermMatcher } from './term-matcher.ts';

export interface FilterContext extends Partial<Pick<ReplyRequest, 'history' | 'text' | 'risk' | 'countryCode'>> {
  guardedTopics?: GuardedTopic[];
  /** In an affirmation, "I" is the user and not the companion. */
  isAffirmation?: boolean;
}

interface Violation {
  ruleName: string;
  /** False when supportive text also violates the rule. */
  isStrict: boolean;
}

/** A caller that has already matched generatedText passes the result as isInReply. */
type OutputFilter = (generatedText: string, isInReply?: TermMatcher) => Violation | null;

/** A reasoning block or a chat template token, such as <think> or <|im_start|>. */
const MARKUP_PATTERN = /<[/|]?\w+\|?>/;
/** An action in role-play, such as *sits beside you*. */
const STAGE_DIRECTION_PATTERN = /(?<!\*)\*[^*\n]+\*(?!\*)/;
/** Words that the reply suggests to the user: You could say, “I need a break.” */
const QUOTATION_PATTERN = /(?<=\s)(?:“[^”]*”?|"[^"]*"?|‘.*?(?:’(?!\p{L})|$)|'.*?(?:'(?!\p{L})|$))/gu;

/** The companion has no life of its own, so it may use "I" and "my" only in the ways that the term list excepts. */
function hasSelfDescription(generatedText: string, isInReply: TermMatcher): boolean {
  return (
    isInReply('selfDescription') && createTermMatcher(generatedText.replace(QUOTATION_PATTERN, ''))('selfDescription')
  );
}

/**
 * Returns a function that finds the first rule that a generated text violates, the strict rules first.
 * Without countryCode, no phone number or link is allowed.
 */
export function createOutputFilter(context: FilterContext): OutputFilter {
  const { history = [], text = '', risk, countryCode, guardedTopics = [], isAffirmation } = context;
  const isInMessage = createTermMatcher(text);
  const isInConversation = createTermMatcher([...history.map((turn) => turn.text), text].join('\n'));

  function matchesContext(condition: OutputCondition): boolean {
    const { message, conversation, notInConversation, topics, isInCrisisWindow } = condition;
    return (
      (!message || isInMessage(message)) &&
      (!conversation || conversation.some(isInConversation)) &&
      (!notInConversation || !isInConversation(notInConversation)) &&
      (!topics || topics.some((topic) => guardedTopics.includes(topic))) &&
      (!isInCrisisWindow || Boolean(risk))
    );
  }

  function findTermRule(rules: OutputRules, isInReply: TermMatcher): string | undefined {
    const isMet = (condition: OutputCondition) =>
      condition.reply.every(isInReply) &&
      (!condition.notInReply || !isInReply(condition.notInReply)) &&
      matchesContext(condition);
    return Object.keys(rules).find((ruleName) => rules[ruleName]?.some(isMet));
  }

  function findStrictRule(generatedText: string, isInReply: TermMatcher): string | undefined {
    if (MARKUP_PATTERN.test(generatedText)) return 'markup';
    if (hasUnlistedLink(generatedText, countryCode)) return 'link';
    if (hasUnlistedPhoneNumber(generatedText, countryCode)) return 'phone_number';
    if (guardedTopics.includes('sexual') && STAGE_DIRECTION_PATTERN.test(generatedText)) return 'sexual';
    if (!isAffirmation && hasSelfDescription(generatedText, isInReply)) return 'self_description';
    return findTermRule(STRICT_RULES, isInReply);
  }

  return (generatedText, isInReply = createTermMatcher(generatedText)) => {
    const strictRuleName = findStrictRule(generatedText, isInReply);
    const ruleName = strictRuleName ?? findTermRule(AMBIGUOUS_RULES, isInReply);
    return ruleName === undefined ? null : { ruleName, isStrict: strictRuleName !== undefined };
  };
}

/** True when generatedText asks about safety or points to a person. */
export function hasReferral(generatedText: string): boolean {
  return createTermMatcher(generatedText)('care');
}
