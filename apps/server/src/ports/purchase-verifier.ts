import type { ProductId, StoreName, SubscriptionState } from '@wellness/domain';

/** A subscription as its store reports it now. */
export interface VerifiedSubscription {
  /** Identifies the subscription in its store across renewals. */
  storeReference: string;
  productId: ProductId;
  state: SubscriptionState;
  /** Includes a billing grace period. */
  periodEndsAt: Date;
  willRenew: boolean;
  isFamilyShared: boolean;
  /** The user id that the app attached to the purchase. Null for Family Sharing and for purchases outside the app. */
  purchaserId: string | null;
  /** The storeReference of the subscription that this one replaced. */
  replacedStoreReference: string | null;
  /** Null unless the store awaits an acknowledgement, without which it refunds the purchase. */
  acknowledgePurchase: (() => Promise<void>) | null;
}

/** Both methods reject with purchase_invalid or store_unavailable. */
export interface StoreVerifier {
  /** purchaseToken comes from the phone and is untrusted. */
  verifyPurchase(purchaseToken: string): Promise<VerifiedSubscription>;
  fetchSubscription(storeReference: string): Promise<VerifiedSubscription>;
}

/** Has an entry for each configured store. */
export type PurchaseVerifier = Partial<Record<StoreName, StoreVerifier>>;
