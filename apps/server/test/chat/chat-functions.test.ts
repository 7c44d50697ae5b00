import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, it } from 'vitest';
import { loadAccount } from '../../src/features/account/account-repository.ts';
import { storeAndCountMessage } from '../../src/features/chat/daily-limit.ts';
import { listRowsBeforeMessage } from '../../src/features/chat/message-repository.ts';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

const { userId } = await server.createUser();
const caller = await loadAccount(server.context, server.database, userId);

function storeMessage() {
  const now = server.clock.getCurrentTime();
  return storeAndCountMessage(server.database, caller, {
    id: randomUUID(),
    text: 'Hello',
    crisisMatch: null,
    isExempt: false,
    breakTimerStartedAt: now,
    hasBreakReminder: false,
    createdAt: now,
  });
}

await storeMessage();
await sql`create policy deny_all on chat_messages as restrictive using (false)`.execute(server.database);

describe('under a row-level security policy that denies every row', () => {
  it('listRowsBeforeMessage returns no row', async () => {
    expect(await listRowsBeforeMessage(server.database, userId, randomUUID(), 8)).toEqual([]);
  });

  it('storeAndCountMessage rejects', async () => {
    await expect(storeMessage()).rejects.toThrow('row-level security');
  });
});
