import type { Clock, EntitlementGrant } from '@wellness/domain';
import { sql } from 'kysely';
import type { Executor } from '../../database/database.ts';
import type { Entitlements } from '../../ports/entitlements.ts';

/** Lists every grant of userId, expired ones included. */
export async function listGrants(executor: Executor, userId: string): Promise<EntitlementGrant[]> {
  const rows = await executor
    .selectFrom('entitlements')
    .leftJoin('accessCodes', (join) => join.onRef('code', '=', 'sourceId').on('source', '=', 'school'))
    .leftJoin('subscriptions', (join) => join.onRef('id', '=', 'sourceId').on('source', '=', 'subscription'))
    .select(['name', 'source', 'entitlements.expiresAt', 'schoolName'])
    .select(['store', 'productId', 'periodEndsAt', 'willRenew', 'isFamilyShared'])
    .where('entitlements.userId', '=', userId)
    .orderBy('entitlements.expiresAt', 'desc')
    .execute();
  return rows.map(({ store, productId, periodEndsAt, willRenew, isFamilyShared, ...grant }) => ({
    ...grant,
    expiresAt: grant.expiresAt.toISOString(),
    subscription:
      store && productId && periodEndsAt
        ? {
            store,
            productId,
            periodEndsAt: periodEndsAt.toISOString(),
            willRenew: willRenew === true,
            isFamilyShared: isFamilyShared === true,
          }
        : null,
  }));
}

export function createEntitlements(clock: Clock): Entitlements {
  return {
    async hasEntitlement(executor, userId, name) {
      const { rows } = await sql`
        select 1 from entitlements
        where user_id = ${userId} and name = ${name} and expires_at > ${clock.getCurrentTime()}
      `.execute(executor);
      return rows.length > 0;
    },

    async grantEntitlement(executor, entitlement) {
      await executor
        .insertInto('entitlements')
        .values(entitlement)
        .onConflict((conflict) =>
          conflict.columns(['userId', 'name', 'source', 'sourceId']).doUpdateSet({ expiresAt: entitlement.expiresAt }),
        )
        .execute();
    },

    async revokeEntitlement(executor, filter) {
      await executor
        .deleteFrom('entitlements')
        .where((builder) => builder.and(filter))
        .execute();
    },
  };
}
