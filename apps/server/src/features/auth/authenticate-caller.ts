import { AppError } from '../../app-error.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { decryptAccount, selectUsersWithDataKey } from '../account/account-repository.ts';
import { ACCESS_TOKEN } from './device-sessions.ts';

/** Runs on every signed-in request, so one query reads the device session, the account and its data key. */
export async function authenticateCaller(
  { database, contentCipher, tokenSigner }: Pick<ServerContext, 'database' | 'contentCipher' | 'tokenSigner'>,
  accessToken: string,
): Promise<Caller> {
  const claims = await tokenSigner.verifyToken(ACCESS_TOKEN, accessToken);
  if (!claims) throw new AppError('access_token_invalid', 'The bearer token is missing, malformed or expired');

  const row = await selectUsersWithDataKey(database)
    .innerJoin('deviceSessions', 'deviceSessions.userId', 'users.id')
    .where('deviceSessions.id', '=', claims.sessionId)
    .executeTakeFirst();
  if (!row) throw new AppError('session_ended', 'The device session of the bearer token has ended');

  const dataKey = contentCipher.unwrapDataKey(row);
  return { userId: row.id, sessionId: claims.sessionId, account: decryptAccount(row, dataKey), dataKey };
}
