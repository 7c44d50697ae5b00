import type { ProductId, StoreName } from '@wellness/domain';

export interface StoreProduct {
  productId: ProductId;
  /** The recurring price, formatted by the store in the customer's currency. */
  displayPrice: string;
}

export interface StorePurchase {
  purchaseToken: string;
  /** Tells the store that the purchase was delivered. Until then it is listed as unfinished. */
  finishPurchase: () => Promise<void>;
}

/** awaiting_approval is Ask to Buy: the purchase reaches subscribeToPurchases if a parent approves it. */
export type PurchaseRequestResult = StorePurchase | 'awaiting_approval' | 'already_owned' | 'cancelled';

/** Every promise rejects when the store cannot be reached. */
export interface Billing {
  storeName: StoreName;
  /** Omits the products that the store does not sell to this customer. */
  listProducts(): Promise<StoreProduct[]>;
  /** The store records userId with the purchase. */
  requestPurchase(productId: ProductId, userId: string): Promise<PurchaseRequestResult>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Resolves to the store account's current subscriptions. It can show the store's sign-in prompt. */
  restorePurchases(): Promise<StorePurchase[] | 'cancelled'>;
  /** Reports approvals, renewals and other purchases that no requestPurchase call awaits. Returns the unsubscriber. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(productId: ProductId): Promise<void>;
}

export interface PremiumPorts {
  billing: Billing;
}
