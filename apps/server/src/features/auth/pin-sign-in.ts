import {
  MINUTE_MS,
  type Account,
  type AccountSignInResult,
  type DeviceSession,
  type PinResetRequest,
  type PinSignInRequest,
} from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { ServerContext } from '../../server-context.ts';
import type { TokenKind } from '../../token-signer.ts';
import { findAccountById } from '../account/account-repository.ts';
import { advancePinReset } from '../app-lock/pin-service.ts';
import { verifyPin } from '../app-lock/verify-pin.ts';
import { createDeviceSession } from './device-sessions.ts';

const PIN_TOKEN: TokenKind<{ userId: string }> = { audience: 'pin', lifetimeMs: 15 * MINUTE_MS };

/** The step after a right e-mail code. An account with a PIN gets no device session from it. */
export async function signInOrRequirePin(
  context: ServerContext,
  account: Account,
  deviceName: string,
): Promise<AccountSignInResult> {
  if (account.pinId === null) {
    return { status: 'signed_in', ...(await createDeviceSession(context, context.database, account, deviceName)) };
  }
  const pinToken = await context.tokenSigner.signToken(PIN_TOKEN, { userId: account.id });
  return { status: 'pin_required', pinToken, pinResetAt: account.pinResetAt };
}

async function resolvePinToken(context: ServerContext, pinToken: string): Promise<Account> {
  const claims = await context.tokenSigner.verifyToken(PIN_TOKEN, pinToken);
  const account = claims && (await findAccountById(context, context.database, claims.userId));
  if (!account) throw new AppError('pin_token_invalid', 'pinToken is malformed, expired or of a purged account');
  return account;
}

export async function signInWithPin(context: ServerContext, request: PinSignInRequest): Promise<DeviceSession> {
  const account = await resolvePinToken(context, request.pinToken);
  await verifyPin(context, { userId: account.id, pin: request.pin, source: 'email_code' });
  return createDeviceSession(context, context.database, account, request.deviceName);
}

export async function resetPinAtSignIn(context: ServerContext, request: PinResetRequest): Promise<AccountSignInResult> {
  const account = await advancePinReset(context, await resolvePinToken(context, request.pinToken));
  return signInOrRequirePin(context, account, request.deviceName);
}
