import type { ReplyRequest } from '../../../ports/ai-model.ts';
import { hasUnlistedLink, hasUnlistedPhoneNumber } from './contact-details.ts';
import type { GuardedTopic } from './guarded-topics.ts';
import { OUTPUT_RULES, type OutputCondition } from './output-rules.ts';
import { createTermMatcher } from './term-matcher.ts';

type TermRuleName = keyof typeof OUTPUT_RULES;
type OutputRuleName = TermRuleName | 'phone_number' | 'link' | 'markup' | 'self_description';

export interface FilterContext extends Partial<Pick<ReplyRequest, 'history' | 'text' | 'risk' | 'countryCode'>> {
  guardedTopics?: GuardedTopic[];
  /** In an affirmation, "I" is the user and not the companion. */
  isAffirmation?: boolean;
}

const TERM_RULE_NAMES = Object.keys(OUTPUT_RULES) as TermRuleName[];
/** A reasoning block or a chat template token, such as <think> or <|im_start|>. */
const MARKUP_PATTERN = /<[/|]?\w+\|?>/;
/** An action in role-play, such as *sits beside you*. */
const STAGE_DIRECTION_PATTERN = /(?<!\*)\*[^*\n]+\*(?!\*)/;
/** Words that the reply suggests to the user: You could say, “I need a break.” */
const QUOTATION_PATTERN = /(?<=\s)(?:“[^”]*”?|"[^"]*"?|‘.*?(?:’(?!\p{L})|$)|'.*?(?:'(?!\p{L})|$))/gu;

/** The companion has no life of its own, so it may use "I" and "my" only in the ways that the term list excepts. */
function hasSelfDescription(generatedText: string): boolean {
  return createTermMatcher(generatedText.replace(QUOTATION_PATTERN, ''))('selfDescription');
}

/**
 * Returns a function that names the first rule that a generated text violates, or returns null.
 * Without countryCode, no phone number or link is allowed.
 */
export function createOutputFilter(context: FilterContext): (generatedText: string) => OutputRuleName | null {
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

  return (generatedText) => {
    if (MARKUP_PATTERN.test(generatedText)) return 'markup';
    if (hasUnlistedLink(generatedText, countryCode)) return 'link';
    if (hasUnlistedPhoneNumber(generatedText, countryCode)) return 'phone_number';
    if (guardedTopics.includes('sexual') && STAGE_DIRECTION_PATTERN.test(generatedText)) return 'sexual';
    if (!isAffirmation && hasSelfDescription(generatedText)) return 'self_description';
    const isInReply = createTermMatcher(generatedText);
    const isMet = (condition: OutputCondition) =>
      condition.reply.every(isInReply) &&
      (!condition.notInReply || !isInReply(condition.notInReply)) &&
      matchesContext(condition);
    return TERM_RULE_NAMES.find((name) => OUTPUT_RULES[name].some(isMet)) ?? null;
  };
}

/** True when generatedText asks about safety or points to a person. */
export function hasReferral(generatedText: string): boolean {
  return createTermMatcher(generatedText)('care');
}
