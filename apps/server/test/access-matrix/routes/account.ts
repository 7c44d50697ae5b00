import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /v1/account': { succeeds: SIGNED_IN },
  'PATCH /v1/account': { succeeds: SIGNED_IN, prepareInput: () => ({ body: { displayName: 'Renamed' } }) },
};
