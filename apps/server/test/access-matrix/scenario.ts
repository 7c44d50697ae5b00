import { randomUUID } from 'node:crypto';
import { createJournalEntry } from '@wellness/domain';
import { linkSampleFamily } from '../../../../dev/server/src/seed/parents.ts';
import { sendParentPageMail } from '../../src/features/parents/parent-page-links.ts';
import { createReport, generatePhoneNumber } from '../contacts/alert-samples.ts';
import { createFamilyFlow } from '../support/family-flow.ts';
import { createBook, createEntryRecord, createInvite, createSharingFlow, pushEntry } from '../support/sharing-flow.ts';
import type { SignedInClient } from '../support/test-client.ts';
import type { TestServer } from '../support/test-server.ts';

/** Part of everything that only the owner may read. */
export const PRIVATE_MARKER = 'private-marker';
/** Part of the owner's entry in the shared book. */
export const BOOK_MARKER = 'book-marker';

export const BINARY_HEADERS = { 'content-type': 'application/octet-stream' };
export const createJpeg = (text: string) => Buffer.concat([Buffer.from('ffd8ff', 'hex'), Buffer.from(text)]);

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** The owner's first parent withdrew consent, and the second gave it. */
async function createParents(server: TestServer) {
  const flow = createFamilyFlow(server);
  async function getPageToken({ account }: SignedInClient) {
    await sendParentPageMail(server.context, account.id);
    return flow.getLinkPath(account.email).split('/').at(-1);
  }

  const email = `${PRIVATE_MARKER}-${randomUUID()}@example.test`;
  const {
    child,
    parent: revokedParent,
    setConsent,
  } = await flow.createFamily({ email, entitlements: ['shared_journals'] });
  const revokedParentToken = await getPageToken(revokedParent);
  await setConsent(false);
  const parent = await server.createUser({ role: 'parent' });
  await linkSampleFamily(server.context, { parent: parent.account, child: child.account });
  const params = { childId: child.userId };
  await parent.request('POST /v1/children/:childId/notes', { params, body: { id: randomUUID(), text: 'Hello' } });
  await parent.request('PUT /v1/children/:childId/contact-offer', {
    params,
    body: { phoneNumber: generatePhoneNumber() },
  });

  const pageTokenByCaller = { parent: await getPageToken(parent), revokedParent: revokedParentToken };
  return { owner: await server.signIn(child.account, PRIVATE_MARKER), parent, revokedParent, pageTokenByCaller };
}

async function createPrivateData(server: TestServer, owner: SignedInClient) {
  const [attachmentId, contactId] = [randomUUID(), randomUUID()];
  const photo = {
    kind: 'photo',
    id: attachmentId,
    byteCount: 17,
    sha256: 'a'.repeat(64),
    width: 4,
    height: 3,
    caption: '',
  };
  const privateRecord = createEntryRecord(
    owner.userId,
    null,
    createJournalEntry(PRIVATE_MARKER, { attachments: [photo] }),
  );
  await owner.request('POST /v1/sync/push', { body: { records: [privateRecord] } });
  await owner.inject({
    method: 'PUT',
    url: `/v1/attachments/${attachmentId}`,
    headers: BINARY_HEADERS,
    body: createJpeg(PRIVATE_MARKER),
  });

  await owner.inject({ method: 'POST', url: '/v1/chat/messages', body: { id: randomUUID(), text: PRIVATE_MARKER } });
  const { messages } = await owner.request('GET /v1/chat/messages');

  const contact = { name: PRIVATE_MARKER, phoneNumber: generatePhoneNumber(), language: 'en', autoNotify: true };
  await owner.request('PUT /v1/contacts/:contactId', { params: { contactId }, body: contact });
  const crisisReport = createReport(server.clock.getCurrentTime());
  const { alerts } = await owner.request('POST /v1/crisis-events', {
    body: { reports: [crisisReport], sentAt: crisisReport.createdAt },
  });

  const { noteId } = await createSharingFlow(server).createWaitingNote(owner, PRIVATE_MARKER);
  return {
    privateRecord,
    attachmentId,
    contactId,
    crisisReport,
    noteId,
    messageId: messages[0].id,
    alertId: alerts[0].id,
  };
}

/** A young person with data of every kind, and one caller for each relationship to them. */
export async function createScenario(server: TestServer) {
  const { owner, parent, revokedParent, pageTokenByCaller } = await createParents(server);
  const [supporter, member, removedMember, stranger] = await Promise.all([
    server.createUser({ role: 'supporter' }),
    server.createUser(),
    server.createUser(),
    server.createUser({ entitlements: ['shared_journals'] }),
  ]);

  const book = await createBook(owner);
  await book.addMember(member);
  await book.addMember(removedMember);
  const bookEntry = await pushEntry(owner, book.bookId, BOOK_MARKER);
  await book.removeMember(removedMember);

  return {
    ...(await createPrivateData(server, owner)),
    server,
    owner,
    callers: {
      owner,
      parent,
      revokedParent,
      supporter,
      member,
      removedMember,
      stranger,
      signedOut: server.signedOutClient,
    },
    pageTokenByCaller,
    book,
    bookId: book.bookId,
    bookEntryId: bookEntry.id,
    noteInvite: await createInvite(owner, { name: PRIVATE_MARKER }),
    joinInvite: await createInvite(owner, { name: PRIVATE_MARKER, bookId: book.bookId }),
  };
}
