import type { EntitlementGrant } from './entitlement.ts';
import type { StoreName } from './products.ts';

export interface EntitlementStatus {
  /** Includes expired grants, so that a cached copy can be resolved at any later time. */
  grants: EntitlementGrant[];
  /** The stores whose purchases this server can verify. */
  stores: StoreName[];
}

/** inactive covers expired, refunded, revoked, paused and unpaid subscriptions. */
export type SubscriptionState = 'active' | 'pending' | 'inactive';

export interface PurchaseProof {
  store: StoreName;
  /** The signed transaction of the App Store, or the purchase token of Google Play. */
  purchaseToken: string;
}

export interface PremiumApi {
  'GET /v1/entitlements': { response: EntitlementStatus };
  /** Repeating it during the trial changes nothing. */
  'POST /v1/trial': { response: EntitlementStatus };
  'POST /v1/access-codes/redeem': { body: { code: string }; response: EntitlementStatus };
  'POST /v1/purchases': {
    body: PurchaseProof;
    response: { state: SubscriptionState; entitlementStatus: EntitlementStatus };
  };
}

export const PREMIUM_ERROR_STATUS = {
  trial_already_used: 409,
  access_code_unknown: 404,
  access_code_expired: 410,
  access_code_full: 409,
  access_code_already_used: 409,
  purchase_invalid: 400,
  purchase_owned_by_another_account: 409,
  store_unavailable: 503,
} as const;
