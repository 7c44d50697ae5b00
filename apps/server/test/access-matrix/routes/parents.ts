import { randomUUID } from 'node:crypto';
import { generateEmail } from '../../support/auth-flow.ts';
import { EVERYONE, YOUTH, type AccessRule, type RuleByRoute } from '../access-rule.ts';

const note = { id: randomUUID(), text: 'Dinner at eight' };

function createParentRule(body?: object): AccessRule {
  return {
    succeeds: ['parent'],
    writers: ['parent'],
    prepareInput: ({ owner }) => ({ params: { childId: owner.userId }, body }),
  };
}

/** A parent has their own link. Everyone else tries a link that the owner could have given them. */
function getPageToken({ pageTokenByCaller, noteInvite }, callerName) {
  return pageTokenByCaller[callerName] ?? noteInvite.token;
}

function createChildPageRule(body?: object): AccessRule {
  return {
    succeeds: ['parent'],
    writers: ['parent'],
    listInputs: (scenario, callerName) => [
      { params: { token: getPageToken(scenario, callerName), childId: scenario.owner.userId }, body },
    ],
  };
}

const ownPageRule: AccessRule = {
  succeeds: ['parent', 'revokedParent'],
  listInputs: (scenario, callerName) => [{ params: { token: getPageToken(scenario, callerName) } }],
};

export const rules: RuleByRoute = {
  'GET /v1/parent-notes': { succeeds: YOUTH },
  'DELETE /v1/parent-notes/:noteId': {
    succeeds: ['owner'],
    prepareInput: async ({ owner }) => ({
      params: { noteId: (await owner.request('GET /v1/parent-notes')).notes[0].id },
    }),
  },
  'PUT /v1/parent-notes/mute': { succeeds: YOUTH, prepareInput: () => ({ body: { isMuted: true } }) },
  'GET /v1/parent-link': { succeeds: YOUTH },
  'POST /v1/parent-link/contact': { succeeds: ['owner'] },
  'POST /v1/parent-link/former-contact': { succeeds: YOUTH, prepareInput: () => ({ body: { shouldKeep: false } }) },

  'GET /v1/children': { succeeds: ['parent', 'revokedParent'] },
  'PUT /v1/children/:childId/consent': createParentRule({ hasConsent: true }),
  'PUT /v1/children/:childId/contact-offer': createParentRule({ phoneNumber: '098765 43210' }),
  'DELETE /v1/children/:childId/contact-offer': createParentRule(),
  'POST /v1/children/:childId/notes': createParentRule(note),

  'GET /parent': { succeeds: EVERYONE },
  'POST /parent': { succeeds: EVERYONE, listInputs: () => [{ body: { email: generateEmail(), language: 'en' } }] },
  'GET /parent/:token': ownPageRule,
  // An unknown token is redirected to the page that explains it.
  'POST /parent/:token/renewal': { ...ownPageRule, succeeds: EVERYONE },
  // The revoked parent is redirected to their own page.
  'GET /parent/:token/children/:childId/consent': {
    ...createChildPageRule(),
    succeeds: ['parent', 'revokedParent'],
    writers: [],
  },
  'POST /parent/:token/children/:childId/consent': createChildPageRule({ change: 'restore' }),
  'POST /parent/:token/children/:childId/note': createChildPageRule({ ...note, language: 'en' }),
};
