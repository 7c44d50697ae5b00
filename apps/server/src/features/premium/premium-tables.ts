import type { EntitlementName, EntitlementSource, ProductId, StoreName } from '@wellness/domain';

interface EntitlementTable {
  userId: string;
  name: EntitlementName;
  source: EntitlementSource;
  /** Identifies the trial, store purchase or access code within source. */
  sourceId: string;
  expiresAt: Date;
}

interface AccessCodeTable {
  /** The result of normalizeCode. */
  code: string;
  schoolName: string;
  seatCount: number;
  usedSeatCount: number;
  expiresAt: Date;
  isRevoked: boolean;
}

interface SubscriptionTable {
  /** A keyed hash of store and storeReference. */
  id: string;
  store: StoreName;
  storeReference: string;
  /** Null after the account was purged. */
  userId: string | null;
  /** A keyed hash of the user id that the store recorded with the purchase, if it recorded one. */
  purchaserHash: string | null;
  productId: ProductId;
  periodEndsAt: Date;
  willRenew: boolean;
  isFamilyShared: boolean;
  nextPollAt: Date;
}

export interface PremiumTables {
  entitlements: EntitlementTable;
  accessCodes: AccessCodeTable;
  subscriptions: SubscriptionTable;
}
