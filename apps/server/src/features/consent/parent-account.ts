import { ADULT_AGE, DATA_CONSENT_VERSION, getAccountAge, type Account, type ConsentAnswer } from '@wellness/domain';
import { sql } from 'kysely';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { createAccount, findAccountByEmail, hashEmail } from '../account/account-repository.ts';
import { displayNameSchema } from '../account/account-schemas.ts';

type Context = Pick<ServerContext, 'contentCipher' | 'clock'>;

interface Approval {
  parentEmail: string;
  child: Account;
  answer: ConsentAnswer;
}

function createParentAccount(context: Context, transaction: Executor, approval: Approval): Promise<Account> {
  const { parentEmail, child, answer } = approval;
  const name = displayNameSchema.validate(answer.parentName);
  if (name.error) throw new AppError('parent_name_invalid', 'parentName is empty or too long');
  return createAccount(context, transaction, {
    email: parentEmail,
    displayName: name.value,
    role: 'parent',
    state: 'active',
    birthYear: null,
    birthMonth: null,
    countryCode: child.countryCode,
    subdivisionCode: child.subdivisionCode,
    timeZone: child.timeZone,
    language: answer.language,
    dataConsentVersion: DATA_CONSENT_VERSION,
  });
}

/**
 * Returns the id of the approving parent's account, which it creates if needed. A supporter becomes a parent.
 * An adult in the youth role keeps it, and with it their own journal, and uses the parent page.
 */
export async function ensureParentAccount(
  context: Context,
  transaction: Executor,
  approval: Approval,
): Promise<string> {
  // Without the lock, concurrent approvals for two siblings would both create the account.
  const lockKey = hashEmail(context, approval.parentEmail).readInt32BE();
  await sql`select pg_advisory_xact_lock(${lockKey})`.execute(transaction);

  const account = await findAccountByEmail(context, transaction, approval.parentEmail);
  if (!account) return (await createParentAccount(context, transaction, approval)).id;

  if (getAccountAge(account, context.clock.getCurrentTime()) < ADULT_AGE) {
    throw new AppError('parent_not_adult', `The account of parentEmail is under age ${ADULT_AGE}`);
  }
  if (account.state === 'deleted') {
    throw new AppError('parent_account_deleted', 'The account of parentEmail has state=deleted');
  }
  if (account.role === 'supporter') {
    await transaction.updateTable('users').set({ role: 'parent' }).where('id', '=', account.id).execute();
  }
  return account.id;
}
