import {
  listActiveGrants,
  PRODUCT_BY_ID,
  type EntitlementGrant,
  type EntitlementName,
  type EntitlementStatus,
  type ProductId,
  type StoreName,
} from '@wellness/domain';
import type { StoreProduct } from '../../ports/premium-ports';

export type PlanId = ProductId | 'trial';

export interface Offer {
  name: EntitlementName;
  phase: 'free' | 'trial' | 'trialEnded' | 'active';
  activeGrants: EntitlementGrant[];
  canStartTrial: boolean;
  canSubscribe: boolean;
}

interface OfferInput {
  name: EntitlementName;
  /** Undefined before the first response, when nothing can be offered. */
  status: EntitlementStatus | undefined;
  storeName: StoreName;
  isInCrisisWindow: boolean;
  now: Date;
}

function getPhase(activeGrants: EntitlementGrant[], hasUsedTrial: boolean): Offer['phase'] {
  if (activeGrants.length === 0) return hasUsedTrial ? 'trialEnded' : 'free';
  return activeGrants.every((grant) => grant.source === 'trial') ? 'trial' : 'active';
}

export function getOffer({ name, status, storeName, isInCrisisWindow, now }: OfferInput): Offer {
  const grants = status?.grants ?? [];
  const activeGrants = listActiveGrants(grants, name, now);
  const hasUsedTrial = grants.some((grant) => grant.name === name && grant.source === 'trial');
  const phase = getPhase(activeGrants, hasUsedTrial);
  const canOffer = status !== undefined && !isInCrisisWindow;
  return {
    name,
    phase,
    activeGrants,
    canStartTrial: canOffer && name === 'premium' && phase === 'free',
    canSubscribe: canOffer && phase !== 'active' && status.stores.includes(storeName),
  };
}

/** Never the annual plan, and no plan while a trial runs. */
export function getDefaultPlanId({ canStartTrial, phase }: Offer, products: StoreProduct[]): PlanId | null {
  if (canStartTrial) return 'trial';
  if (phase === 'trial') return null;
  return products.find(({ productId }) => PRODUCT_BY_ID[productId].billingPeriod === 'month')?.productId ?? null;
}
