import { timingSafeEqual } from 'node:crypto';
import { getPinDelayMs, normalizeCode, SECOND_MS, type PinConfirmation } from '@wellness/domain';
import Joi from 'joi';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import { typedInputSchema } from '../../http/schemas.ts';
import type { ServerContext } from '../../server-context.ts';
import type { PinAttemptSource } from './app-lock-tables.ts';

type Context = Pick<ServerContext, 'database' | 'contentCipher' | 'clock'>;

export interface PinAttempt extends PinConfirmation {
  userId: string;
  source: PinAttemptSource;
}

export const pinSchema = typedInputSchema.allow(null);
export const pinConfirmationSchema = Joi.object<PinConfirmation, true>({ pin: pinSchema });

export function hashPin({ contentCipher }: Context, pinId: string, pin: string): Buffer {
  return contentCipher.computeKeyedHash('pin', `${pinId}:${normalizeCode(pin)}`);
}

/** Resolves to false for a wrong PIN, where a rejection would roll back the failure count. */
async function recordAttempt(context: Context, transaction: Executor, attempt: PinAttempt): Promise<boolean> {
  const { pin, ...key } = attempt;
  // The row lock makes concurrent guesses count one after the other.
  const { pinId, pinHash } = await transaction
    .selectFrom('users')
    .select(['pinId', 'pinHash'])
    .where('id', '=', key.userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (pinId === null || pinHash === null) return true;
  if (!pin) throw new AppError('pin_required', 'The account has a PIN, and pin is empty');

  const now = context.clock.getCurrentTime();
  const failures = await transaction
    .selectFrom('pinFailures')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
  const { failureCount = 0, lastFailedAt = now } = failures ?? {};
  const remainingDelayMs = lastFailedAt.getTime() + getPinDelayMs(failureCount) - now.getTime();
  if (remainingDelayMs > 0) {
    throw new AppError('pin_attempts_exceeded', `The delay after failureCount=${failureCount} has not ended`, {
      retryAfterSeconds: Math.ceil(remainingDelayMs / SECOND_MS),
    });
  }

  if (timingSafeEqual(pinHash, hashPin(context, pinId, pin))) {
    await transaction
      .deleteFrom('pinFailures')
      .where((builder) => builder.and(key))
      .execute();
    return true;
  }
  const columns = { failureCount: failureCount + 1, lastFailedAt: now };
  await transaction
    .insertInto('pinFailures')
    .values({ ...key, ...columns })
    .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet(columns))
    .execute();
  return false;
}

/** Resolves when the PIN is right or the account has none. It commits by itself, so call it outside a transaction. */
export async function verifyPin(context: Context, attempt: PinAttempt): Promise<void> {
  const isAccepted = await context.database
    .transaction()
    .execute((transaction) => recordAttempt(context, transaction, attempt));
  if (!isAccepted) throw new AppError('pin_wrong', 'pin does not match the PIN of the account');
}
