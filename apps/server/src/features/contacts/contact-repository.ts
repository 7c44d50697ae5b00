import type { ContactInput, ContactList, EmergencyContact } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { DataOwner } from '../account/account-repository.ts';

export async function listContacts(executor: Executor, { userId, dataKey }: DataOwner): Promise<EmergencyContact[]> {
  const rows = await executor
    .selectFrom('emergencyContacts')
    .select(['id', 'encryptedDetails', 'offeredByParentId'])
    .where('userId', '=', userId)
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(({ encryptedDetails, ...row }) => ({
    ...row,
    ...dataKey.decryptJson<ContactInput>(row.id, encryptedDetails),
  }));
}

export async function getContactList(executor: Executor, owner: DataOwner): Promise<ContactList> {
  const pause = await executor
    .selectFrom('alertPauses')
    .selectAll()
    .where('userId', '=', owner.userId)
    .executeTakeFirst();
  return { contacts: await listContacts(executor, owner), areAlertsPaused: pause !== undefined };
}

/** An update keeps the stored offeredByParentId. */
export async function upsertContact(
  executor: Executor,
  { userId, dataKey }: DataOwner,
  { id, offeredByParentId, ...details }: EmergencyContact,
): Promise<void> {
  const encryptedDetails = dataKey.encryptJson(id, details);
  await executor
    .insertInto('emergencyContacts')
    .values({ userId, id, offeredByParentId, encryptedDetails })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet({ encryptedDetails }))
    .execute();
}

/** Returns false when no contact matches filter. */
export async function deleteContact(
  executor: Executor,
  filter: { userId: string } & ({ id: string } | { offeredByParentId: string }),
): Promise<boolean> {
  const { numDeletedRows } = await executor
    .deleteFrom('emergencyContacts')
    .where((builder) => builder.and(filter))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}

export async function insertAlertPause(executor: Executor, userId: string): Promise<void> {
  await executor
    .insertInto('alertPauses')
    .values({ userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteAlertPause(executor: Executor, userId: string): Promise<void> {
  await executor.deleteFrom('alertPauses').where('userId', '=', userId).execute();
}
