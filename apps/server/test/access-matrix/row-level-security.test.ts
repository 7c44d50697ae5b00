import { afterAll, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createTestServer } from '../support/test-server.ts';
import { readOwnerRows } from './owner-rows.ts';
import { createScenario } from './scenario.ts';

const server = await createTestServer();
afterAll(server.close);
const scenario = await createScenario(server);

/** These hold no content and have no policy: a data key is wrapped, and a member's push reads the owner's add-on. */
const UNRESTRICTED_TABLES = ['data_keys', 'entitlements'];

const runAsCaller = (callerName, callback) =>
  runUserTransaction(server.database, scenario.callers[callerName].userId, callback);

async function listReadableTables(callerName) {
  const rows = await runAsCaller(callerName, (transaction) => readOwnerRows(transaction, scenario));
  return [...new Set(rows.map(({ tableName }) => tableName))].filter((name) => !UNRESTRICTED_TABLES.includes(name));
}

describe('row-level security, without the services’ checks', () => {
  it('lets the owner read their content', async () => {
    expect(await listReadableTables('owner')).toEqual(
      expect.arrayContaining([
        'attachments',
        'chat_messages',
        'contact_alerts',
        'crisis_events',
        'emergency_contacts',
        'invites',
        'parent_notes',
        'supporter_notes',
        'sync_records',
      ]),
    );
  });

  it.each(['parent', 'revokedParent', 'supporter', 'removedMember', 'stranger'])(
    'hides every row of the owner from %s',
    async (callerName) => {
      expect(await listReadableTables(callerName)).toEqual([]);
    },
  );

  it('shows a member only the book and their notification about it', async () => {
    expect(await listReadableTables('member')).toEqual([
      'book_details',
      'book_members',
      'books',
      'notifications',
      'sync_counters',
      'sync_records',
    ]);
  });

  it('shows a member the owner’s book entry and no other record', async () => {
    const rows = await runAsCaller('member', (transaction) =>
      transaction.selectFrom('syncRecords').select('id').execute(),
    );
    expect(rows).toEqual([{ id: scenario.bookEntryId }]);
  });

  it('does not let a member change another member’s entry', async () => {
    const rows = await runAsCaller('member', (transaction) =>
      transaction.updateTable('syncRecords').set({ state: 'trashed' }).returning('id').execute(),
    );
    expect(rows).toEqual([]);
  });

  it('does not let a removed member rejoin', async () => {
    const row = { bookId: scenario.bookId, userId: scenario.callers.removedMember.userId, joinedAt: new Date() };
    const insertion = runAsCaller('removedMember', (transaction) =>
      transaction.insertInto('bookMembers').values(row).execute(),
    );
    await expect(insertion).rejects.toThrow('row-level security');
  });
});
