import { DAY_MS, isProductId, PRODUCT_BY_ID } from '@wellness/domain';
import { AppError } from '@wellness/server/src/app-error.ts';
import type { PurchaseVerifier, VerifiedSubscription } from '@wellness/server/src/ports/purchase-verifier.ts';
import type { FakeOptions } from './fake-options.ts';

const DAY_COUNT_BY_BILLING_PERIOD = { month: 30, year: 365 };

export type SubscriptionChanges = Partial<Pick<VerifiedSubscription, 'state' | 'willRenew' | 'isFamilyShared'>>;

interface FakePurchaseVerifier extends PurchaseVerifier {
  /** Changes what the store reports for every subscription of purchaserId. */
  changeSubscriptions(purchaserId: string, changes: SubscriptionChanges): void;
}

/** Accepts the preview's tokens, `preview/<productId>/<purchaserId>`. Each is at the start of a billing period. */
export function createFakePurchaseVerifier({ clock }: FakeOptions): FakePurchaseVerifier {
  const changesByPurchaserId = new Map<string, SubscriptionChanges>();

  function fetchSubscription(purchaseToken: string): Promise<VerifiedSubscription> {
    const [prefix, productId = '', purchaserId = ''] = purchaseToken.split('/');
    if (prefix !== 'preview' || !isProductId(productId)) {
      return Promise.reject(new AppError('purchase_invalid', 'purchaseToken is not a preview token'));
    }
    const periodMs = DAY_COUNT_BY_BILLING_PERIOD[PRODUCT_BY_ID[productId].billingPeriod] * DAY_MS;
    return Promise.resolve({
      storeReference: purchaseToken,
      productId,
      state: 'active',
      periodEndsAt: new Date(clock.getCurrentTime().getTime() + periodMs),
      willRenew: true,
      isFamilyShared: false,
      purchaserId,
      replacedStoreReference: null,
      acknowledgePurchase: null,
      ...changesByPurchaserId.get(purchaserId),
    });
  }

  const storeVerifier = { fetchSubscription, verifyPurchase: fetchSubscription };
  return {
    app_store: storeVerifier,
    google_play: storeVerifier,
    changeSubscriptions: (purchaserId, changes) => changesByPurchaserId.set(purchaserId, changes),
  };
}
