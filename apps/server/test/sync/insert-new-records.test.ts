import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { insertNewRecords } from '../../src/features/sync/record-write-repository.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

let userId;
beforeEach(async () => void ({ userId } = await server.createUser()));

function insertRecords(ids: string[], { authorId = userId, byteCount = 0 } = {}) {
  const fields = { authorId, bookId: null, state: 'live', revisionOf: null, attachmentIds: [] };
  const records = ids.map((id) => ({ ...fields, id, encryptedContent: Buffer.from(id) }));
  return insertNewRecords(server.context.pool, { userId, byteCount, now: server.clock.getCurrentTime() }, records);
}

function listStoredRows() {
  return server.database.selectFrom('syncRecords').select('id').where('scopeId', '=', userId).execute();
}

describe('insertNewRecords', () => {
  it("is subject to row-level security, which refuses another user's record", async () => {
    const { userId: authorId } = await server.createUser();
    await expect(insertRecords(['a'], { authorId })).rejects.toThrow('row-level security');
  });

  it('stores no record of a batch in which one exists', async () => {
    await insertRecords(['a']);
    await insertRecords(['b', 'a']);
    expect(await listStoredRows()).toEqual([{ id: 'a' }]);
  });

  it('stores nothing beyond the daily quota', async () => {
    await insertRecords(['a'], { byteCount: 256 * 1024 * 1024 + 1 });
    expect(await listStoredRows()).toEqual([]);
  });

  it('leaves neither the role nor the user on the pooled connection', async () => {
    await insertRecords(['a']);
    const query = sql`select current_user_id() as id, current_user = session_user as is_owner`;
    expect((await query.execute(server.database)).rows).toEqual([{ id: null, isOwner: true }]);
  });
});
