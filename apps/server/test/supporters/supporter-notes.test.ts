import { randomUUID } from 'node:crypto';
import { createJournalEntry, DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/dump-database.ts';
import { createFamilyFlow, listNotificationKinds } from '../support/family-flow.ts';
import { createInvite, createSharingFlow, pullChanges } from '../support/sharing-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);
const { submitNote, createWaitingNote } = createSharingFlow(server);

const listNotes = async (owner) => (await owner.request('GET /v1/supporter-notes')).notes;
const getPage = (url) => server.signedOutClient.inject({ method: 'GET', url });
const postForm = (url, fields) =>
  server.signedOutClient.submitForm(url, { language: 'en', inviterName: 'Meera', ...fields });
const revokeInvite = (owner, { id }) => owner.request('DELETE /v1/invites/:inviteId', { params: { inviteId: id } });

describe('invites', () => {
  it('returns the same link when its creation is retried', async () => {
    const owner = await server.createUser();
    const invite = await createInvite(owner);
    expect(await createInvite(owner, { id: invite.id })).toEqual(invite);
  });

  it('refuses a second, different note', async () => {
    const { invite } = await createWaitingNote(await server.createUser());
    await expect(submitNote(invite.token, 'Another')).rejects.toMatchObject({ code: 'link_used' });
  });

  it('expires after 7 days', async () => {
    const { token } = await createInvite(await server.createUser());
    server.clock.advanceTime(7 * DAY_MS);
    await expect(submitNote(token, 'Late')).rejects.toMatchObject({ code: 'link_expired' });
  });

  it('is closed while the inviter lacks parental consent', async () => {
    const { child, setConsent } = await createFamilyFlow(server).createFamily();
    const { token } = await createInvite(child);
    await setConsent(false);
    await expect(submitNote(token, 'Hello')).rejects.toMatchObject({ code: 'link_revoked' });
  });

  it('refuses the 31st invite of a day', async () => {
    const owner = await server.createUser();
    for (let index = 0; index < 30; index++) await createInvite(owner);
    await expect(createInvite(owner)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('supporter notes', () => {
  it('keeps a note out of the journal until it is approved', async () => {
    const owner = await server.createUser();
    await createWaitingNote(owner);
    expect((await pullChanges(owner)).records).toEqual([]);
  });

  it('lists a waiting note without its text', async () => {
    const owner = await server.createUser();
    const { noteId } = await createWaitingNote(owner);
    expect(await listNotes(owner)).toEqual([{ id: noteId, authorName: 'Paati', createdAt: expect.any(String) }]);
  });

  it('notifies the owner', async () => {
    const owner = await server.createUser();
    await createWaitingNote(owner);
    expect(await listNotificationKinds(owner)).toEqual(['supporter_note']);
  });

  it('makes one note of a concurrent double submission', async () => {
    const owner = await server.createUser();
    const { token } = await createInvite(owner);
    await Promise.all([submitNote(token, 'Hello'), submitNote(token, 'Hello')]);
    expect(await listNotes(owner)).toHaveLength(1);
  });

  it('makes one sticky page of a repeated approval', async () => {
    const owner = await server.createUser();
    const { noteId } = await createWaitingNote(owner, ' One\r\nTwo\0 ');
    await owner.request('POST /v1/supporter-notes/:noteId/approval', { params: { noteId } });
    await owner.request('POST /v1/supporter-notes/:noteId/approval', { params: { noteId } });
    expect((await pullChanges(owner)).records).toMatchObject([
      { id: noteId, data: { kind: 'supporter', supporterName: 'Paati', body: createJournalEntry('One\nTwo').body } },
    ]);
  });

  it('removes a note that is deleted unread', async () => {
    const owner = await server.createUser();
    const { noteId } = await createWaitingNote(owner);
    await owner.request('DELETE /v1/supporter-notes/:noteId', { params: { noteId } });
    expect(await listNotes(owner)).toEqual([]);
  });

  it('counts the limit of 500 in graphemes', async () => {
    const { token } = await createInvite(await server.createUser());
    await expect(submitNote(token, 'நீ'.repeat(501))).rejects.toMatchObject({ code: 'supporter_note_too_long' });
    await expect(submitNote(token, 'நீ'.repeat(500))).resolves.toBeUndefined();
  });

  it('stores and logs neither the text nor the token in the clear', async () => {
    const marker = randomUUID();
    const { invite } = await createWaitingNote(await server.createUser(), marker);
    const storedText = (await dumpDatabase(server.config.databaseUrl)) + JSON.stringify(server.logLines);
    expect([marker, invite.token].filter((secret) => storedText.includes(secret))).toEqual([]);
  });
});

describe('note page', () => {
  it('uses nothing up on GET', async () => {
    const owner = await server.createUser();
    const { path, token } = await createInvite(owner);
    await getPage(path);
    await server.signedOutClient.request('GET /v1/note-links/:token', { params: { token } });
    expect((await owner.request('GET /v1/invites')).invites).toMatchObject([{ status: 'open' }]);
  });

  it('opens in the language of the invite', async () => {
    const { path } = await createInvite(await server.createUser(), { language: 'ta' });
    expect((await getPage(path)).body).toContain('<html lang="ta">');
  });

  it('escapes markup in the inviter’s name', async () => {
    const { path } = await createInvite(await server.createUser({ displayName: '<b>Meera</b>' }));
    expect((await getPage(path)).body).toContain('<h1>&lt;b&gt;Meera&lt;/b&gt; invited you');
  });

  it('keeps the text, escaped, when the submission fails', async () => {
    const owner = await server.createUser();
    const invite = await createInvite(owner);
    await revokeInvite(owner, invite);
    expect((await postForm(invite.path, { text: '</textarea>Hi' })).body).toContain('>&lt;/textarea&gt;Hi</textarea>');
  });

  it('sends nothing when a suggested opening is added', async () => {
    const owner = await server.createUser();
    await postForm((await createInvite(owner)).path, { text: 'Hi.', opening: 'remember' });
    expect(await listNotes(owner)).toEqual([]);
  });

  it('submits the note form from the language menu', async () => {
    const { body } = await getPage((await createInvite(await server.createUser())).path);
    expect(body).toMatch(/form="note-form" name="selectedLanguage" value="ta".*<form id="note-form"/s);
  });

  it('keeps the text when the language changes', async () => {
    const { path } = await createInvite(await server.createUser());
    const { body } = await postForm(path, { text: 'Hi.', selectedLanguage: 'ta' });
    expect(body).toMatch(/<html lang="ta">.*>Hi\.<\/textarea>/s);
  });

  it('sends nothing when the language changes', async () => {
    const owner = await server.createUser();
    await postForm((await createInvite(owner)).path, { text: 'Hi.', selectedLanguage: 'ta' });
    expect(await listNotes(owner)).toEqual([]);
  });

  it('reads the same after the owner rejects the note and removes the invite', async () => {
    const owner = await server.createUser();
    const { invite, noteId } = await createWaitingNote(owner);
    const expectedBody = (await getPage(invite.path)).body;
    await owner.request('DELETE /v1/supporter-notes/:noteId', { params: { noteId } });
    await revokeInvite(owner, invite);
    expect((await getPage(invite.path)).body).toBe(expectedBody);
  });

  it.each([
    ['This invite is no longer open', revokeInvite],
    ['This link has been used', (_owner, { token }) => submitNote(token, 'Hello')],
    ['This link has expired', () => server.clock.advanceTime(7 * DAY_MS)],
  ])('says "%s"', async (expectedTitle, closeInvite) => {
    const owner = await server.createUser();
    const invite = await createInvite(owner);
    await closeInvite(owner, invite);
    expect((await getPage(invite.path)).body).toContain(expectedTitle);
  });

  it('returns the text without a send button once the link is revoked', async () => {
    const owner = await server.createUser();
    const invite = await createInvite(owner);
    await revokeInvite(owner, invite);
    const { body } = await postForm(invite.path, { text: 'Well done.' });
    expect(body).toContain('Well done.');
    expect(body).not.toContain('Send note');
  });

  it('explains a link from another region', async () => {
    expect((await getPage(`/invite/eu-${'0'.repeat(40)}`)).body).toContain('This link is for another country');
  });
});
