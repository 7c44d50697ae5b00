import { createInvite, createSharingFlow } from '../../support/sharing-flow.ts';
import { EVERYONE, YOUTH, type AccessRule, type RuleByRoute } from '../access-rule.ts';
import { PRIVATE_MARKER, type Scenario } from '../scenario.ts';

const getLinkInput = ({ noteInvite }: Scenario) => ({ params: { token: noteInvite.token } });

async function createNote({ server, owner }: Scenario) {
  const { noteId } = await createSharingFlow(server).createWaitingNote(owner, PRIVATE_MARKER);
  return { params: { noteId } };
}

/** The link is the credential. The first submission makes the note, and its repetitions succeed. */
function createSubmissionRule(body: object): AccessRule {
  return {
    succeeds: EVERYONE,
    writers: EVERYONE,
    prepareInput: async ({ owner }) => ({
      params: { token: (await createInvite(owner, { name: PRIVATE_MARKER })).token },
      body,
    }),
  };
}

export const rules: RuleByRoute = {
  'GET /invite/:token': { succeeds: EVERYONE, prepareInput: getLinkInput },
  'GET /v1/note-links/:token': { succeeds: EVERYONE, prepareInput: getLinkInput },
  'POST /invite/:token': createSubmissionRule({ text: 'Hello', language: 'en', inviterName: 'Meera' }),
  'POST /v1/note-links/:token': createSubmissionRule({ text: 'Hello' }),
  'GET /v1/supporter-notes': { succeeds: YOUTH },
  'GET /v1/supporter-notes/:noteId': { succeeds: ['owner'], prepareInput: ({ noteId }) => ({ params: { noteId } }) },
  'POST /v1/supporter-notes/:noteId/approval': { succeeds: ['owner'], prepareInput: createNote },
  'DELETE /v1/supporter-notes/:noteId': { succeeds: YOUTH, prepareInput: createNote },
};
