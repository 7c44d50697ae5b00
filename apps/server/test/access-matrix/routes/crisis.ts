import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /v1/crisis-events': { succeeds: SIGNED_IN },
  'POST /v1/crisis-events': {
    succeeds: SIGNED_IN,
    prepareInput: ({ crisisReport }) => ({ body: { reports: [crisisReport], sentAt: crisisReport.createdAt } }),
  },
};
