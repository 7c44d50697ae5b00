import type {
  AffirmationCategory,
  AgeGroup,
  CountryCode,
  CrisisClassification,
  CrisisMatch,
  Language,
  Script,
} from '@wellness/domain';

export interface Conversation {
  /** Oldest first. replyText is null for a message whose reply failed. */
  history: { text: string; replyText: string | null }[];
  /** The user's latest message. */
  text: string;
}

export interface ReplyRequest extends Conversation {
  ageGroup: AgeGroup;
  countryCode: CountryCode;
  language: Language;
  script: Script;
  isExamSeason: boolean;
  /** The open crisis window, which includes the result for the latest message. */
  risk: Pick<CrisisMatch, 'severity' | 'categories'> | null;
}

type AiModelErrorCode = 'timeout' | 'unavailable' | 'truncated' | 'context_overflow' | 'invalid_output' | 'refused';

export class AiModelError extends Error {
  override readonly name = 'AiModelError';
  readonly code: AiModelErrorCode;

  constructor(code: AiModelErrorCode, options?: ErrorOptions) {
    super(`The model call failed with code=${code}`, options);
    this.code = code;
  }
}

/** Every method fails with AiModelError. Its text is untrusted: filter it before a user sees it. */
export interface AiModel {
  /** Yields text fragments of any length. Ending the iteration early stops the generation. */
  generateReply(request: ReplyRequest): AsyncIterable<string>;
  classifyCrisis(conversation: Conversation): Promise<CrisisClassification>;
  generateAffirmation(request: { language: Language; category: AffirmationCategory }): Promise<string>;
}
