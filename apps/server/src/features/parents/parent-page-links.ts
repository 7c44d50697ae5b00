import { DAY_MS, HOUR_MS, type Language } from '@wellness/domain';
import type { JobQueue } from '../../database/jobs.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import { renderMail } from '../../mail/render-mail.ts';
import type { ServerContext } from '../../server-context.ts';
import { findAccountByEmail, findAccountById } from '../account/account-repository.ts';
import { listCurrentLinks } from '../consent/consent-repository.ts';
import { createLink, resolveLink, type LinkResolution } from '../links/link-tokens.ts';

const LIFETIME_DAY_COUNT = 7;
/** For this long an expired link can still request its successor. */
const EXPIRED_TOKEN_RETENTION_MS = 365 * DAY_MS;

const REQUESTS_PER_EMAIL: RateLimit = { name: 'parent-links-per-email', maxCount: 5, windowMs: HOUR_MS };
const REQUESTS_PER_IP: RateLimit = { name: 'parent-links-per-ip', maxCount: 1000, windowMs: HOUR_MS };

export const PARENT_PAGE_MAIL_QUEUE: JobQueue<{ parentId: string }> = { name: 'send-parent-page-mail' };

interface ParentPageLink {
  parentId: string;
  language: Language;
  expiresAt: Date;
  revokedAt: Date | null;
}

/** Deleting the parent's account revokes their links. */
export function resolveParentPageLink(context: ServerContext, token: string): Promise<LinkResolution<ParentPageLink>> {
  return resolveLink(context, 'parent', token, (tokenHash) =>
    context.database
      .selectFrom('parentPageTokens')
      .innerJoin('users', 'users.id', 'parentPageTokens.parentId')
      .select(['parentId', 'language', 'expiresAt', 'deletedAt as revokedAt'])
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst(),
  );
}

/** The result is the same for every address, so it does not reveal who is a parent. */
export async function requestParentPageLink(context: ServerContext, email: string, ipAddress: string): Promise<void> {
  const { database, rateLimiter, jobs } = context;
  await rateLimiter.consumeQuota(database, REQUESTS_PER_IP, ipAddress);
  await rateLimiter.consumeQuota(database, REQUESTS_PER_EMAIL, email);
  const account = await findAccountByEmail(context, database, email);
  if (account) await jobs.enqueueJob(database, PARENT_PAGE_MAIL_QUEUE, { parentId: account.id });
}

/** Earlier links stay valid, because anyone who knows the address can request a new one. */
export async function sendParentPageMail(context: ServerContext, parentId: string): Promise<void> {
  const { database, translator, mailer, clock } = context;
  const parent = await findAccountById(context, database, parentId);
  if (parent?.state !== 'active') return;
  const isParent = parent.role === 'parent' || (await listCurrentLinks(database, { parentId })).length > 0;
  if (!isParent) return;

  const { url, tokenHash } = createLink(context, 'parent');
  const expiresAt = new Date(clock.getCurrentTime().getTime() + LIFETIME_DAY_COUNT * DAY_MS);
  await database.insertInto('parentPageTokens').values({ tokenHash, parentId, expiresAt }).execute();

  const t = translator.getFixedT(parent.language, 'parents');
  await mailer.sendMail(
    renderMail(translator, {
      to: parent.email,
      language: parent.language,
      subject: t('title'),
      heading: t('consent-message:dashboard.greeting', { name: parent.displayName }),
      paragraphs: [t('mail.introduction')],
      action: { label: t('openPage'), url },
      closingParagraphs: [t('mail.validity', { dayCount: LIFETIME_DAY_COUNT }), t('mail.keepPrivate')],
    }),
  );
}

export async function deleteOldParentPageTokens({ database, clock }: ServerContext): Promise<void> {
  const cutoffTime = new Date(clock.getCurrentTime().getTime() - EXPIRED_TOKEN_RETENTION_MS);
  await database.deleteFrom('parentPageTokens').where('expiresAt', '<', cutoffTime).execute();
}
