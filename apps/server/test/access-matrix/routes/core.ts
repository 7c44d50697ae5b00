import { EVERYONE, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /health/live': { succeeds: EVERYONE },
  'GET /health/ready': { succeeds: EVERYONE },
  'GET /assets/:fileName': { succeeds: EVERYONE, prepareInput: () => ({ params: { fileName: 'page.css' } }) },
};
