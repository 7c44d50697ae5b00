import { EVERYONE, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = { 'GET /help': { succeeds: EVERYONE } };
