import { randomUUID } from 'node:crypto';
import { BOOK_DETAILS } from '../../support/sharing-flow.ts';
import { EVERYONE, SIGNED_IN, type RuleByRoute } from '../access-rule.ts';
import type { Scenario } from '../scenario.ts';

const getLinkInput = ({ joinInvite }: Scenario) => ({ params: { token: joinInvite.token } });

async function createJoinRequest({ server, book, bookId }: Scenario) {
  const requester = await server.createUser();
  await book.addRequest(requester);
  return { params: { bookId, userId: requester.userId } };
}

export const rules: RuleByRoute = {
  'GET /v1/books': { succeeds: SIGNED_IN },
  'PUT /v1/books/:bookId': {
    succeeds: ['owner'],
    prepareInput: ({ bookId }) => ({ params: { bookId }, body: BOOK_DETAILS }),
  },
  'DELETE /v1/books/:bookId/members/:userId': {
    succeeds: ['owner'],
    needsNewScenario: true,
    prepareInput: ({ bookId, owner }) => ({ params: { bookId, userId: owner.userId } }),
  },
  'GET /join/:token': { succeeds: EVERYONE, prepareInput: getLinkInput },
  'GET /v1/join-links/:token': { succeeds: EVERYONE, prepareInput: getLinkInput },
  // The first outsider to submit uses the link up. For a member it does nothing.
  'POST /v1/join-links/:token': {
    succeeds: ['supporter', 'owner', 'member'],
    writers: ['supporter', ...EVERYONE],
    prepareInput: getLinkInput,
  },
  'POST /v1/books/:bookId/join-requests/:userId/approval': { succeeds: ['owner'], prepareInput: createJoinRequest },
  'DELETE /v1/books/:bookId/join-requests/:userId': { succeeds: ['owner'], prepareInput: createJoinRequest },
  'POST /v1/books/:bookId/reports': {
    succeeds: ['owner', 'member'],
    writers: ['member'],
    prepareInput: ({ bookId, bookEntryId, owner }) => ({
      params: { bookId },
      body: { id: randomUUID(), reportedUserId: owner.userId, entryId: bookEntryId, reason: 'other' },
    }),
  },
  'PUT /v1/blocks/:userId': {
    succeeds: ['member'],
    writers: ['member'],
    needsNewScenario: true,
    prepareInput: ({ owner }) => ({ params: { userId: owner.userId } }),
  },
  'DELETE /v1/blocks/:userId': {
    succeeds: SIGNED_IN,
    async prepareInput(scenario) {
      const params = { userId: (await createJoinRequest(scenario)).params.userId };
      await scenario.owner.request('PUT /v1/blocks/:userId', { params });
      return { params };
    },
  },
};
