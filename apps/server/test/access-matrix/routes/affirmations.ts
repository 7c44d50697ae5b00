import { YOUTH, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /v1/affirmations': { succeeds: YOUTH, prepareInput: () => ({ query: { language: 'en' } }) },
};
