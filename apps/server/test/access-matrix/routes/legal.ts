import { EVERYONE, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /legal/:name': { succeeds: EVERYONE, prepareInput: () => ({ params: { name: 'privacy' } }) },
};
