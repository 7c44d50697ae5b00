import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'PUT /v1/pin': { succeeds: SIGNED_IN, prepareInput: () => ({ body: { pin: null, newPin: null } }) },
  'POST /v1/pin/verification': { succeeds: SIGNED_IN, prepareInput: () => ({ body: { pin: null } }) },
  'POST /v1/pin/reset-code': { succeeds: SIGNED_IN },
  'POST /v1/pin/reset': {
    succeeds: ['owner'],
    needsNewScenario: true,
    async prepareInput({ server, owner }) {
      await owner.request('POST /v1/pin/reset-code');
      return { body: { code: /^\d{6}$/m.exec(server.inbox.listMessages(owner.account.email)[0].text)[0] } };
    },
  },
  'DELETE /v1/pin/reset': { succeeds: SIGNED_IN },
  'GET /v1/devices': { succeeds: SIGNED_IN },
  'DELETE /v1/devices/:deviceId': {
    succeeds: SIGNED_IN,
    prepareInput: async ({ server, owner }) => ({
      params: { deviceId: (await server.signIn(owner.account)).sessionId },
    }),
  },
};
