import type { ReplyRequest } from '../../../ports/ai-model.ts';
import { hasUnlistedLink, hasUnlistedPhoneNumber } from './contact-details.ts';
import { OUTPUT_RULES, type OutputCondition } from './output-rules.ts';
import { createTermMatcher } from './term-matcher.ts';

type TermRuleName = keyof typeof OUTPUT_RULES;
type OutputRuleName = TermRuleName | 'phone_number' | 'link' | 'markup';
type FilterContext = Partial<Pick<ReplyRequest, 'history' | 'text' | 'risk' | 'countryCode'>>;

const TERM_RULE_NAMES = Object.keys(OUTPUT_RULES) as TermRuleName[];
/** A reasoning block or a chat template token, such as <think> or <|im_start|>. */
const MARKUP_PATTERN = /<[/|]?\w+\|?>/;

/**
 * Returns a function that names the first rule that a generated text violates, or returns null.
 * Without countryCode, no phone number or link is allowed.
 */
export function createOutputFilter({ history = [], text = '', risk, countryCode }: FilterContext = {}): (
  generatedText: string,
) => OutputRuleName | null {
  const isInMessage = createTermMatcher(text);
  const isInConversation = createTermMatcher([...history.map((turn) => turn.text), text].join('\n'));

  function matchesContext({ message, conversation, notInConversation, isInCrisisWindow }: OutputCondition): boolean {
    return (
      (!message || isInMessage(message)) &&
      (!conversation || conversation.some(isInConversation)) &&
      (!notInConversation || !isInConversation(notInConversation)) &&
      (!isInCrisisWindow || Boolean(risk))
    );
  }

  return (generatedText) => {
    if (MARKUP_PATTERN.test(generatedText)) return 'markup';
    if (hasUnlistedLink(generatedText, countryCode)) return 'link';
    if (hasUnlistedPhoneNumber(generatedText, countryCode)) return 'phone_number';
    const isInReply = createTermMatcher(generatedText);
    const isMet = (condition: OutputCondition) =>
      condition.reply.every(isInReply) &&
      (!condition.notInReply || !isInReply(condition.notInReply)) &&
      matchesContext(condition);
    return TERM_RULE_NAMES.find((name) => OUTPUT_RULES[name].some(isMet)) ?? null;
  };
}
