import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { runUserTransaction } from '../../src/database/user-transaction.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
const { database } = server;
afterAll(server.close);

describe('runUserTransaction', () => {
  it('returns only the rows of its user from an unfiltered query', async () => {
    const [user] = await Promise.all([server.createUser(), server.createUser()]);
    const rows = await runUserTransaction(database, user.userId, (transaction) =>
      transaction.selectFrom('users').select('id').execute(),
    );
    expect(rows).toEqual([{ id: user.userId }]);
  });

  it('deletes no row of another user', async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const result = await runUserTransaction(database, user.userId, (transaction) =>
      transaction.deleteFrom('deviceSessions').where('userId', '=', otherUser.userId).executeTakeFirstOrThrow(),
    );
    expect(result.numDeletedRows).toBe(0n);
  });

  it('refuses to assign a row to another user', async () => {
    const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
    const update = runUserTransaction(database, user.userId, (transaction) =>
      transaction.updateTable('deviceSessions').set({ userId: otherUser.userId }).execute(),
    );
    await expect(update).rejects.toThrow('row-level security');
  });

  it('rolls back when the callback rejects', async () => {
    const user = await server.createUser();
    const update = runUserTransaction(database, user.userId, async (transaction) => {
      await transaction.updateTable('users').set({ language: 'ta' }).execute();
      throw new Error('callback failed');
    });
    await expect(update).rejects.toThrow('callback failed');
    expect(await user.request('GET /v1/account')).toMatchObject({ language: 'en' });
  });

  it('rejects when the callback swallows a failed statement', async () => {
    const result = runUserTransaction(database, randomUUID(), (transaction) =>
      sql`select 1 / 0`.execute(transaction).catch(() => 'ignored'),
    );
    await expect(result).rejects.toThrow('current transaction is aborted');
  });

  it('leaves neither the role nor the user on the pooled connection', async () => {
    await runUserTransaction(database, randomUUID(), (transaction) => sql`select 1`.execute(transaction));
    const { rows } = await sql`select current_user_id() as id, current_user = session_user as is_owner`.execute(
      database,
    );
    expect(rows).toEqual([{ id: null, isOwner: true }]);
  });

  it('treats a userId that contains quotes as a value', async () => {
    const { rows } = await runUserTransaction(database, "a'; reset role; --", (transaction) =>
      sql`select current_setting('app.user_id') as value`.execute(transaction),
    );
    expect(rows).toEqual([{ value: "a'; reset role; --" }]);
  });

  it('serves the next request after its connection is terminated', async () => {
    const user = await server.createUser();
    const interruptedTransaction = runUserTransaction(database, user.userId, async (transaction) => {
      const { rows } = await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(transaction);
      await sql`select pg_terminate_backend(${rows[0]?.pid}, 5000)`.execute(database);
    });
    await expect(interruptedTransaction).rejects.toThrow();
    expect(await user.request('GET /v1/account')).toMatchObject({ id: user.userId });
  });
});
