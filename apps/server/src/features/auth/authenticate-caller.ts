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

type CallerRow = Pick<Database['users'] & Database['dataKeys'], (typeof CALLER_FIELDS)[number]>;

const selectField = (field: string) => `${field.replace(/[A-Z]/g, '_$&').toLowerCase()} as "${field}"`;

const CALLER_QUERY = `
  select ${CALLER_FIELDS.map(selectField).join(', ')}
  from users join data_keys on owner_id = id
  where id = (select user_id from device_sessions where device_sessions.id = $1)`;

/** Runs on every signed-in request, so one query reads the device session, the account and its data key. */
export async function authenticateCaller(
  {
    database,
    pool,
    contentCipher,
    tokenSigner,
  }: Pick<ServerContext, 'database' | 'pool' | 'contentCipher' | 'tokenSigner'>,
  accessToken: string,
): Promise<Caller> {
  const claims = await tokenSigner.verifyToken(ACCESS_TOKEN, accessToken);
  if (!claims) throw new AppError('access_token_invalid', 'The bearer token is missing, malformed or expired');

  const query = { name: 'find-caller', text: CALLER_QUERY, values: [claims.sessionId] };
  const [row] = (await pool.query<CallerRow>(query)).rows;
  if (!row) throw await createMissingSessionError(database, claims);

  const dataKey = contentCipher.unwrapDataKey(row);
  return { userId: row.id, sessionId: claims.sessionId, account: decryptAccount(row, dataKey), dataKey };
}
