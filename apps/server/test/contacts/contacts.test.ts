import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { addOfferedContact, removeOfferedContact } from '../../src/features/contacts/contact-service.ts';
import { createTestServer } from '../support/test-server.ts';
import { createUserWithContact } from './alert-fixtures.ts';
import { generatePhoneNumber } from './alert-samples.ts';

const server = await createTestServer();
afterAll(server.close);

let user;
beforeEach(async () => {
  user = await createUserWithContact(server, { phoneNumber: '+919876543210' });
});

const listContacts = async () => (await user.request('GET /v1/contacts')).contacts;

async function addParentContact() {
  const { userId: parentId } = await server.createUser({ role: 'parent' });
  const offer = { parentId, name: 'Anita', phoneNumber: generatePhoneNumber(), language: 'en' };
  await runUserTransaction(server.database, user.userId, (transaction) =>
    addOfferedContact(transaction, user.owner, offer),
  );
  return parentId;
}

describe('contacts', () => {
  it.each([
    ['091234 56780', '+919123456780'],
    ['(+91) 91234-56780', '+919123456780'],
    ['९१२३४ ५६७८०', '+919123456780'],
    ['0044 7400 123456', '+447400123456'],
  ])('stores %s as %s', async (phoneNumber, expected) => {
    expect((await user.saveContact({ phoneNumber })).contacts).toMatchObject([{ phoneNumber: expected }]);
  });

  it.each([
    ['', 'phone_number_invalid'],
    ['112', 'phone_number_invalid'],
    ['011 2345 6789', 'phone_number_not_mobile'],
    ['98765 43210', 'contact_duplicate'],
  ])('refuses to add "%s" with %s', async (phoneNumber, code) => {
    await expect(user.saveContact({ phoneNumber }, randomUUID())).rejects.toMatchObject({ code });
  });

  it('keeps three contacts after concurrent requests for more', async () => {
    await Promise.allSettled(
      [1, 2, 3, 4].map(() => user.saveContact({ phoneNumber: generatePhoneNumber() }, randomUUID())),
    );
    expect(await listContacts()).toHaveLength(3);
  });

  it('is unchanged when another user writes and deletes the same id', async () => {
    const otherUser = await createUserWithContact(server);
    await otherUser.saveContact({ name: 'Other', phoneNumber: generatePhoneNumber() }, user.contactId);
    await otherUser.request('DELETE /v1/contacts/:contactId', { params: { contactId: user.contactId } });
    expect(await listContacts()).toMatchObject([{ name: 'Amma' }]);
  });

  it('stores the name and number encrypted', async () => {
    const rows = await server.database.selectFrom('emergencyContacts').selectAll().execute();
    expect(rows.flatMap(Object.values).join()).not.toMatch(/Amma|9876543210/);
  });

  it('adds an offered contact with autoNotify off', async () => {
    const parentId = await addParentContact();
    expect((await listContacts())[1]).toMatchObject({ name: 'Anita', autoNotify: false, offeredByParentId: parentId });
  });

  it('removes an offered contact that the child has edited', async () => {
    const parentId = await addParentContact();
    const { id, phoneNumber } = (await listContacts())[1];
    await user.saveContact({ name: 'Mum', phoneNumber }, id);
    await removeOfferedContact(server.database, { childId: user.userId, parentId });
    expect(await listContacts()).toMatchObject([{ name: 'Amma' }]);
  });
});
