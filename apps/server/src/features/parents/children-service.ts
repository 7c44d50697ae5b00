import type { LinkedChild } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount, type DataOwner } from '../account/account-repository.ts';
import { listCurrentLinks, type ConsentDecision, type ConsentLink } from '../consent/consent-repository.ts';
import { lockCurrentLink, recordDecision } from '../consent/consent-service.ts';
import { findOfferedPhoneNumber } from './contact-offer-repository.ts';
import type { ParentChildIds } from './parents-tables.ts';

/** The only read of a child's data on a parent's behalf. Sorted by name. */
export async function listChildren(context: ServerContext, parent: DataOwner): Promise<LinkedChild[]> {
  const { database } = context;
  const children: LinkedChild[] = [];
  for (const { childId, status } of await listCurrentLinks(database, { parentId: parent.userId })) {
    children.push({
      id: childId,
      name: (await loadAccount(context, database, childId)).account.displayName,
      hasConsent: status === 'approved',
      offeredPhoneNumber: await findOfferedPhoneNumber(database, parent, childId),
    });
  }
  return children.sort((a, b) => a.name.localeCompare(b.name));
}

/** Checks that the child is linked to the parent, then runs callback without row-level security. */
export function runParentTransaction(
  { database }: ServerContext,
  { childId, parentId }: ParentChildIds,
  callback: (transaction: Executor, link: ConsentLink) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const link = await lockCurrentLink(transaction, childId);
    if (link?.parentId !== parentId) throw new AppError('child_not_found', `No consent link for childId=${childId}`);
    await callback(transaction, link);
  });
}

export function assertLinkApproved({ status }: ConsentLink): void {
  if (status !== 'approved') throw new AppError('child_consent_withdrawn', 'The consent link is not approved');
}

export function setChildConsent(
  context: ServerContext,
  ids: ParentChildIds,
  { hasConsent, method }: { hasConsent: boolean; method: ConsentDecision['method'] },
): Promise<void> {
  return runParentTransaction(context, ids, async (transaction, link) => {
    if (hasConsent === (link.status === 'approved')) return;
    await recordDecision(context, transaction, link, { decision: hasConsent ? 'approved' : 'revoked', method });
  });
}
