import { DAY_MS } from '@wellness/domain';
import { listGrants } from '../../src/features/premium/entitlements.ts';
import { REFRESH_QUEUE } from '../../src/features/premium/subscription-service.ts';
import type { TestServer } from '../support/test-server.ts';

export function createPremiumFixtures(server: TestServer) {
  return {
    getTimeInDays: (dayCount: number) => new Date(server.clock.getCurrentTime().getTime() + dayCount * DAY_MS),
    submitPurchase: (user, proof) => user.request('POST /v1/purchases', { body: proof }),
    hasEntitlement: ({ userId }, name = 'premium') =>
      server.context.entitlements.hasEntitlement(server.database, userId, name),
    listUserGrants: ({ userId }) => listGrants(server.database, userId),
    /** Keeps a poll from refreshing the subscriptions of earlier tests. */
    deleteSubscriptions: () => server.database.deleteFrom('subscriptions').execute(),

    async pollAfterDays(dayCount: number) {
      server.clock.advanceTime(dayCount * DAY_MS);
      await server.runCronJob('poll-subscriptions');
      await server.runDueJobs(REFRESH_QUEUE);
    },
  };
}
