import DataLoader from 'dataloader';
import type { Pool } from 'pg';
import { AppError } from '../../app-error.ts';
import type { Database } from '../../database/database.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { decryptAccount } from '../account/account-repository.ts';
import { ACCESS_TOKEN, createMissingSessionError } from './device-sessions.ts';

/** The columns are listed, because a prepared `select *` fails once a migration adds one. */
const CALLER_FIELDS = [
  'id',
  'encryptedEmail',
  'encryptedDisplayName',
  'role',
  'state',
  'birthYear',
  'birthMonth',
  'countryCode',
  'subdivisionCode',
  'timeZone',
  'language',
  'createdAt',
  'deletedAt',
  'pinId',
  'pinResetAt',
  'ownerId',
  'masterKeyVersion',
  'wrappedKey',
] as const;

interface CallerRow extends Pick<Database['users'] & Database['dataKeys'], (typeof CALLER_FIELDS)[number]> {
  sessionId: string;
}

type Dependencies = Pick<ServerContext, 'database' | 'pool' | 'contentCipher' | 'tokenSigner'>;

const selectField = (field: string) => `${field.replace(/[A-Z]/g, '_$&').toLowerCase()} as "${field}"`;

const CALLERS_QUERY = `
  select session_id as "sessionId", ${CALLER_FIELDS.map(selectField).join(', ')}
  from (select id as session_id, user_id from device_sessions where id = any($1)) as sessions
  join users on id = user_id
  join data_keys on owner_id = user_id`;

/** Returns one element for each of sessionIds, in their order. */
async function findCallerRows(pool: Pool, sessionIds: readonly string[]): Promise<(CallerRow | undefined)[]> {
  const { rows } = await pool.query<CallerRow>({ name: 'find-callers', text: CALLERS_QUERY, values: [sessionIds] });
  const rowBySessionId = new Map(rows.map((row) => [row.sessionId, row]));
  return sessionIds.map((sessionId) => rowBySessionId.get(sessionId));
}

/**
 * Every signed-in request reads its device session, account and data key; none of them is cached.
 * Requests that arrive in the same iteration of the event loop share one query.
 */
export function createCallerAuthenticator(dependencies: Dependencies): (accessToken: string) => Promise<Caller> {
  const { database, pool, contentCipher, tokenSigner } = dependencies;
  const rowLoader = new DataLoader((sessionIds: readonly string[]) => findCallerRows(pool, sessionIds), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async (accessToken) => {
    const claims = await tokenSigner.verifyToken(ACCESS_TOKEN, accessToken);
    if (!claims) throw new AppError('access_token_invalid', 'The bearer token is missing, malformed or expired');

    const row = await rowLoader.load(claims.sessionId);
    if (!row) throw await createMissingSessionError(database, claims);

    const dataKey = contentCipher.unwrapDataKey(row);
    return { userId: row.id, sessionId: claims.sessionId, account: decryptAccount(row, dataKey), dataKey };
  };
}
