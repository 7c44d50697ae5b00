import { HOUR_MS, normalizeCode } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import type { ServerContext } from '../../server-context.ts';
import { hasRedeemedAccessCode, lockAccessCode, updateAccessCode, type AccessCode } from './access-code-repository.ts';

const USER_ATTEMPT_LIMIT: RateLimit = { name: 'access-code-attempts-per-user', maxCount: 10, windowMs: HOUR_MS };
/** Leaves room for a whole school behind one address. */
const IP_ATTEMPT_LIMIT: RateLimit = { name: 'access-code-attempts-per-ip', maxCount: 6000, windowMs: HOUR_MS };

async function lockTypedCode(transaction: Executor, typedCode: string): Promise<AccessCode | undefined> {
  const code = normalizeCode(typedCode);
  // PostgreSQL rejects some characters, such as U+0000, even in a comparison.
  return /^[A-Z0-9]+$/.test(code) ? lockAccessCode(transaction, code) : undefined;
}

export function getAccessCodeStatus(accessCode: AccessCode, now: Date): 'revoked' | 'expired' | 'full' | 'open' {
  if (accessCode.isRevoked) return 'revoked';
  if (accessCode.expiresAt <= now) return 'expired';
  return accessCode.usedSeatCount < accessCode.seatCount ? 'open' : 'full';
}

export async function redeemAccessCode(
  {
    clock,
    database,
    entitlements,
    rateLimiter,
  }: Pick<ServerContext, 'clock' | 'database' | 'entitlements' | 'rateLimiter'>,
  { userId, ipAddress, typedCode }: { userId: string; ipAddress: string; typedCode: string },
): Promise<void> {
  // Outside the transaction, so that a refused attempt still counts.
  await rateLimiter.consumeQuota(database, USER_ATTEMPT_LIMIT, userId);
  await rateLimiter.consumeQuota(database, IP_ATTEMPT_LIMIT, ipAddress);

  await database.transaction().execute(async (transaction) => {
    const accessCode = await lockTypedCode(transaction, typedCode);
    if (!accessCode) throw new AppError('access_code_unknown', 'code does not exist in this region');

    const { code, expiresAt, usedSeatCount } = accessCode;
    const status = getAccessCodeStatus(accessCode, clock.getCurrentTime());
    if (status === 'revoked' || status === 'expired')
      throw new AppError('access_code_expired', `code has status=${status}`);
    if (await hasRedeemedAccessCode(transaction, userId, code)) {
      throw new AppError('access_code_already_used', 'This account has already redeemed code');
    }
    if (status === 'full') throw new AppError('access_code_full', 'code has no seat left');

    await updateAccessCode(transaction, code, { usedSeatCount: usedSeatCount + 1 });
    await entitlements.grantEntitlement(transaction, {
      userId,
      name: 'premium',
      source: 'school',
      sourceId: code,
      expiresAt,
    });
  });
}

/** Stops redemptions and ends the grants of the code. Resolves to false when typedCode does not exist. */
export function revokeAccessCode(
  { database, entitlements }: Pick<ServerContext, 'database' | 'entitlements'>,
  typedCode: string,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const accessCode = await lockTypedCode(transaction, typedCode);
    if (!accessCode) return false;
    await updateAccessCode(transaction, accessCode.code, { isRevoked: true });
    await entitlements.revokeEntitlement(transaction, { source: 'school', sourceId: accessCode.code });
    return true;
  });
}
