import { randomUUID } from 'node:crypto';
import { createInvite, createWaitingNote, NOTE_TEXT } from '../e2e/support/sharing.ts';
import { TAMIL_CHILD_NAME, TAMIL_NOTE_TEXT } from '../e2e/support/tamil-text.ts';
import { callApi } from '../support/dev-api.ts';
import type { ScreenDefinition, ScreenState } from './screen-definition.ts';
import {
  clickToShow,
  createRequestStates,
  seedBeforePath,
  selectLanguageWithButton,
  selectPageLanguage,
  UNKNOWN_LINK_TOKEN,
  waitForText,
} from './state-helpers.ts';

const notesPath = seedBeforePath('/notes', async (session) => {
  await createWaitingNote(session);
  await createInvite(session, { name: 'Paati' });
});
const notePath: ScreenState['path'] = async ({ session }) => (await createWaitingNote(session)).path;

/** target selects the app's screen or the server's page. */
function createLinkStates(target: 'path' | 'url'): Record<string, ScreenState> {
  const path: ScreenState['path'] = async ({ session }) => (await createInvite(session))[target];
  return {
    writing: { isSignedOut: true, path, prepare: ({ page }) => page.getByRole('textbox').fill(NOTE_TEXT) },
    tamil: {
      account: { displayName: TAMIL_CHILD_NAME },
      isSignedOut: true,
      path: async ({ session }) => (await createInvite(session, { language: 'ta' }))[target],
      prepare: ({ page }) => page.getByRole('textbox').fill(TAMIL_NOTE_TEXT),
    },
    sent: {
      isSignedOut: true,
      path,
      async prepare({ page }) {
        await page.getByRole('textbox').fill(NOTE_TEXT);
        await clickToShow(page, 'button', 'Send note', 'Thank you for writing');
      },
    },
    'send-failed': {
      isSignedOut: true,
      path: async ({ session }) => (await createInvite(session, { id: session.account.id }))[target],
      async prepare({ page, session }) {
        await page.getByRole('textbox').fill(NOTE_TEXT);
        await callApi(session, `DELETE /v1/invites/${session.account.id}`);
        await clickToShow(page, 'button', 'Send note', 'Your words are still here');
      },
    },
    used: {
      isSignedOut: true,
      path: async ({ session }) => (await createWaitingNote(session)).invite[target],
      prepare: waitForText('Each link works once'),
    },
  };
}

export const screens: ScreenDefinition[] = [
  {
    name: 'notes',
    route: '(youth)/notes/index',
    states: {
      waiting: { path: notesPath, prepare: waitForText('Open until') },
      invite: {
        path: '/notes',
        prepare: ({ page }) => clickToShow(page, 'button', 'Ask for a note', 'Their language'),
      },
      share: { path: notesPath, prepare: ({ page }) => clickToShow(page, 'button', 'Paati', 'Share the link') },
      'delete-unread': {
        path: notesPath,
        prepare: ({ page }) => clickToShow(page, 'button', 'without reading it', 'gone for good'),
      },
      empty: { path: '/notes', prepare: waitForText('A few kind words') },
      ...createRequestStates({ path: '/notes' }, '**/v1/supporter-notes'),
    },
  },
  {
    name: 'note-review',
    route: '(youth)/notes/[noteId]',
    states: {
      waiting: { path: notePath, prepare: waitForText('Keep this in your journal?') },
      options: { path: notePath, prepare: ({ page }) => clickToShow(page, 'button', 'More options', 'Decide later') },
      kept: {
        path: notePath,
        hasMotion: true,
        prepare: ({ page }) => clickToShow(page, 'button', 'Keep it', 'on a hard day'),
      },
      ...createRequestStates({ path: `/notes/${randomUUID()}` }, '**/v1/supporter-notes/*'),
    },
  },
  {
    name: 'note-link',
    route: 'invite/[token]',
    showVariant: selectLanguageWithButton,
    states: {
      ...createLinkStates('path'),
      discard: {
        isSignedOut: true,
        path: async ({ session }) => (await createInvite(session)).path,
        async prepare({ page }) {
          await page.getByRole('textbox').fill(NOTE_TEXT);
          await clickToShow(page, 'button', 'Close', 'Leave without sending?');
        },
      },
      ...createRequestStates({ isSignedOut: true, path: `/invite/${UNKNOWN_LINK_TOKEN}` }, '**/v1/note-links/*'),
    },
  },
  { name: 'note-page', route: null, showVariant: selectPageLanguage, states: createLinkStates('url') },
];
