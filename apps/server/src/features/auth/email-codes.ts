import { randomInt, timingSafeEqual } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, normalizeCode, parseEmail, SIGN_IN_CODE_LENGTH } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import type { MailMessage } from '../../ports/mailer.ts';
import type { ServerContext } from '../../server-context.ts';
import { hashEmail } from '../account/account-repository.ts';
import { deleteCodesExpiredBefore, markCodeUsed, recordCodeAttempt, replaceCode } from './email-code-repository.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const REQUESTS_PER_EMAIL: RateLimit = { name: 'code-requests-per-email', maxCount: 10, windowMs: HOUR_MS };
const FAILURES_PER_EMAIL: RateLimit = { name: 'code-failures-per-email', maxCount: 20, windowMs: DAY_MS };
// A whole school can sign up from one IP address within an hour.
const REQUESTS_PER_IP: RateLimit = { name: 'code-requests-per-ip', maxCount: 3000, windowMs: HOUR_MS };
const ATTEMPTS_PER_IP: RateLimit = { name: 'code-attempts-per-ip', maxCount: 6000, windowMs: HOUR_MS };

type Context = Pick<ServerContext, 'database' | 'contentCipher' | 'clock' | 'rateLimiter' | 'mailer'>;

export interface EmailCodeRequest {
  /** A result of requireEmail. */
  email: string;
  /** A code is valid only for the purpose that it was sent for. */
  purpose: string;
  ipAddress: string;
}

/** Normalizes an address as it was typed, or throws email_invalid. */
export function requireEmail(typedEmail: string): string {
  const email = parseEmail(typedEmail);
  if (email === null) throw new AppError('email_invalid', 'email is not one e-mail address');
  return email;
}

function hashCode({ contentCipher }: Context, { email, purpose }: EmailCodeRequest, code: string): Buffer {
  return contentCipher.computeKeyedHash(`email-code:${purpose}`, `${email}:${code}`);
}

/** Replaces any earlier code. It reads no account, so it cannot reveal whether one exists. */
export async function sendEmailCode(
  context: Context,
  request: EmailCodeRequest,
  renderMessage: (code: string) => MailMessage,
): Promise<void> {
  const { database, rateLimiter, clock, mailer } = context;
  const { email, purpose, ipAddress } = request;
  await rateLimiter.consumeQuota(database, REQUESTS_PER_IP, ipAddress);
  await rateLimiter.consumeQuota(database, REQUESTS_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const key = { emailHash: hashEmail(context, email), purpose };
  const expiresAt = new Date(clock.getCurrentTime().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  await replaceCode(database, key, hashCode(context, request, code), expiresAt);
  try {
    await mailer.sendMail(renderMessage(code));
  } catch (error) {
    // Retries during a mail outage must not lock the address out once the outage ends.
    await rateLimiter.refundQuota(database, REQUESTS_PER_EMAIL, email);
    throw error;
  }
}

/** Consumes the code. Only a caller who has the right code learns that it is expired or used. */
export async function verifyEmailCode(context: Context, request: EmailCodeRequest, typedCode: string): Promise<void> {
  const { database, rateLimiter, clock } = context;
  const { email, purpose, ipAddress } = request;
  await rateLimiter.consumeQuota(database, ATTEMPTS_PER_IP, ipAddress);
  // Counted before the comparison and refunded after it, so concurrent guesses cannot exceed the limit.
  await rateLimiter.consumeQuota(database, FAILURES_PER_EMAIL, email);

  const now = clock.getCurrentTime();
  const key = { emailHash: hashEmail(context, email), purpose };
  const { codeHash, attemptCount, expiresAt } = await recordCodeAttempt(database, key, now);
  if (attemptCount > MAX_ATTEMPT_COUNT) {
    throw new AppError('code_attempts_exceeded', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
  }
  if (!codeHash || !timingSafeEqual(codeHash, hashCode(context, request, normalizeCode(typedCode)))) {
    throw new AppError('code_wrong', 'code does not match the latest code for email');
  }

  await rateLimiter.refundQuota(database, FAILURES_PER_EMAIL, email);
  if (expiresAt <= now) throw new AppError('code_expired', `code is older than ${CODE_LIFETIME_MINUTES} minutes`);
  if (!(await markCodeUsed(database, key, codeHash))) throw new AppError('code_used', 'code has already been used');
}

/** Keeps a code for a day after its expiry, so that a late attempt gets code_expired and not code_wrong. */
export function deleteExpiredEmailCodes({ database, clock }: Context): Promise<void> {
  return deleteCodesExpiredBefore(database, new Date(clock.getCurrentTime().getTime() - DAY_MS));
}
