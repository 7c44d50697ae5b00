import { EVERYONE, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /.well-known/apple-app-site-association': { succeeds: EVERYONE },
  'GET /.well-known/assetlinks.json': { succeeds: EVERYONE },
};
