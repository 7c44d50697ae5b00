import { AppError } from '../../app-error.ts';
import type { VerifiedSubscription } from '../../ports/purchase-verifier.ts';
import { findSubscription, lockSubscription, rescheduleDueSubscriptions } from './subscription-repository.ts';
import { canClaimSubscription, isPastRetention, POLL_INTERVAL_MS } from './subscription-rules.ts';
import {
  getStoreVerifier,
  hashPurchaserId,
  REFRESH_QUEUE,
  removeSubscription,
  saveSubscription,
  type SubscriptionContext,
} from './subscription-service.ts';

const POLL_BATCH_SIZE = 500;

function updateSubscription(
  context: SubscriptionContext,
  id: string,
  subscription: VerifiedSubscription,
): Promise<void> {
  const { state, periodEndsAt, purchaserId } = subscription;
  const purchaserHash = hashPurchaserId(context, purchaserId);
  const isObsolete = state === 'inactive' && isPastRetention(periodEndsAt, context.clock.getCurrentTime());

  return context.database.transaction().execute(async (transaction) => {
    await lockSubscription(transaction, id);
    const row = await findSubscription(transaction, id);
    if (!row) return;
    if (isObsolete || !canClaimSubscription({ userId: row.userId, purchaserId, purchaserHash }, row)) {
      await removeSubscription(context, transaction, id);
    } else {
      await saveSubscription(context, transaction, { store: row.store, userId: row.userId, subscription });
    }
  });
}

/** A failed request never ends a grant early, because its cause can be this server's configuration. */
async function refreshSubscription(context: SubscriptionContext, id: string): Promise<void> {
  const row = await findSubscription(context.database, id);
  if (!row) return;
  try {
    const subscription = await getStoreVerifier(context, row.store).fetchSubscription(row.storeReference);
    await updateSubscription(context, id, subscription);
    await subscription.acknowledgePurchase?.();
  } catch (error) {
    // Google Play stops recognizing a token 60 days after its expiry, so a retry cannot succeed.
    if (!(error instanceof AppError && error.code === 'purchase_invalid')) throw error;
    if (isPastRetention(row.periodEndsAt, context.clock.getCurrentTime())) {
      await removeSubscription(context, context.database, id);
    }
  }
}

/** Resolves to the number of jobs that it enqueued. */
function enqueueRefreshBatch({ database, jobs }: SubscriptionContext, now: Date): Promise<number> {
  const nextPollAt = new Date(now.getTime() + POLL_INTERVAL_MS);
  return database.transaction().execute(async (transaction) => {
    const ids = await rescheduleDueSubscriptions(transaction, { now, nextPollAt, maxCount: POLL_BATCH_SIZE });
    for (const subscriptionId of ids) await jobs.enqueueJob(transaction, REFRESH_QUEUE, { subscriptionId });
    return ids.length;
  });
}

/** Each region polls, because a store sends its notifications to one URL per app. */
export function registerSubscriptionJobs(context: SubscriptionContext): void {
  context.jobs.registerWorker(REFRESH_QUEUE, ({ subscriptionId }) => refreshSubscription(context, subscriptionId));
  context.jobs.registerCronJob('poll-subscriptions', '*/15 * * * *', async () => {
    const now = context.clock.getCurrentTime();
    let jobCount: number;
    do {
      jobCount = await enqueueRefreshBatch(context, now);
    } while (jobCount === POLL_BATCH_SIZE);
  });
}
