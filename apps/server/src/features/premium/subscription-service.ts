import { HOUR_MS, PRODUCT_BY_ID, type PurchaseProof, type StoreName, type SubscriptionState } from '@wellness/domain';
import { AppError } from '../../app-error.ts';
import type { Executor } from '../../database/database.ts';
import type { JobQueue } from '../../database/jobs.ts';
import type { RateLimit } from '../../database/rate-limiter.ts';
import type { StoreVerifier, VerifiedSubscription } from '../../ports/purchase-verifier.ts';
import type { ServerContext } from '../../server-context.ts';
import {
  deleteSubscription,
  findSubscription,
  lockSubscription,
  upsertSubscription,
} from './subscription-repository.ts';
import { canClaimSubscription, getGrantExpiry, getNextPollTime } from './subscription-rules.ts';

const PURCHASE_LIMIT: RateLimit = { name: 'purchase-verifications', maxCount: 60, windowMs: HOUR_MS };

export const REFRESH_QUEUE: JobQueue<{ subscriptionId: string }> = { name: 'refresh-subscription', concurrency: 2 };

export type SubscriptionContext = Pick<
  ServerContext,
  'clock' | 'contentCipher' | 'database' | 'entitlements' | 'jobs' | 'purchaseVerifier' | 'rateLimiter'
>;

interface OwnedSubscription {
  store: StoreName;
  userId: string | null;
  subscription: VerifiedSubscription;
}

function getSubscriptionId({ contentCipher }: SubscriptionContext, store: StoreName, storeReference: string): string {
  return contentCipher.computeKeyedHash(`subscription:${store}`, storeReference).toString('base64url');
}

export function hashPurchaserId({ contentCipher }: SubscriptionContext, purchaserId: string | null): string | null {
  return purchaserId === null ? null : contentCipher.computeKeyedHash('purchaser', purchaserId).toString('base64url');
}

export function getStoreVerifier({ purchaseVerifier }: SubscriptionContext, store: StoreName): StoreVerifier {
  const verifier = purchaseVerifier[store];
  if (!verifier) throw new AppError('store_unavailable', `No configuration for store=${store}`);
  return verifier;
}

export async function removeSubscription(
  context: SubscriptionContext,
  transaction: Executor,
  id: string,
): Promise<void> {
  await deleteSubscription(transaction, id);
  await context.entitlements.revokeEntitlement(transaction, { source: 'subscription', sourceId: id });
}

/** Stores the subscription and replaces its grant, so that it never entitles more than one account. */
export async function saveSubscription(
  context: SubscriptionContext,
  transaction: Executor,
  { store, userId, subscription }: OwnedSubscription,
): Promise<void> {
  const { storeReference, replacedStoreReference, productId, periodEndsAt, willRenew, isFamilyShared } = subscription;
  const id = getSubscriptionId(context, store, storeReference);
  await upsertSubscription(transaction, {
    id,
    store,
    storeReference,
    userId,
    purchaserHash: hashPurchaserId(context, subscription.purchaserId),
    productId,
    periodEndsAt,
    willRenew,
    isFamilyShared,
    nextPollAt: getNextPollTime(subscription, context.clock.getCurrentTime()),
  });

  const source = { source: 'subscription', sourceId: id } as const;
  await context.entitlements.revokeEntitlement(transaction, source);
  if (subscription.state !== 'active' || userId === null) return;

  const grant = { userId, name: PRODUCT_BY_ID[productId].entitlementName, expiresAt: getGrantExpiry(subscription) };
  await context.entitlements.grantEntitlement(transaction, { ...grant, ...source });
  if (replacedStoreReference !== null) {
    await removeSubscription(context, transaction, getSubscriptionId(context, store, replacedStoreReference));
  }
}

/** Verifies the purchase with its store and links it to userId. Repeating it is harmless. */
export async function claimPurchase(
  context: SubscriptionContext,
  userId: string,
  { store, purchaseToken }: PurchaseProof,
): Promise<SubscriptionState> {
  await context.rateLimiter.consumeQuota(context.database, PURCHASE_LIMIT, userId);
  const subscription = await getStoreVerifier(context, store).verifyPurchase(purchaseToken);
  const subscriptionId = getSubscriptionId(context, store, subscription.storeReference);
  const { purchaserId } = subscription;
  const claim = { userId, purchaserId, purchaserHash: hashPurchaserId(context, purchaserId) };

  await context.database.transaction().execute(async (transaction) => {
    await lockSubscription(transaction, subscriptionId);
    if (!canClaimSubscription(claim, await findSubscription(transaction, subscriptionId))) {
      throw new AppError('purchase_owned_by_another_account', 'purchaseToken belongs to another account');
    }
    await saveSubscription(context, transaction, { store, userId, subscription });
    if (subscription.acknowledgePurchase) await context.jobs.enqueueJob(transaction, REFRESH_QUEUE, { subscriptionId });
  });
  return subscription.state;
}
