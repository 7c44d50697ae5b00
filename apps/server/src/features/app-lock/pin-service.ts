import { randomUUID } from 'node:crypto';
import { HOUR_MS, isAcceptablePin, normalizeCode, PIN_RESET_DELAY_HOURS, type Account } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Database } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount } from '../account/account-repository.ts';
import { hashPin } from './verify-pin.ts';

type Context = Pick<ServerContext, 'database' | 'contentCipher' | 'clock'>;
type PinColumns = Partial<Pick<Database['users'], 'pinId' | 'pinHash' | 'pinResetAt'>>;

async function updatePinColumns(context: Context, userId: string, columns: PinColumns): Promise<Account> {
  await context.database.updateTable('users').set(columns).where('id', '=', userId).execute();
  return (await loadAccount(context, context.database, userId)).account;
}

/** A newPin of null removes the PIN. Either way, a pending reset and the failure counts end. */
export async function replacePin(context: Context, userId: string, newPin: string | null): Promise<Account> {
  if (newPin !== null && !isAcceptablePin(normalizeCode(newPin))) {
    throw new AppError('pin_unacceptable', 'newPin has the wrong format, or is a repetition or a sequence');
  }
  await context.database.deleteFrom('pinFailures').where('userId', '=', userId).execute();
  if (newPin === null) return updatePinColumns(context, userId, { pinId: null, pinHash: null, pinResetAt: null });
  const pinId = randomUUID();
  return updatePinColumns(context, userId, { pinId, pinHash: hashPin(context, pinId, newPin), pinResetAt: null });
}

/** Starts the reset delay, or removes the PIN once the delay has ended. The caller has verified an e-mail code. */
export async function advancePinReset(context: Context, account: Account): Promise<Account> {
  if (account.pinId === null) return account;
  const nowMs = context.clock.getCurrentTime().getTime();
  if (account.pinResetAt === null) {
    return updatePinColumns(context, account.id, { pinResetAt: new Date(nowMs + PIN_RESET_DELAY_HOURS * HOUR_MS) });
  }
  return nowMs >= Date.parse(account.pinResetAt) ? replacePin(context, account.id, null) : account;
}

export function cancelPinReset(context: Context, userId: string): Promise<Account> {
  return updatePinColumns(context, userId, { pinResetAt: null });
}
