import type { Clock } from '@wellness/domain';
import type { Entitlements } from '../../ports/entitlements.ts';

export function createEntitlements(clock: Clock): Entitlements {
  return {
    async hasEntitlement(executor, userId, name) {
      const grant = await executor
        .selectFrom('entitlements')
        .select('source')
        .where('userId', '=', userId)
        .where('name', '=', name)
        .where('expiresAt', '>', clock.getCurrentTime())
        .limit(1)
        .executeTakeFirst();
      return grant !== undefined;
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
