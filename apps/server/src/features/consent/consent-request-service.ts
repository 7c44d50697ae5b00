import { randomUUID } from 'node:crypto';
import {
  composeConsentMessage,
  CONSENT_LINK_LIFETIME_DAY_COUNT,
  DAY_MS,
  getCanonicalMailbox,
  parseParentEmail,
  UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT,
  type ConsentOverview,
  type ConsentRequest,
  type ConsentRequestInput,
} from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import { renderMail } from '../../mail/render-mail.ts';
import type { ServerContext } from '../../server-context.ts';
import type { DataOwner } from '../account/account-repository.ts';
import { withdrawContactOffer } from '../parents/contact-offer-service.ts';
import { createLink } from '../links/link-tokens.ts';
import {
  findCurrentLink,
  insertToken,
  updateLink,
  upsertRequestedLink,
  wasEverApproved,
  type ConsentLink,
} from './consent-repository.ts';
import { lockCurrentLink } from './consent-service.ts';

const LINK_LIFETIME_MS = CONSENT_LINK_LIFETIME_DAY_COUNT * DAY_MS;
const REQUESTS_PER_CHILD: RateLimit = { name: 'consent-requests-per-child', maxCount: 10, windowMs: DAY_MS };
const REQUESTS_PER_MAILBOX: RateLimit = { name: 'consent-requests-per-mailbox', maxCount: 30, windowMs: DAY_MS };

function describeRequest(link: ConsentLink, { dataKey }: DataOwner, now: Date): ConsentRequest {
  const isExpired = link.status === 'requested' && now.getTime() - link.requestedAt.getTime() >= LINK_LIFETIME_MS;
  return {
    parentEmail: dataKey.decryptText(link.id, link.encryptedParentEmail),
    language: link.language,
    status: isExpired ? 'expired' : link.status,
  };
}

export function getConsentOverview({ database, clock }: ServerContext, child: Caller): Promise<ConsentOverview> {
  const { state, createdAt } = child.account;
  return runUserTransaction(database, child.userId, async (transaction) => {
    const link = await findCurrentLink(transaction, child.userId);
    const isPurgeable = state === 'pending_consent' && !(await wasEverApproved(transaction, child.userId));
    const purgeTime = new Date(Date.parse(createdAt) + UNAPPROVED_ACCOUNT_RETENTION_DAY_COUNT * DAY_MS);
    return {
      accountState: state,
      request: link ? describeRequest(link, child, clock.getCurrentTime()) : null,
      purgeAt: isPurgeable ? purgeTime.toISOString() : null,
    };
  });
}

/** Returns the id of the link. Another address ends the current link, which invalidates its tokens. */
export async function saveConsentRequest(
  context: ServerContext,
  transaction: Executor,
  { userId: childId, dataKey }: DataOwner,
  { parentEmail, language }: ConsentRequestInput,
): Promise<string> {
  const requestedAt = context.clock.getCurrentTime();
  const link = await lockCurrentLink(transaction, childId);
  if (link?.status === 'approved') throw new AppError('forbidden', 'The current consent link is already approved');

  const isResend = link !== undefined && dataKey.decryptText(link.id, link.encryptedParentEmail) === parentEmail;
  if (link && !isResend) {
    await updateLink(transaction, link.id, { endedAt: requestedAt });
    if (link.parentId) await withdrawContactOffer(context, transaction, { childId, parentId: link.parentId });
  }
  const id = isResend ? link.id : randomUUID();
  const encryptedParentEmail = dataKey.encryptText(id, parentEmail);
  await upsertRequestedLink(transaction, { id, childId, encryptedParentEmail, language, requestedAt });
  return id;
}

async function sendRequestMail(
  { database, rateLimiter, mailer, translator }: ServerContext,
  child: Caller,
  { parentEmail, language }: ConsentRequestInput,
  url: string,
): Promise<void> {
  const mailbox = getCanonicalMailbox(parentEmail);
  await rateLimiter.consumeQuota(database, REQUESTS_PER_CHILD, child.userId);
  await rateLimiter.consumeQuota(database, REQUESTS_PER_MAILBOX, mailbox);

  const t = translator.getFixedT(language, 'consent-message');
  const { actionLabel, ...message } = composeConsentMessage(t, child.account.displayName);
  const action = { label: actionLabel, url };
  try {
    await mailer.sendMail(
      renderMail(translator, { ...message, to: parentEmail, language, heading: message.subject, action }),
    );
  } catch (error) {
    // Retries during a mail outage must not use up the day's requests.
    await rateLimiter.refundQuota(database, REQUESTS_PER_CHILD, child.userId);
    await rateLimiter.refundQuota(database, REQUESTS_PER_MAILBOX, mailbox);
    throw error;
  }
}

export async function requestConsent(context: ServerContext, child: Caller, input: ConsentRequestInput): Promise<void> {
  const parsedEmail = parseParentEmail(input.parentEmail, child.account.email);
  if (parsedEmail.errorCode !== null) {
    throw new AppError(parsedEmail.errorCode, 'parentEmail must be the e-mail address of another person');
  }
  const request = { parentEmail: parsedEmail.email, language: input.language };
  const { url, tokenHash } = createLink(context, 'consent');

  // The mail goes first, so that the app never shows a request that was not sent.
  await sendRequestMail(context, child, request, url);
  await context.database.transaction().execute(async (transaction) => {
    const linkId = await saveConsentRequest(context, transaction, child, request);
    const expiresAt = new Date(context.clock.getCurrentTime().getTime() + LINK_LIFETIME_MS);
    await insertToken(transaction, { tokenHash, linkId, expiresAt });
  });
}
