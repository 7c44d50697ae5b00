import type { Account, EmergencyContact, ParentLink } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import { runUserTransaction } from '../../database/user-transaction.ts';
import type { Caller } from '../../http/route-access.ts';
import type { ServerContext } from '../../server-context.ts';
import { loadAccount, lockUser } from '../account/account-repository.ts';
import { findCurrentLink } from '../consent/consent-repository.ts';
import { deleteContact, listContacts } from '../contacts/contact-repository.ts';
import { addOfferedContact } from '../contacts/contact-service.ts';
import { detachContactFromParent, findOfferedPhoneNumber } from './contact-offer-repository.ts';

interface LinkedParent {
  account: Account;
  offeredPhoneNumber: string | null;
}

/** executor must bypass row-level security, which hides the parent's account from the child. */
async function findLinkedParent(
  context: ServerContext,
  executor: Executor,
  childId: string,
): Promise<LinkedParent | null> {
  const link = await findCurrentLink(executor, childId);
  if (!link?.parentId) return null;
  const parent = await loadAccount(context, executor, link.parentId);
  return { account: parent.account, offeredPhoneNumber: await findOfferedPhoneNumber(executor, parent, childId) };
}

/** Only turning 18 ends a link without removing the contact that came from its offer. */
async function findFormerParentContact(executor: Executor, child: Caller): Promise<EmergencyContact | undefined> {
  if (await findCurrentLink(executor, child.userId)) return undefined;
  return (await listContacts(executor, child)).find((contact) => contact.offeredByParentId !== null);
}

export async function getParentLink(context: ServerContext, child: Caller): Promise<ParentLink> {
  const parent = await findLinkedParent(context, context.database, child.userId);
  const formerContact = await findFormerParentContact(context.database, child);
  return {
    parent: parent && {
      id: parent.account.id,
      name: parent.account.displayName,
      offeredPhoneNumber: parent.offeredPhoneNumber,
    },
    formerParentContactName: formerContact?.name ?? null,
  };
}

export function acceptContactOffer(context: ServerContext, child: Caller): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    // A concurrent withdrawal takes the same lock, so it cannot leave the contact behind.
    await lockUser(transaction, child.userId);
    const parent = await findLinkedParent(context, transaction, child.userId);
    if (!parent?.offeredPhoneNumber) throw new AppError('contact_offer_not_found', 'The caller has no contact offer');
    const { id: parentId, displayName: name, language } = parent.account;
    await addOfferedContact(transaction, child, { parentId, name, language, phoneNumber: parent.offeredPhoneNumber });
  });
}

export function resolveFormerParentContact(
  { database }: ServerContext,
  child: Caller,
  shouldKeep: boolean,
): Promise<void> {
  const { userId } = child;
  return runUserTransaction(database, userId, async (transaction) => {
    const contact = await findFormerParentContact(transaction, child);
    if (!contact) return;
    if (shouldKeep) await detachContactFromParent(transaction, userId, contact.id);
    else await deleteContact(transaction, { userId, id: contact.id });
  });
}
