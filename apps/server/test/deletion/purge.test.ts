import { randomUUID } from 'node:crypto';
import { createJournalEntry, DAY_MS } from '@wellness/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { findAccountById, hashEmail } from '../../src/features/account/account-repository.ts';
import { createUserRecords } from '../../src/features/sync/create-user-records.ts';
import { PIN, WRONG_PIN } from '../app-lock/pin-fixtures.ts';
import { createSharedBook } from '../attachments/attachment-fixtures.ts';
import { createUserWithContact } from '../contacts/alert-fixtures.ts';
import { createAuthFlow } from '../support/auth-flow.ts';
import { createFamilyFlow } from '../support/family-flow.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
const { context, database } = server;
const { attachmentStore } = server.fakes;
const { createFamily, createPendingChild, requestParentPagePath } = createFamilyFlow(server);
afterAll(server.close);

const eraseAccount = (user) => user.request('POST /v1/account/deletion', { body: { mode: 'erase', pin: null } });
const hasAccount = async ({ userId }) => (await findAccountById(context, database, userId)) !== undefined;

async function runPurgeJobAfter(dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await server.runCronJob('purge-accounts');
}

/** Walks the catalogue, pg-boss included. A row's text form shows bytea as hexadecimal. */
async function listTablesContaining(value: string | Buffer) {
  const hexValue = Buffer.from(value).toString('hex');
  const textValue = typeof value === 'string' ? value : hexValue;
  const { rows: tables } = await sql`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`.execute(database);
  const tableNames = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      select from ${sql.table(name)} as entry
      where strpos(entry::text, ${textValue}) > 0 or strpos(entry::text, ${hexValue}) > 0 limit 1`.execute(database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

function createEntry(user, { attachments = [], bookId }) {
  const createdAt = server.clock.getCurrentTime().toISOString();
  const data = createJournalEntry('Rain', { attachments });
  return createUserRecords(context, user.userId, [
    { type: 'journal_entry', data, localDate: '2027-08-10', createdAt, bookId },
  ]);
}

async function uploadPhoto(user) {
  const attachmentId = randomUUID();
  const file = { id: attachmentId, byteCount: 100, sha256: 'a'.repeat(64) };
  await createEntry(user, { attachments: [{ ...file, kind: 'photo', width: 4, height: 3, caption: '' }] });
  const headers = { 'content-type': 'application/octet-stream' };
  const body = Buffer.concat([Buffer.from('ffd8ff', 'hex'), Buffer.alloc(97)]);
  const { statusCode } = await user.inject({ method: 'PUT', url: `/v1/attachments/${attachmentId}`, headers, body });
  expect(statusCode).toBe(204);
  return { userId: user.userId, attachmentId };
}

/** An adult who is also a parent, with a chat, an alert, a PIN, and pages in their own journal and a shared one. */
async function createUserWithData() {
  const user = await createUserWithContact(server);
  const family = await createFamily(undefined, user);
  await requestParentPagePath(user.account.email);
  await createAuthFlow(server).requestCode(user.account.email);
  await user.sendReport();
  const { bookId } = await createSharedBook(server, user);
  await createEntry(user, { bookId });
  const chatMessage = { id: randomUUID(), text: 'Long day', isNearOwnExam: false };
  await user.inject({ method: 'POST', url: '/v1/chat/messages', body: chatMessage });
  await user.request('PUT /v1/pin', { body: { pin: null, newPin: PIN } });
  await user.inject({ method: 'POST', url: '/v1/pin/verification', body: { pin: WRONG_PIN } });
  return { user, child: family.child, photo: await uploadPhoto(user), alertId: (await user.listAlerts())[0].id };
}

describe('30 days after a deletion', () => {
  let user, child, photo, alertId, tableNamesBefore;

  beforeAll(async () => {
    ({ user, child, photo, alertId } = await createUserWithData());
    tableNamesBefore = await listTablesContaining(user.userId);
    await user.request('POST /v1/account/deletion', { body: { mode: 'delete', pin: PIN } });
    await runPurgeJobAfter(30);
  });

  it("no table holds the user's id", async () => {
    expect(tableNamesBefore).toEqual(
      expect.arrayContaining(['pgboss.job', 'public.chat_messages', 'public.data_keys', 'public.sync_records']),
    );
    expect(await listTablesContaining(user.userId)).toEqual([]);
  });

  it("no table holds the user's e-mail address", async () => {
    expect(await listTablesContaining(user.account.email)).toEqual([]);
  });

  it('no table holds the hash of that address', async () => {
    expect(await listTablesContaining(hashEmail(context, user.account.email))).toEqual([]);
  });

  it("no job refers to the user's alert", async () => {
    expect(await listTablesContaining(alertId)).toEqual([]);
  });

  it("their child's consent link holds no encrypted copy of the address", async () => {
    const link = await database
      .selectFrom('consentLinks')
      .selectAll()
      .where('childId', '=', child.userId)
      .executeTakeFirst();
    const childKey = await context.contentCipher.loadDataKey(database, child.userId);
    expect(childKey.decryptText(link.id, link.encryptedParentEmail)).toBe('');
  });

  it('the attachment store holds nothing of theirs', async () => {
    expect(await attachmentStore.getObject(photo)).toBeNull();
  });
});

describe('erasing', () => {
  const findBook = (bookId) => database.selectFrom('books').selectAll().where('id', '=', bookId).executeTakeFirst();

  it('is blocked by no foreign key except the owner of a book', async () => {
    const { rows } = await sql`
      select conrelid::regclass::text as name from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace and confdeltype not in ('c', 'n')`.execute(
      database,
    );
    expect(rows).toEqual([{ name: 'books' }]);
  });

  it('passes a shared book to another member', async () => {
    const member = await server.createUser();
    const { owner, bookId } = await createSharedBook(server, member);
    await eraseAccount(owner);
    expect((await findBook(bookId)).ownerId).toBe(member.userId);
  });

  it('deletes a book and its key with its last member', async () => {
    const member = await server.createUser();
    const { owner, bookId } = await createSharedBook(server, member);
    await eraseAccount(member);
    await eraseAccount(owner);
    expect(await listTablesContaining(bookId)).toEqual([]);
  });

  it.each(['parent', 'child'])('leaves the id of a %s in no table', async (role) => {
    const family = await createFamily();
    await family.sendNote('Eat something');
    await family.offerContact();
    await eraseAccount(family[role]);
    expect(await listTablesContaining(family[role].userId)).toEqual([]);
  });

  it('deletes the files in the next job when the attachment store is down', async () => {
    const user = await server.createUser();
    const photo = await uploadPhoto(user);
    vi.spyOn(attachmentStore, 'deleteUserObjects').mockRejectedValueOnce(new Error('Store unavailable'));
    await eraseAccount(user);
    await runPurgeJobAfter(0);
    expect(await attachmentStore.getObject(photo)).toBeNull();
  });
});

describe('the purge job', () => {
  it('keeps a deleted account on day 29', async () => {
    const user = await server.createUser({ state: 'deleted' });
    await runPurgeJobAfter(29);
    expect(await hasAccount(user)).toBe(true);
  });

  it('keeps an unapproved account on day 29', async () => {
    const child = await createPendingChild();
    await runPurgeJobAfter(29);
    expect(await hasAccount(child)).toBe(true);
  });

  it('purges an unapproved account on day 30', async () => {
    const child = await createPendingChild();
    await runPurgeJobAfter(30);
    expect(await hasAccount(child)).toBe(false);
  });

  it('keeps a child whose approving parent was erased', async () => {
    const { parent, child } = await createFamily();
    await eraseAccount(parent);
    await runPurgeJobAfter(31);
    expect(await hasAccount(child)).toBe(true);
  });
});
