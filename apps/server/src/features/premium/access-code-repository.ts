import { randomInt } from 'node:crypto';
import type { Database, Executor } from '../../database/database.ts';

/** Omits 0, 1, I, L and O, which are misread on paper. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

export type AccessCode = Database['accessCodes'];

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

export function formatAccessCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function insertAccessCode(
  executor: Executor,
  details: Pick<AccessCode, 'schoolName' | 'seatCount' | 'expiresAt'>,
): Promise<AccessCode> {
  return executor
    .insertInto('accessCodes')
    .values({ ...details, code: generateCode(), usedSeatCount: 0, isRevoked: false })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listAccessCodes(executor: Executor): Promise<AccessCode[]> {
  return executor.selectFrom('accessCodes').selectAll().orderBy('schoolName').orderBy('expiresAt').execute();
}

/** The row lock makes concurrent redemptions and a revocation run one at a time. */
export function lockAccessCode(transaction: Executor, code: string): Promise<AccessCode | undefined> {
  return transaction.selectFrom('accessCodes').selectAll().where('code', '=', code).forUpdate().executeTakeFirst();
}

export async function updateAccessCode(executor: Executor, code: string, changes: Partial<AccessCode>): Promise<void> {
  await executor.updateTable('accessCodes').set(changes).where('code', '=', code).execute();
}

export async function hasRedeemedAccessCode(executor: Executor, userId: string, code: string): Promise<boolean> {
  const grant = await executor
    .selectFrom('entitlements')
    .select('name')
    .where((builder) => builder.and({ userId, source: 'school', sourceId: code }))
    .executeTakeFirst();
  return grant !== undefined;
}
