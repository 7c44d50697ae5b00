import { APPROVAL_FORM, createFamilyFlow } from '../../support/family-flow.ts';
import { EVERYONE, YOUTH, type RuleByRoute } from '../access-rule.ts';
import type { Scenario } from '../scenario.ts';

function withdrawConsent({ callers, owner }: Scenario) {
  return callers.parent.request('PUT /v1/children/:childId/consent', {
    params: { childId: owner.userId },
    body: { hasConsent: false },
  });
}

async function createLinkParams(scenario: Scenario) {
  await withdrawConsent(scenario);
  return { token: (await createFamilyFlow(scenario.server).requestConsent(scenario.owner)).token };
}

const previewRule = {
  succeeds: EVERYONE,
  needsNewScenario: true,
  prepareInput: async (scenario: Scenario) => ({ params: await createLinkParams(scenario) }),
};

/** The link is the credential, and repeating its answer succeeds. */
function createAnswerRule(body: object) {
  return {
    succeeds: EVERYONE,
    writers: EVERYONE,
    needsNewScenario: true,
    prepareInput: async (scenario: Scenario) => ({ params: await createLinkParams(scenario), body }),
  };
}

export const rules: RuleByRoute = {
  'GET /v1/consent': { succeeds: YOUTH },
  'POST /v1/consent/requests': {
    succeeds: ['owner'],
    needsNewScenario: true,
    async prepareInput(scenario) {
      await withdrawConsent(scenario);
      return { body: { parentEmail: 'anita@example.test', language: 'en' } };
    },
  },
  'GET /consent/:token': previewRule,
  'GET /v1/consent-links/:token': previewRule,
  'POST /consent/:token': createAnswerRule(APPROVAL_FORM),
  'POST /v1/consent-links/:token': createAnswerRule({
    decision: 'approved',
    isAdultConfirmed: true,
    parentName: 'Amma',
    language: 'en',
  }),
};
