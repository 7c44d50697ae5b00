import { randomUUID } from 'node:crypto';
import { createInvite } from '../../support/sharing-flow.ts';
import { SIGNED_IN, type RuleByRoute } from '../access-rule.ts';

export const rules: RuleByRoute = {
  'GET /v1/invites': { succeeds: SIGNED_IN },
  'POST /v1/invites': {
    succeeds: ['owner'],
    prepareInput: ({ bookId }) => ({ body: { id: randomUUID(), name: 'Riya', language: 'en', bookId } }),
  },
  'DELETE /v1/invites/:inviteId': {
    succeeds: ['owner'],
    prepareInput: async ({ owner }) => ({ params: { inviteId: (await createInvite(owner)).id } }),
  },
};
