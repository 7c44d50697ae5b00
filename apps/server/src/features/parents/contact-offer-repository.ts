import type { Executor } from '../../database/database.ts';
import type { DataOwner } from '../account/account-repository.ts';
import { deleteNotifications } from '../notifications/notification-repository.ts';
import type { ParentChildIds } from './parents-tables.ts';

export async function findOfferedPhoneNumber(
  executor: Executor,
  parent: DataOwner,
  childId: string,
): Promise<string | null> {
  const offer = await executor
    .selectFrom('contactOffers')
    .select('encryptedPhoneNumber')
    .where((builder) => builder.and({ childId, parentId: parent.userId }))
    .executeTakeFirst();
  return offer ? parent.dataKey.decryptText(childId, offer.encryptedPhoneNumber) : null;
}

export async function insertContactOffer(
  executor: Executor,
  parent: DataOwner,
  childId: string,
  phoneNumber: string,
): Promise<void> {
  const encryptedPhoneNumber = parent.dataKey.encryptText(childId, phoneNumber);
  await executor
    .insertInto('contactOffers')
    .values({ childId, parentId: parent.userId, encryptedPhoneNumber })
    .execute();
}

/** Also deletes the offer's unread notification. */
export async function deleteContactOffer(executor: Executor, { childId, parentId }: ParentChildIds): Promise<void> {
  await executor.deleteFrom('contactOffers').where('childId', '=', childId).where('parentId', '=', parentId).execute();
  await deleteNotifications(executor, { userId: childId, kind: 'contact_offer', subjectId: parentId });
}

/** Turns a contact that came from an offer into one that only its owner can remove. */
export async function detachContactFromParent(executor: Executor, userId: string, contactId: string): Promise<void> {
  await executor
    .updateTable('emergencyContacts')
    .set({ offeredByParentId: null })
    .where((builder) => builder.and({ userId, id: contactId }))
    .execute();
}
