export type EntitlementName = 'premium' | 'shared_journals';

export const STORE_NAMES = ['app_store', 'google_play'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** The subscription ids in both App Store Connect and the Play Console. */
export const PRODUCT_IDS = ['premium_monthly', 'premium_annual', 'shared_journals_monthly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

interface ProductDefinition {
  entitlementName: EntitlementName;
  billingPeriod: 'month' | 'year';
}

export const PRODUCT_BY_ID: Record<ProductId, ProductDefinition> = {
  premium_monthly: { entitlementName: 'premium', billingPeriod: 'month' },
  premium_annual: { entitlementName: 'premium', billingPeriod: 'year' },
  shared_journals_monthly: { entitlementName: 'shared_journals', billingPeriod: 'month' },
};

export function isProductId(text: string): text is ProductId {
  return PRODUCT_IDS.some((productId) => productId === text);
}
