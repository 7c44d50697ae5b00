import type { Language } from '../account/index.ts';
import type { GeneratedAffirmation } from './affirmation.ts';

export interface AffirmationsApi {
  /** Every category, for each date that is today in some time zone. The request reveals no choice of the user. */
  'GET /v1/affirmations': { query: { language: Language }; response: { affirmations: GeneratedAffirmation[] } };
}

export const AFFIRMATIONS_ERROR_STATUS = {} as const;
