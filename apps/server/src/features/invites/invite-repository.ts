import type { Invite } from '@wellness/domain';
import type { DataKey } from '../../database/data-key.ts';
import type { Database, Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';

export type InviteRow = Database['invites'];

export function decryptInviteContent(
  dataKey: DataKey,
  { id, encryptedContent }: Pick<InviteRow, 'id' | 'encryptedContent'>,
): Pick<Invite, 'name' | 'url'> {
  return dataKey.decryptJson(id, encryptedContent);
}

function getInviteStatus({ usedAt, expiresAt }: InviteRow, now: Date): Invite['status'] {
  if (usedAt !== null) return 'used';
  return expiresAt <= now ? 'expired' : 'open';
}

export async function listInvites(
  executor: Executor,
  { userId, dataKey }: Pick<Caller, 'userId' | 'dataKey'>,
  now: Date,
): Promise<Invite[]> {
  const rows = await executor
    .selectFrom('invites')
    .selectAll()
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...decryptInviteContent(dataKey, row),
    id: row.id,
    bookId: row.bookId,
    language: row.language,
    status: getInviteStatus(row, now),
    expiresAt: row.expiresAt.toISOString(),
  }));
}

/** Returns the number of invites that match filter. */
export async function revokeInvites(
  executor: Executor,
  filter: { userId: string; id?: string; bookId?: string },
  revokedAt: Date,
): Promise<number> {
  const { numUpdatedRows } = await executor
    .updateTable('invites')
    .set({ revokedAt })
    .where((builder) => builder.and(filter))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function deleteInvitesExpiredBefore(executor: Executor, time: Date): Promise<void> {
  await executor.deleteFrom('invites').where('expiresAt', '<', time).execute();
}
