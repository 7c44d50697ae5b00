import type { Instant } from '../time/index.ts';
import type { EntitlementName, ProductId, StoreName } from './products.ts';

export const TRIAL_DAY_COUNT = 7;

export type EntitlementSource = 'trial' | 'subscription' | 'school';

export interface SubscriptionDetails {
  store: StoreName;
  productId: ProductId;
  periodEndsAt: Instant;
  willRenew: boolean;
  isFamilyShared: boolean;
}

export interface EntitlementGrant {
  name: EntitlementName;
  source: EntitlementSource;
  expiresAt: Instant;
  /** Null unless an access code made the grant. */
  schoolName: string | null;
  /** Null unless a store purchase made the grant. */
  subscription: SubscriptionDetails | null;
}

/** Returns the grants of name that apply at now, latest expiry first. Grants overlap; their durations do not add up. */
export function listActiveGrants(grants: EntitlementGrant[], name: EntitlementName, now: Date): EntitlementGrant[] {
  return grants
    .filter((grant) => grant.name === name && Date.parse(grant.expiresAt) > now.getTime())
    .sort((first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt));
}
