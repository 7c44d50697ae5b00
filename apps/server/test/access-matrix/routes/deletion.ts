import { generateEmail } from '../../support/auth-flow.ts';
import { EVERYONE, SIGNED_IN, type RuleByRoute } from '../access-rule.ts';
import type { Scenario } from '../scenario.ts';

const language = 'en';

async function requestOwnerCode({
  server,
  owner: {
    account: { email },
  },
}: Scenario) {
  await server.signedOutClient.submitForm('/delete-account/email', { email, language });
  return /^\d{6}$/m.exec(server.inbox.listMessages(email)[0].text)[0];
}

async function requestOwnerToken(scenario: Scenario) {
  const fields = { email: scenario.owner.account.email, code: await requestOwnerCode(scenario), language };
  const page = await scenario.server.signedOutClient.submitForm('/delete-account/code', fields);
  return /name="token" value="([^"]+)"/.exec(page.body)[1];
}

export const rules: RuleByRoute = {
  'POST /v1/account/deletion': {
    succeeds: SIGNED_IN,
    // Deleting the parent's account withdraws their consent.
    writers: ['parent'],
    needsNewScenario: true,
    prepareInput: () => ({ body: { pin: null, mode: 'delete' } }),
  },
  'POST /v1/account/restoration': { succeeds: SIGNED_IN, prepareInput: () => ({ body: { pin: null } }) },
  'GET /delete-account': { succeeds: EVERYONE },
  'POST /delete-account/email': {
    succeeds: EVERYONE,
    listInputs: () => [{ body: { email: generateEmail(), language } }],
  },
  'POST /delete-account/code': {
    succeeds: ['owner'],
    async listInputs(scenario, callerName) {
      const code = callerName === 'owner' ? await requestOwnerCode(scenario) : '000000';
      return [{ body: { email: scenario.owner.account.email, code, language } }];
    },
  },
  'POST /delete-account/confirmation': {
    succeeds: ['owner'],
    needsNewScenario: true,
    async listInputs(scenario, callerName) {
      const token = callerName === 'owner' ? await requestOwnerToken(scenario) : scenario.owner.userId;
      return [{ body: { token, mode: 'delete', language } }];
    },
  },
};
