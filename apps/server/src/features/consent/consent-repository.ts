import { sql, type Insertable } from 'kysely';
import type { Database, Executor } from '../../database/database.ts';

export type ConsentLink = Database['consentLinks'];
export type ConsentDecision = Insertable<Database['consentDecisions']>;

export interface ConsentLinkWithToken extends ConsentLink {
  expiresAt: Date;
  usedAt: Date | null;
  revokedAt: Date | null;
}

/** Lists the links that have not ended. */
export function listCurrentLinks(
  executor: Executor,
  filter: { childId: string } | { parentId: string },
): Promise<ConsentLink[]> {
  return executor
    .selectFrom('consentLinks')
    .selectAll()
    .where((builder) => builder.and(filter))
    .where('endedAt', 'is', null)
    .orderBy('childId')
    .execute();
}

export async function findCurrentLink(executor: Executor, childId: string): Promise<ConsentLink | undefined> {
  return (await listCurrentLinks(executor, { childId }))[0];
}

/** A token is revoked when its link has ended or the child's account is deleted. */
export function findLinkByToken(executor: Executor, tokenHash: Buffer): Promise<ConsentLinkWithToken | undefined> {
  return executor
    .selectFrom('consentTokens')
    .innerJoin('consentLinks', 'consentLinks.id', 'consentTokens.linkId')
    .innerJoin('users', 'users.id', 'consentLinks.childId')
    .selectAll('consentLinks')
    .select(({ fn }) => ['expiresAt', 'usedAt', fn.coalesce('endedAt', 'users.deletedAt').as('revokedAt')])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

/** An update keeps the stored parentId. */
export async function upsertRequestedLink(
  executor: Executor,
  link: Omit<ConsentLink, 'parentId' | 'status' | 'endedAt'>,
): Promise<void> {
  const { language, requestedAt } = link;
  await executor
    .insertInto('consentLinks')
    .values({ ...link, status: 'requested' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ language, requestedAt, status: 'requested' }))
    .execute();
}

export async function updateLink(executor: Executor, linkId: string, changes: Partial<ConsentLink>): Promise<void> {
  await executor.updateTable('consentLinks').set(changes).where('id', '=', linkId).execute();
}

export async function insertToken(executor: Executor, token: Insertable<Database['consentTokens']>): Promise<void> {
  await executor.insertInto('consentTokens').values(token).execute();
}

export async function markTokensUsed(executor: Executor, linkId: string, usedAt: Date): Promise<void> {
  await executor
    .updateTable('consentTokens')
    .set({ usedAt })
    .where('linkId', '=', linkId)
    .where('usedAt', 'is', null)
    .execute();
}

export async function insertDecision(executor: Executor, decision: ConsentDecision): Promise<void> {
  await executor.insertInto('consentDecisions').values(decision).execute();
}

/** A pending account for which this is false is purged. */
export async function wasEverApproved(executor: Executor, childId: string): Promise<boolean> {
  const approval = await executor
    .selectFrom('consentDecisions')
    .select('sequenceNumber')
    .where('childId', '=', childId)
    .where('decision', '=', 'approved')
    .limit(1)
    .executeTakeFirst();
  return approval !== undefined;
}

/** Lists the pending or linked users whose birthYear * 12 + birthMonth is at most maxBirthMonthIndex. */
export function listUsersUnderConsent(
  executor: Executor,
  maxBirthMonthIndex: number,
): Promise<Pick<Database['users'], 'id' | 'birthYear' | 'birthMonth' | 'timeZone'>[]> {
  const linkedChildIds = executor.selectFrom('consentLinks').select('childId').where('endedAt', 'is', null);
  return executor
    .selectFrom('users')
    .select(['id', 'birthYear', 'birthMonth', 'timeZone'])
    .where((builder) => builder.or([builder('state', '=', 'pending_consent'), builder('id', 'in', linkedChildIds)]))
    .where(sql<number>`birth_year * 12 + birth_month`, '<=', maxBirthMonthIndex)
    .execute();
}
