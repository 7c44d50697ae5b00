import { getCrisisWindowEnd, type CrisisEvent, type CrisisReport } from '@wellness/domain';
import type { Executor } from '../../database/database.ts';
import type { DataOwner } from '../account/account-repository.ts';

/** Newest first. */
export async function listCrisisEvents(
  executor: Executor,
  { userId, dataKey }: DataOwner,
  filter: { id?: string; windowOpenAt?: Date } = {},
): Promise<CrisisEvent[]> {
  let query = executor.selectFrom('crisisEvents').selectAll().where('userId', '=', userId).orderBy('createdAt', 'desc');
  if (filter.id) query = query.where('id', '=', filter.id);
  if (filter.windowOpenAt) query = query.where('windowEndsAt', '>', filter.windowOpenAt);
  const rows = await query.execute();
  return rows.map(({ id, encryptedReport, notified }) => ({
    ...dataKey.decryptJson<CrisisReport>(id, encryptedReport),
    notified,
  }));
}

export async function upsertCrisisEvent(
  executor: Executor,
  { userId, dataKey }: DataOwner,
  report: CrisisReport,
): Promise<void> {
  const columns = {
    encryptedReport: dataKey.encryptJson(report.id, report),
    createdAt: new Date(report.createdAt),
    windowEndsAt: getCrisisWindowEnd(report),
  };
  await executor
    .insertInto('crisisEvents')
    .values({ ...columns, userId, id: report.id, notified: false })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(columns))
    .execute();
}

export async function markCrisisEventNotified(executor: Executor, userId: string, eventId: string): Promise<void> {
  await executor
    .updateTable('crisisEvents')
    .set({ notified: true })
    .where('userId', '=', userId)
    .where('id', '=', eventId)
    .execute();
}
