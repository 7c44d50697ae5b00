import { DAY_MS, HOUR_MS } from '@wellness/domain';
import type { VerifiedSubscription } from '../../ports/purchase-verifier.ts';

/** Bounds how long a refunded or revoked subscription keeps its entitlement. */
export const POLL_INTERVAL_MS = 6 * HOUR_MS;
/** Longer than Apple's billing retry (60 days) and Google's longest pause (3 months), after which billing can resume. */
const INACTIVE_RETENTION_MS = 100 * DAY_MS;
/** Keeps a renewing subscriber entitled through a store outage, or while the phone is offline on the renewal date. */
const RENEWAL_LEEWAY_MS = 3 * DAY_MS;

interface StoredClaim {
  userId: string | null;
  purchaserHash: string | null;
}

interface Claim extends StoredClaim {
  /** The purchaser that the store reports now. purchaserHash is its hash. */
  purchaserId: string | null;
}

/**
 * The purchaser that the store reports owns a subscription, which holds across regions without a shared database.
 * Without a purchaser, or after the owner's account was purged, the first account to claim it does.
 */
export function canClaimSubscription(
  { userId, purchaserId, purchaserHash }: Claim,
  storedClaim?: StoredClaim,
): boolean {
  if (purchaserId === userId) return true;
  // The App Store reuses a transaction id when another account subscribes again with the same Apple Account.
  const isSamePurchase = storedClaim?.purchaserHash === purchaserHash;
  if (isSamePurchase) return storedClaim.userId === null || storedClaim.userId === userId;
  return purchaserId === null;
}

export function getGrantExpiry({ periodEndsAt, willRenew }: VerifiedSubscription): Date {
  return new Date(periodEndsAt.getTime() + (willRenew ? RENEWAL_LEEWAY_MS : 0));
}

export function getNextPollTime({ periodEndsAt }: VerifiedSubscription, now: Date): Date {
  const regularTime = new Date(now.getTime() + POLL_INTERVAL_MS);
  return periodEndsAt > now && periodEndsAt < regularTime ? periodEndsAt : regularTime;
}

export function isPastRetention(periodEndsAt: Date, now: Date): boolean {
  return now.getTime() - periodEndsAt.getTime() > INACTIVE_RETENTION_MS;
}
