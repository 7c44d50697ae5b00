import { ADULT_AGE, DATA_CONSENT_VERSION, getAccountAge, type Account } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { findAccountById, lockUser, setAccountState } from '../account/account-repository.ts';
import { deleteContactOffer } from '../parents/contact-offer-repository.ts';
import { withdrawContactOffer } from '../parents/contact-offer-service.ts';
import {
  findCurrentLink,
  insertDecision,
  listCurrentLinks,
  listUsersUnderConsent,
  markTokensUsed,
  updateLink,
  type ConsentDecision,
  type ConsentLink,
} from './consent-repository.ts';

type Context = Pick<ServerContext, 'database' | 'contentCipher' | 'clock' | 'notifier'>;

/** Every change to a child's consent starts here, so concurrent changes run one after the other. */
export async function lockCurrentLink(transaction: Executor, childId: string): Promise<ConsentLink | undefined> {
  await lockUser(transaction, childId);
  return findCurrentLink(transaction, childId);
}

/** The state that account has whenever it is not deleted. */
export async function determineConsentState(
  { clock }: Pick<ServerContext, 'clock'>,
  executor: Executor,
  account: Account,
): Promise<'active' | 'pending_consent'> {
  if (getAccountAge(account, clock.getCurrentTime()) >= ADULT_AGE) return 'active';
  const link = await findCurrentLink(executor, account.id);
  return link?.status === 'approved' ? 'active' : 'pending_consent';
}

async function updateChildState(context: Context, transaction: Executor, childId: string): Promise<void> {
  const child = await findAccountById(context, transaction, childId);
  if (!child || child.state === 'deleted') return;
  await setAccountState(context, transaction, childId, await determineConsentState(context, transaction, child));
}

/** transaction must hold the lock of lockCurrentLink. */
export async function recordDecision(
  context: Context,
  transaction: Executor,
  { id: linkId, childId, parentId }: Pick<ConsentLink, 'id' | 'childId' | 'parentId'>,
  { decision, method }: Pick<ConsentDecision, 'decision' | 'method'>,
): Promise<void> {
  const decidedAt = context.clock.getCurrentTime();
  await updateLink(transaction, linkId, { status: decision, parentId });
  await markTokensUsed(transaction, linkId, decidedAt);
  await insertDecision(transaction, {
    childId,
    linkId,
    decision,
    method,
    decidedAt,
    dataConsentVersion: DATA_CONSENT_VERSION,
  });
  await updateChildState(context, transaction, childId);
}

/** Returns the children of a deleted account to pending_consent. transaction must bypass row-level security. */
export async function revokeConsentOfDeletedParent(
  context: Context,
  transaction: Executor,
  parentId: string,
): Promise<void> {
  for (const { childId } of await listCurrentLinks(transaction, { parentId })) {
    const link = await lockCurrentLink(transaction, childId);
    if (link?.parentId !== parentId) continue;
    await withdrawContactOffer(context, transaction, { childId, parentId });
    if (link.status === 'approved') {
      await recordDecision(context, transaction, link, { decision: 'revoked', method: 'account_deletion' });
    }
  }
}

/** Ends the link of each user who has turned 18, and activates their account. A parent who is a contact stays one. */
export async function endConsentOfAdults(context: Context): Promise<void> {
  const { database, clock } = context;
  const now = clock.getCurrentTime();
  // Includes the current UTC month, which has already ended in time zones ahead of UTC on its last day.
  const maxBirthMonthIndex = (now.getUTCFullYear() - ADULT_AGE) * 12 + now.getUTCMonth() + 1;
  const candidates = await listUsersUnderConsent(database, maxBirthMonthIndex);

  for (const { id: childId } of candidates.filter((user) => getAccountAge(user, now) >= ADULT_AGE)) {
    await database.transaction().execute(async (transaction) => {
      const link = await lockCurrentLink(transaction, childId);
      if (link) await updateLink(transaction, link.id, { endedAt: now });
      if (link?.parentId) await deleteContactOffer(transaction, { childId, parentId: link.parentId });
      await updateChildState(context, transaction, childId);
    });
  }
}
