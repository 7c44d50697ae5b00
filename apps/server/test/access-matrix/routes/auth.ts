import { DATA_CONSENT_VERSION } from '@wellness/domain';
import { createAuthFlow, generateEmail } from '../../support/auth-flow.ts';
import { EVERYONE, SIGNED_IN, type CallerName, type RuleByRoute } from '../access-rule.ts';
import type { Scenario } from '../scenario.ts';

const deviceName = 'Redmi 9';
const pin = '482915';
const profile = {
  displayName: 'Meera',
  role: 'youth',
  birthYear: 2000,
  birthMonth: 1,
  countryCode: 'IN',
  subdivisionCode: null,
  timeZone: 'Asia/Kolkata',
  language: 'en',
};

/** Only the owner can read the e-mail that yields a real token. */
async function getPinToken({ server, owner }: Scenario, callerName: CallerName) {
  if (callerName !== 'owner') return owner.userId;
  await owner.request('PUT /v1/pin', { body: { pin: null, newPin: pin } });
  return (await createAuthFlow(server).signInByEmail(owner.account.email)).pinToken;
}

export const rules: RuleByRoute = {
  'POST /v1/auth/code': {
    succeeds: EVERYONE,
    listInputs: () => [{ body: { email: generateEmail(), language: 'en' } }],
  },
  'POST /v1/auth/sign-in': {
    succeeds: ['owner'],
    needsNewScenario: true,
    async listInputs(
      {
        server,
        owner: {
          account: { email },
        },
      },
      callerName,
    ) {
      const code = callerName === 'owner' ? await createAuthFlow(server).requestCode(email) : '000000';
      return [{ body: { email, code, deviceName } }];
    },
  },
  'POST /v1/auth/pin': {
    succeeds: ['owner'],
    needsNewScenario: true,
    listInputs: async (scenario, callerName) => [
      { body: { pinToken: await getPinToken(scenario, callerName), pin, deviceName } },
    ],
  },
  'POST /v1/auth/pin-reset': {
    succeeds: ['owner'],
    needsNewScenario: true,
    listInputs: async (scenario, callerName) => [
      { body: { pinToken: await getPinToken(scenario, callerName), deviceName } },
    ],
  },
  'POST /v1/auth/sign-up': {
    // An address with an account never gets a sign-up token, and no other token replaces one.
    succeeds: [],
    prepareInput: ({ owner }) => ({
      body: { signUpToken: owner.tokens.accessToken, profile, dataConsentVersion: DATA_CONSENT_VERSION, deviceName },
    }),
  },
  'POST /v1/auth/refresh': {
    succeeds: ['owner'],
    listInputs: ({ owner }, callerName) => [
      { body: { refreshToken: callerName === 'owner' ? owner.tokens.refreshToken : owner.sessionId } },
    ],
  },
  'POST /v1/auth/sign-out': { succeeds: SIGNED_IN, needsNewScenario: true },
};
