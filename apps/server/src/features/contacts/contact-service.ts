import { randomUUID } from 'node:crypto';
import { CONTACT_MAX_COUNT, type ContactInput, type EmergencyContact } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import { lockUser, type DataOwner } from '../account/account-repository.ts';
import { deleteContact, listContacts, upsertContact } from './contact-repository.ts';

/** Adds or replaces contact, whose phoneNumber must be a result of requireMobileNumber. */
export async function saveContact(transaction: Executor, owner: DataOwner, contact: EmergencyContact): Promise<void> {
  await lockUser(transaction, owner.userId);
  const otherContacts = (await listContacts(transaction, owner)).filter(({ id }) => id !== contact.id);
  if (otherContacts.some(({ phoneNumber }) => phoneNumber === contact.phoneNumber)) {
    throw new AppError('contact_duplicate', 'Another contact has this phoneNumber');
  }
  if (otherContacts.length >= CONTACT_MAX_COUNT) {
    throw new AppError('contact_limit_reached', `A user has at most ${CONTACT_MAX_COUNT} contacts`);
  }
  await upsertContact(transaction, owner, contact);
}

/** For the child's own request only. A repeated call changes nothing. */
export async function addOfferedContact(
  transaction: Executor,
  child: DataOwner,
  { parentId, ...details }: Omit<ContactInput, 'autoNotify'> & { parentId: string },
): Promise<void> {
  await lockUser(transaction, child.userId);
  const contacts = await listContacts(transaction, child);
  if (contacts.some((contact) => contact.offeredByParentId === parentId)) return;
  await saveContact(transaction, child, {
    ...details,
    id: randomUUID(),
    autoNotify: false,
    offeredByParentId: parentId,
  });
}

/** Returns whether the child had added the contact, which the parent must not learn. executor must see the child's rows. */
export function removeOfferedContact(
  executor: Executor,
  { childId, parentId }: { childId: string; parentId: string },
): Promise<boolean> {
  return deleteContact(executor, { userId: childId, offeredByParentId: parentId });
}
