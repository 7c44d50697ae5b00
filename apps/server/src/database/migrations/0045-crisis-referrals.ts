import { sql, type Kysely } from 'kysely';
import { grantToRequestRole } from '../migration-helpers.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table crisis_referrals (
      year smallint not null,
      jurisdiction text not null,
      source text not null check (source in ('chat', 'other')),
      referral_count integer not null
    )
  `.execute(database);
  await grantToRequestRole(database, 'crisis_referrals', ['insert']);
}
