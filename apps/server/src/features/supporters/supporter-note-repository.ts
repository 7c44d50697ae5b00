import type { SupporterNote } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';

type Recipient = Pick<Caller, 'userId' | 'dataKey'>;
type NoteContent = Pick<SupporterNote, 'text' | 'authorName'>;

export async function insertSupporterNote(
  executor: Executor,
  { userId, dataKey }: Recipient,
  { id, createdAt, ...content }: NoteContent & { id: string; createdAt: Date },
): Promise<void> {
  const encryptedContent = dataKey.encryptJson(id, content);
  await executor.insertInto('supporterNotes').values({ id, userId, encryptedContent, createdAt }).execute();
}

export async function listSupporterNotes(
  executor: Executor,
  { userId, dataKey }: Recipient,
  filter: { id?: string } = {},
): Promise<SupporterNote[]> {
  const rows = await executor
    .selectFrom('supporterNotes')
    .selectAll()
    .where((builder) => builder.and({ ...filter, userId }))
    .orderBy('createdAt')
    .execute();
  return rows.map(({ id, encryptedContent, createdAt }) => ({
    ...dataKey.decryptJson<NoteContent>(id, encryptedContent),
    id,
    createdAt: createdAt.toISOString(),
  }));
}

export async function deleteSupporterNote(executor: Executor, userId: string, id: string): Promise<void> {
  await executor.deleteFrom('supporterNotes').where('userId', '=', userId).where('id', '=', id).execute();
}
