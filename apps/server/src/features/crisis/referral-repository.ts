import type { CrisisReport } from '@wellness/domain';
import { sql } from 'kysely';
import type { Database, Executor } from '../../database/database.ts';

const GROUP_COLUMNS = ['year', 'jurisdiction', 'source'] as const;

/** Appends a row. Incrementing a shared one would make each user's crisis event wait for the others' transactions. */
export async function insertReferral(executor: Executor, userId: string, event: CrisisReport): Promise<void> {
  await executor
    .insertInto('crisisReferrals')
    .values({
      year: new Date(event.createdAt).getUTCFullYear(),
      jurisdiction: sql`(select coalesce(subdivision_code, country_code) from users where id = ${userId})`,
      source: event.source === 'chat' ? 'chat' : 'other',
      referralCount: 1,
    })
    .execute();
}

export function listReferralTotals(executor: Executor): Promise<Database['crisisReferrals'][]> {
  return executor
    .selectFrom('crisisReferrals')
    .select(GROUP_COLUMNS)
    .select(({ fn }) => fn.sum<number>('referralCount').as('referralCount'))
    .groupBy(GROUP_COLUMNS)
    .execute();
}

/** Replaces the rows with their totals. */
export async function compactReferrals(executor: Executor): Promise<void> {
  await sql`
    with deleted as (delete from crisis_referrals returning *)
    insert into crisis_referrals (year, jurisdiction, source, referral_count)
    select year, jurisdiction, source, sum(referral_count) from deleted group by year, jurisdiction, source
  `.execute(executor);
}
