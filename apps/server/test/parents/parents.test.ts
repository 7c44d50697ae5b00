import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wellness/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createFamilyFlow, listContactNames, listNoteTexts, listNotificationKinds } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);
const { createFamily } = createFamilyFlow(server);

async function deleteNewestNote(child, caller = child) {
  const [{ id: noteId }] = (await child.request('GET /v1/parent-notes')).notes;
  return caller.request('DELETE /v1/parent-notes/:noteId', { params: { noteId } });
}

const muteNotes = (child) => child.request('PUT /v1/parent-notes/mute', { body: { isMuted: true } });
const acceptOffer = (child) => child.request('POST /v1/parent-link/contact');

describe('a note from home', () => {
  it('reaches the child with the name of its author', async () => {
    const { child, sendNote } = await createFamily();
    await sendNote(' Proud of you. ');
    expect((await child.request('GET /v1/parent-notes')).notes).toMatchObject([
      { text: 'Proud of you.', authorName: 'Amma' },
    ]);
  });

  it('can hold 500 Tamil graphemes', async () => {
    const { child, sendNote } = await createFamily();
    await sendNote('கொ'.repeat(500));
    expect(await listNoteTexts(child)).toEqual(['கொ'.repeat(500)]);
  });

  it.each([
    ['parent_note_empty', ' \n'],
    ['parent_note_too_long', 'a'.repeat(501)],
    ['parent_note_too_long', `a${'\u0301'.repeat(9000)}`],
  ])('is refused with %s', async (code, text) => {
    await expect((await createFamily()).sendNote(text)).rejects.toMatchObject({ code });
  });

  it('is admitted for exactly 10 of 14 concurrent requests', async () => {
    const { child, sendNote } = await createFamily();
    await Promise.allSettled(Array.from({ length: 14 }, () => sendNote('Hello')));
    expect(await listNoteTexts(child)).toHaveLength(10);
  });

  it('stays deleted when its request is repeated', async () => {
    const { child, sendNote } = await createFamily();
    const id = randomUUID();
    await sendNote('Hello', id);
    await deleteNewestNote(child);
    await sendNote('Hello', id);
    expect(await listNoteTexts(child)).toEqual([]);
  });

  it('cannot be deleted by another user', async () => {
    const { child, sendNote } = await createFamily();
    await sendNote('Hello');
    await expect(deleteNewestNote(child, await server.createUser())).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is not listed for a sibling', async () => {
    const { parent, sendNote } = await createFamily();
    const { child: sibling } = await createFamily({}, parent);
    await sendNote('Hello');
    expect(await listNoteTexts(sibling)).toEqual([]);
  });

  it('moves to the second page after 20 newer notes', async () => {
    const { child, sendNote } = await createFamily();
    for (let index = 0; index < 21; index++) {
      server.clock.advanceTime(DAY_MS);
      await sendNote(`Note ${index}`);
    }
    const { nextCursor: cursor } = await child.request('GET /v1/parent-notes');
    expect(await child.request('GET /v1/parent-notes', { query: { cursor } })).toMatchObject({
      notes: [{ text: 'Note 0' }],
      nextCursor: null,
    });
  });
});

describe('notifications', () => {
  it('hold only ids and the kind', async () => {
    const { child, sendNote } = await createFamily();
    await sendNote('Hello');
    expect((await child.request('GET /v1/notifications')).items).toEqual([
      { id: expect.any(String), kind: 'parent_note', subjectId: expect.any(String) },
    ]);
  });

  it('announce no note, earlier or later, after a mute', async () => {
    const { child, sendNote } = await createFamily();
    await sendNote('Before');
    await muteNotes(child);
    await sendNote('After');
    expect(await listNotificationKinds(child)).toEqual([]);
  });

  it.each([
    ['child', []],
    ['parent', ['parent_note']],
  ])('marked as read by the %s leave the child with %j', async (reader, expectedKinds) => {
    const family = await createFamily();
    await family.sendNote('Hello');
    const [{ id }] = (await family.child.request('GET /v1/notifications')).items;
    await family[reader].request('POST /v1/notifications/read', { body: { itemIds: [id] } });
    expect(await listNotificationKinds(family.child)).toEqual(expectedKinds);
  });
});

describe('a contact offer', () => {
  it('adds no contact by itself', async () => {
    const { child, offerContact } = await createFamily();
    await offerContact();
    expect(await listContactNames(child)).toEqual([]);
  });

  it('notifies the child once when it is repeated', async () => {
    const { child, offerContact } = await createFamily();
    await offerContact('98765-43210');
    await offerContact('+91 ९८७६५ ४३२१०');
    expect(await listNotificationKinds(child)).toEqual(['contact_offer']);
  });

  it('becomes a contact without automatic alerts when the child accepts it', async () => {
    const { child, offerContact } = await createFamily();
    await offerContact();
    await acceptOffer(child);
    expect((await child.request('GET /v1/contacts')).contacts).toMatchObject([
      { name: 'Amma', phoneNumber: '+919876543210', autoNotify: false },
    ]);
  });

  it('cannot be accepted by a sibling', async () => {
    const { parent, offerContact } = await createFamily();
    const { child: sibling } = await createFamily({}, parent);
    await offerContact();
    await expect(acceptOffer(sibling)).rejects.toMatchObject({ code: 'contact_offer_not_found' });
  });

  describe('that is withdrawn', () => {
    async function withdrawAcceptedOffer() {
      const { parent, child, params, offerContact } = await createFamily();
      await offerContact();
      await acceptOffer(child);
      await parent.request('DELETE /v1/children/:childId/contact-offer', { params });
      return child;
    }

    it('removes the contact', async () => {
      expect(await listContactNames(await withdrawAcceptedOffer())).toEqual([]);
    });

    it('tells the child', async () => {
      expect(await listNotificationKinds(await withdrawAcceptedOffer())).toEqual(['contact_offer_withdrawn']);
    });
  });
});

describe('a parent', () => {
  const NOTE_ROUTE = ['POST /v1/children/:childId/notes', { id: randomUUID(), text: 'Hello' }];
  const OFFER_ROUTE = ['PUT /v1/children/:childId/contact-offer', { phoneNumber: '9876543210' }];

  it('sees the name of the child and none of their choices', async () => {
    const { parent, child, sendNote, offerContact } = await createFamily();
    await sendNote('Hello');
    await offerContact();
    await Promise.all([acceptOffer(child), deleteNewestNote(child), muteNotes(child)]);
    expect(await parent.request('GET /v1/children')).toEqual({
      children: [{ id: child.userId, name: 'Meera', hasConsent: true, offeredPhoneNumber: '+91 98765 43210' }],
    });
  });

  it.each([
    NOTE_ROUTE,
    OFFER_ROUTE,
    ['PUT /v1/children/:childId/consent', { hasConsent: false }],
    ['DELETE /v1/children/:childId/contact-offer', undefined],
  ])('is refused %s for the child of another parent', async (route, body) => {
    const [{ parent }, { params }] = await Promise.all([createFamily(), createFamily()]);
    await expect(parent.request(route, { params, body })).rejects.toMatchObject({ code: 'child_not_found' });
  });

  it.each([NOTE_ROUTE, OFFER_ROUTE])('is refused %s after revoking consent', async (route, body) => {
    const { parent, params, setConsent } = await createFamily();
    await setConsent(false);
    await expect(parent.request(route, { params, body })).rejects.toMatchObject({ code: 'child_consent_withdrawn' });
  });

  it.each(['parentNotes', 'parentNoteMutes', 'emergencyContacts', 'notifications'])(
    'reads no row of %s under row-level security',
    async (tableName) => {
      const { parent, child, sendNote, offerContact } = await createFamily();
      await Promise.all([sendNote('Hello'), offerContact()]);
      await Promise.all([acceptOffer(child), muteNotes(child)]);
      const countRows = async ({ userId }) =>
        (
          await runUserTransaction(server.database, userId, (transaction) =>
            transaction.selectFrom(tableName).selectAll().execute(),
          )
        ).length;
      expect({ child: await countRows(child), parent: await countRows(parent) }).toEqual({ child: 1, parent: 0 });
    },
  );
});
