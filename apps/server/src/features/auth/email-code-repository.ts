import type { Database, Executor } from '../../database/database.ts';

type EmailCodeRow = Database['emailCodes'];
type EmailCodeKey = Pick<EmailCodeRow, 'emailHash' | 'purpose'>;

export async function replaceCode(
  executor: Executor,
  key: EmailCodeKey,
  codeHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  const columns = { codeHash, expiresAt, attemptCount: 0, isUsed: false };
  await executor
    .insertInto('emailCodes')
    .values({ ...key, ...columns })
    .onConflict((conflict) => conflict.columns(['emailHash', 'purpose']).doUpdateSet(columns))
    .execute();
}

/** Inserts a row when key has no code, so the attempt limit does not reveal which addresses requested one. */
export function recordCodeAttempt(executor: Executor, key: EmailCodeKey, now: Date): Promise<EmailCodeRow> {
  return executor
    .insertInto('emailCodes')
    .values({ ...key, codeHash: null, expiresAt: now, attemptCount: 1, isUsed: false })
    .onConflict((conflict) =>
      conflict
        .columns(['emailHash', 'purpose'])
        .doUpdateSet((builder) => ({ attemptCount: builder('emailCodes.attemptCount', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Resolves to true for exactly one of any number of concurrent calls. */
export async function markCodeUsed(executor: Executor, key: EmailCodeKey, codeHash: Buffer): Promise<boolean> {
  const { numUpdatedRows } = await executor
    .updateTable('emailCodes')
    .set({ isUsed: true })
    .where((builder) => builder.and({ ...key, codeHash, isUsed: false }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export async function deleteCodesExpiredBefore(executor: Executor, time: Date): Promise<void> {
  await executor.deleteFrom('emailCodes').where('expiresAt', '<', time).execute();
}
