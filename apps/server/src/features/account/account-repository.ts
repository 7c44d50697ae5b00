import { randomUUID } from 'node:crypto';
import { getCountry, getRegion, type Account, type AccountChanges, type AccountState } from '@wellness/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { DataKey } from '../../database/data-key.ts';
import type { Database, Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';

type Context = Pick<ServerContext, 'contentCipher' | 'clock'>;
type UserRow = Database['users'];
type UserQuery = SelectQueryBuilder<Database, 'users' | 'dataKeys', UserRow & Database['dataKeys']>;

type InternalField = 'emailHash' | 'pinHash' | 'dataConsentVersion' | 'dataConsentedAt';
type GeneratedField = 'id' | 'country' | 'region' | 'createdAt' | 'deletedAt' | 'pinId' | 'pinResetAt';

export interface DataOwner {
  userId: string;
  dataKey: DataKey;
}

export interface NewAccount extends Omit<Account, GeneratedField> {
  id?: string;
  dataConsentVersion: number;
}

/** email must be a result of parseEmail. */
export function hashEmail({ contentCipher }: Context, email: string): Buffer {
  return contentCipher.computeKeyedHash('email', email);
}

export function selectUsersWithDataKey(executor: Executor): UserQuery {
  return executor
    .selectFrom('users')
    .innerJoin('dataKeys', 'dataKeys.ownerId', 'users.id')
    .selectAll(['users', 'dataKeys']);
}

export function decryptAccount(row: Omit<UserRow, InternalField>, dataKey: DataKey): Account {
  return {
    id: row.id,
    // Every request loads an account, and few read these two fields.
    get email() {
      return dataKey.decryptText(row.id, row.encryptedEmail);
    },
    get displayName() {
      return dataKey.decryptText(row.id, row.encryptedDisplayName);
    },
    role: row.role,
    state: row.state,
    birthYear: row.birthYear,
    birthMonth: row.birthMonth,
    country: getCountry(row.countryCode),
    countryCode: row.countryCode,
    subdivisionCode: row.subdivisionCode,
    region: getRegion(row.countryCode),
    timeZone: row.timeZone,
    language: row.language,
    createdAt: row.createdAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    pinId: row.pinId,
    pinResetAt: row.pinResetAt?.toISOString() ?? null,
  };
}

async function findAccount({ contentCipher }: Context, query: UserQuery): Promise<Account | undefined> {
  const row = await query.executeTakeFirst();
  return row && decryptAccount(row, contentCipher.unwrapDataKey(row));
}

/** Inside runUserTransaction, only that user's account is visible. */
export function findAccountById(context: Context, executor: Executor, userId: string): Promise<Account | undefined> {
  return findAccount(context, selectUsersWithDataKey(executor).where('users.id', '=', userId));
}

/** For acting on a user who is not the caller. Rejects when userId has no account. */
export async function loadAccount(
  { contentCipher }: Context,
  executor: Executor,
  userId: string,
): Promise<DataOwner & { account: Account }> {
  const row = await selectUsersWithDataKey(executor).where('users.id', '=', userId).executeTakeFirstOrThrow();
  const dataKey = contentCipher.unwrapDataKey(row);
  return { userId, account: decryptAccount(row, dataKey), dataKey };
}

export function findAccountByEmail(context: Context, executor: Executor, email: string): Promise<Account | undefined> {
  return findAccount(context, selectUsersWithDataKey(executor).where('emailHash', '=', hashEmail(context, email)));
}

/** Inserts the user and their data key. Rejects with a unique violation when the id or address is in use. */
export async function createAccount(context: Context, transaction: Executor, newAccount: NewAccount): Promise<Account> {
  const { id = randomUUID(), email, displayName, ...plainColumns } = newAccount;
  const now = context.clock.getCurrentTime();
  const dataKey = await context.contentCipher.createDataKey(transaction, id);
  const row: UserRow = {
    ...plainColumns,
    id,
    emailHash: hashEmail(context, email),
    encryptedEmail: dataKey.encryptText(id, email),
    encryptedDisplayName: dataKey.encryptText(id, displayName),
    dataConsentedAt: now,
    createdAt: now,
    deletedAt: newAccount.state === 'deleted' ? now : null,
    pinId: null,
    pinHash: null,
    pinResetAt: null,
  };
  await transaction.insertInto('users').values(row).execute();
  return decryptAccount(row, dataKey);
}

/** Serializes, on every replica, the transactions that check a limit or the state of one user before they write. */
export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

export async function updateAccount(
  executor: Executor,
  { userId, dataKey }: DataOwner,
  { displayName, language, timeZone }: AccountChanges,
): Promise<Account> {
  const encryptedDisplayName = displayName === undefined ? undefined : dataKey.encryptText(userId, displayName);
  const row = await executor
    .updateTable('users')
    .set({ encryptedDisplayName, language, timeZone })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return decryptAccount(row, dataKey);
}

/** Sets deletedAt for the state deleted, and clears it for the others. */
export async function setAccountState(
  { clock }: Context,
  executor: Executor,
  userId: string,
  state: AccountState,
): Promise<void> {
  const deletedAt = state === 'deleted' ? clock.getCurrentTime() : null;
  await executor.updateTable('users').set({ state, deletedAt }).where('id', '=', userId).execute();
}
