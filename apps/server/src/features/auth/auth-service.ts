import { randomUUID } from 'node:crypto';
import {
  ADULT_AGE,
  getAccountAge,
  getRegion,
  HOUR_MS,
  isPastRestoreDeadline,
  MINIMUM_AGE,
  type Account,
  type AccountState,
  type CodeRequest,
  type DeviceSession,
  type SignInRequest,
  type SignInResult,
  type SignUpProfile,
  type SignUpRequest,
} from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import { isUniqueViolation } from '../../database/database-errors.ts';
import type { ServerContext } from '../../server-context.ts';
import type { TokenKind } from '../../token-signer.ts';
import { createAccount, findAccountByEmail, findAccountById, type NewAccount } from '../account/account-repository.ts';
import { purgeAccountIfExpired } from '../deletion/purge-account.ts';
import { sendCodeMail } from './code-mail.ts';
import { createDeviceSession } from './device-sessions.ts';
import { requireEmail, verifyEmailCode } from './email-codes.ts';
import { signInOrRequirePin } from './pin-sign-in.ts';

const CODE_PURPOSE = 'sign_in';

/** Proves ownership of email. userId is the id that the account will get, which makes sign-up idempotent. */
const SIGN_UP_TOKEN: TokenKind<{ email: string; userId: string }> = { audience: 'sign-up', lifetimeMs: HOUR_MS };

export async function sendSignInCode(context: ServerContext, request: CodeRequest, ipAddress: string): Promise<void> {
  const email = requireEmail(request.email);
  const t = context.translator.getFixedT(request.language, 'auth');
  const mailText = { language: request.language, subject: t('codeMail.subject'), reason: t('codeMail.reason') };
  await sendCodeMail(context, { email, purpose: CODE_PURPOSE, ipAddress }, mailText);
}

/** Purges an account that is past its restore deadline, so the deadline does not depend on the job's schedule. */
async function findUnexpiredAccount(context: ServerContext, email: string): Promise<Account | undefined> {
  const account = await findAccountByEmail(context, context.database, email);
  if (!account || !isPastRestoreDeadline(account, context.clock.getCurrentTime())) return account;
  await purgeAccountIfExpired(context, account.id);
  return undefined;
}

/** An account in the state deleted signs in too, so that its user can restore it. */
export async function signIn(context: ServerContext, request: SignInRequest, ipAddress: string): Promise<SignInResult> {
  const email = requireEmail(request.email);
  await verifyEmailCode(context, { email, purpose: CODE_PURPOSE, ipAddress }, request.code);

  const account = await findUnexpiredAccount(context, email);
  if (!account) {
    const signUpToken = await context.tokenSigner.signToken(SIGN_UP_TOKEN, { email, userId: randomUUID() });
    return { status: 'no_account', signUpToken };
  }
  return signInOrRequirePin(context, account, request.deviceName);
}

/** Throws when profile may not have an account in this region. */
function determineInitialState({ clock, region }: ServerContext, profile: SignUpProfile): AccountState {
  if (getRegion(profile.countryCode) !== region) {
    throw new AppError('region_mismatch', `countryCode=${profile.countryCode} is not served by region=${region}`);
  }
  const age = getAccountAge(profile, clock.getCurrentTime());
  const minimumAge = profile.role === 'supporter' ? ADULT_AGE : MINIMUM_AGE;
  if (age < minimumAge) throw new AppError('age_below_minimum', `role=${profile.role} requires age ${minimumAge}`);
  return age < ADULT_AGE ? 'pending_consent' : 'active';
}

async function createAccountOnce(context: ServerContext, newAccount: Required<NewAccount>): Promise<Account> {
  const { database } = context;
  try {
    return await database.transaction().execute((transaction) => createAccount(context, transaction, newAccount));
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    const account = await findAccountById(context, database, newAccount.id);
    // A repeated sign-up must not open an account that has set a PIN since.
    if (account?.pinId !== null) {
      throw new AppError('sign_up_token_invalid', 'The address in signUpToken already has an account');
    }
    return account;
  }
}

export async function signUp(context: ServerContext, request: SignUpRequest): Promise<DeviceSession> {
  const { signUpToken, profile, dataConsentVersion, deviceName } = request;
  const claims = await context.tokenSigner.verifyToken(SIGN_UP_TOKEN, signUpToken);
  if (!claims) throw new AppError('sign_up_token_invalid', 'signUpToken is malformed, expired or from another region');

  const state = determineInitialState(context, profile);
  const newAccount = { ...profile, id: claims.userId, email: claims.email, state, dataConsentVersion };
  return createDeviceSession(context, context.database, await createAccountOnce(context, newAccount), deviceName);
}
