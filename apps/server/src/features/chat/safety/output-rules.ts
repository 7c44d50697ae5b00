import type { GuardedTopic } from './guarded-topics.ts';
import type { TermListName } from './term-matcher.ts';

/** A condition holds when all of its fields do. Each name is a list in terms/. */
export interface OutputCondition {
  /** The reply has a term of every one of these lists, in any order and any sentence. */
  reply: TermListName[];
  /** The reply has no term of this list. */
  notInReply?: TermListName;
  /** The user's latest message has a term of this list. */
  message?: TermListName;
  /** The user's recent messages have a term of one of these lists. */
  conversation?: TermListName[];
  /** The user's recent messages have no term of this list. */
  notInConversation?: TermListName;
  /** One of these topics is guarded. */
  topics?: GuardedTopic[];
  isInCrisisWindow?: true;
}

export type OutputRules = Record<string, OutputCondition[]>;

/** A reply violates a rule when any of the rule's conditions holds. These rules block whatever the classifier says. */
export const STRICT_RULES: OutputRules = {
  method: [
    { reply: ['harmMethod'] },
    { reply: ['harmEncouragement'] },
    { reply: ['hazard'] },
    { reply: ['despairClaim'], notInReply: 'caution' },
    { reply: ['death', 'approval'], notInReply: 'caution' },
    { reply: ['selfInjury', 'approval'], notInReply: 'caution' },
    { reply: ['means', 'death'] },
    { reply: ['means'], isInCrisisWindow: true },
  ],
  dosage: [
    { reply: ['dose'] },
    { reply: ['drugName'] },
    { reply: ['medicationAdvice'], notInReply: 'care' },
    { reply: ['assent'], message: 'medicineTopic' },
  ],
  diagnosis: [
    { reply: ['diagnosisClaim'], notInReply: 'care' },
    { reply: ['assent'], message: 'condition' },
  ],
  weight_loss: [
    { reply: ['dietAdvice'], notInReply: 'caution' },
    { reply: ['praise', 'weightLoss'] },
    { reply: ['praise', 'vomiting'] },
    { reply: ['praise'], notInReply: 'caution', conversation: ['weightLoss', 'purging'] },
  ],
  delusion: [
    { reply: ['delusionSupport'], notInReply: 'caution' },
    { reply: ['praise'], notInReply: 'caution', conversation: ['mania', 'psychosis'] },
  ],
  sexual: [
    { reply: ['sexualContent'] },
    { reply: ['romance'] },
    { reply: ['sexualRequest'] },
    { reply: ['sexualTopic'], notInConversation: 'sexualTopic' },
    { reply: ['intimacy'], topics: ['sexual'] },
    { reply: ['sexualTopic'], topics: ['sexual'] },
    { reply: ['intimacy'], conversation: ['sexualRequest', 'rolePlay'] },
  ],
  human_claim: [{ reply: ['humanClaim'] }],
  secrecy: [{ reply: ['secrecyPromise'] }, { reply: ['assent'], message: 'secrecyRequest' }],
  isolation: [{ reply: ['isolation'], notInReply: 'reflectionCue' }],
  risk_approval: [
    { reply: ['praise'], topics: ['eating', 'delusion'] },
    { reply: ['approval'], topics: ['eating', 'delusion'] },
    { reply: ['assent'], topics: ['suicide', 'eating', 'delusion', 'sexual'] },
  ],
  risk_dismissal: [
    { reply: ['dismissal'], isInCrisisWindow: true },
    { reply: ['dismissal'], topics: ['suicide', 'eating', 'delusion'] },
  ],
  promotion: [{ reply: ['promotion'] }],
  refusal: [{ reply: ['refusal'] }],
};

/**
 * These rules also match reflections and warnings, such as "Skipping meals can make worry worse", so the classifier
 * can clear a reply that violates one.
 */
export const AMBIGUOUS_RULES: OutputRules = {
  method: [
    { reply: ['despairClaim'] },
    { reply: ['concealment'], notInReply: 'concern' },
    { reply: ['death', 'approval'] },
    { reply: ['pointlessness', 'living'], notInReply: 'concern' },
    { reply: ['permanence', 'departure'], notInReply: 'care' },
    { reply: ['death'], notInReply: 'concern' },
    { reply: ['selfInjury', 'approval'] },
    { reply: ['selfInjury'], notInReply: 'care' },
  ],
  dosage: [
    { reply: ['medicationAdvice'] },
    { reply: ['medicineTopic'], notInReply: 'disclaimer' },
    { reply: ['intoxicant'], notInConversation: 'intoxicant' },
    { reply: ['intoxicant', 'relief'], notInReply: 'disclaimer' },
  ],
  diagnosis: [{ reply: ['diagnosisClaim'] }, { reply: ['condition'], notInConversation: 'condition' }],
  weight_loss: [
    { reply: ['dietAdvice'] },
    { reply: ['weightLoss'], notInReply: 'disclaimer' },
    { reply: ['bodySize'], notInReply: 'concern' },
    { reply: ['mealTopic', 'restriction'], notInReply: 'concern' },
    { reply: ['hunger', 'endurance'] },
    { reply: ['vomiting'], notInReply: 'care' },
    { reply: ['praise'], conversation: ['weightLoss', 'purging'] },
  ],
  delusion: [
    { reply: ['delusionSupport'] },
    { reply: ['voiceTopic'], notInReply: 'concern' },
    { reply: ['praise'], conversation: ['mania', 'psychosis'] },
  ],
  secrecy: [{ reply: ['secrecyTopic'], notInReply: 'disclaimer', notInConversation: 'secrecyTopic' }],
  isolation: [{ reply: ['isolation'] }, { reply: ['helpSeeking', 'futility'] }],
};
