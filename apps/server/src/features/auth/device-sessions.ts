import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Account, type DeviceSession, type SessionTokens } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import type { TokenKind } from '../../token-signer.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

type Context = Pick<ServerContext, 'database' | 'contentCipher' | 'tokenSigner' | 'clock'>;

interface AccessClaims {
  sessionId: string;
  issuedAtMs: number;
}

interface RefreshClaims extends AccessClaims {
  refreshCount: number;
}

export const ACCESS_TOKEN: TokenKind<AccessClaims> = { audience: 'access', lifetimeMs: 15 * MINUTE_MS };
const REFRESH_TOKEN: TokenKind<RefreshClaims> = { audience: 'refresh', lifetimeMs: SESSION_IDLE_TIMEOUT_MS };

async function signSessionTokens(
  { tokenSigner, clock }: Context,
  sessionId: string,
  refreshCount: number,
): Promise<SessionTokens> {
  const claims = { sessionId, issuedAtMs: clock.getCurrentTime().getTime() };
  return {
    accessToken: await tokenSigner.signToken(ACCESS_TOKEN, claims),
    refreshToken: await tokenSigner.signToken(REFRESH_TOKEN, { ...claims, refreshCount }),
  };
}

export async function createMissingSessionError(executor: Executor, { issuedAtMs }: AccessClaims): Promise<AppError> {
  const { restoredAt } = await executor.selectFrom('syncEpoch').select('restoredAt').executeTakeFirstOrThrow();
  return restoredAt !== null && issuedAtMs < restoredAt.getTime()
    ? new AppError('session_lost', 'The device session of the token is missing since a backup was restored')
    : new AppError('session_ended', 'The device session of the token has ended');
}

function getSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

export async function createDeviceSession(
  context: Context,
  executor: Executor,
  account: Account,
  deviceName: string,
): Promise<DeviceSession> {
  const sessionId = randomUUID();
  const now = context.clock.getCurrentTime();
  const dataKey = await context.contentCipher.loadDataKey(executor, account.id);
  await executor
    .insertInto('deviceSessions')
    .values({
      id: sessionId,
      userId: account.id,
      encryptedDeviceName: dataKey.encryptText(sessionId, deviceName),
      refreshCount: 0,
      createdAt: now,
      refreshedAt: now,
      expiresAt: getSessionExpiry(now),
    })
    .execute();
  return { account, tokens: await signSessionTokens(context, sessionId, 0) };
}

/**
 * refreshToken stays valid until its successor is used, so a retry after a lost response succeeds.
 * Any later use means that two parties hold the session, which ends it.
 */
export async function refreshDeviceSession(context: Context, refreshToken: string): Promise<SessionTokens> {
  const claims = await context.tokenSigner.verifyToken(REFRESH_TOKEN, refreshToken);
  if (!claims) throw new AppError('session_ended', 'refreshToken is malformed or expired');

  const { sessionId } = claims;
  const refreshCount = claims.refreshCount + 1;
  const now = context.clock.getCurrentTime();
  const { numUpdatedRows } = await context.database
    .updateTable('deviceSessions')
    .set({ refreshCount, refreshedAt: now, expiresAt: getSessionExpiry(now) })
    .where('id', '=', sessionId)
    // In a restored backup, the stored count can be any distance behind the token's.
    .where('refreshCount', '<=', refreshCount)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    await endDeviceSession(context.database, sessionId);
    throw await createMissingSessionError(context.database, claims);
  }
  return signSessionTokens(context, sessionId, refreshCount);
}

export async function endDeviceSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.deleteFrom('deviceSessions').where('id', '=', sessionId).execute();
}

export async function endAllDeviceSessions(executor: Executor, userId: string): Promise<void> {
  await executor.deleteFrom('deviceSessions').where('userId', '=', userId).execute();
}

export async function deleteExpiredDeviceSessions({ database, clock }: Context): Promise<void> {
  await database.deleteFrom('deviceSessions').where('expiresAt', '<=', clock.getCurrentTime()).execute();
}
