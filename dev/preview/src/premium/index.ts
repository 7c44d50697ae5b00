import type { PremiumPorts, StoreProduct, StorePurchase } from '@wellness/mobile/src/ports/premium-ports';
import { readPreviewSetting, recordPreviewEvent } from '../preview-controls';

type PurchaseResultSetting = 'purchased' | 'awaiting_approval' | 'cancelled' | 'failed';

const SAMPLE_PRODUCTS: StoreProduct[] = [
  { productId: 'premium_monthly', displayPrice: '₹149' },
  { productId: 'premium_annual', displayPrice: '₹1,199' },
  { productId: 'shared_journals_monthly', displayPrice: '₹49' },
];

/** The store account's purchases, which outlive a reload and a sign-out. */
function readPurchases(): Record<string, { isFinished: boolean }> {
  return readPreviewSetting('purchaseByToken', {});
}

function savePurchase(purchaseToken: string, isFinished: boolean): void {
  const purchaseByToken = { ...readPurchases(), [purchaseToken]: { isFinished } };
  localStorage.setItem('preview/purchaseByToken', JSON.stringify(purchaseByToken));
}

function createPurchase(purchaseToken: string): StorePurchase {
  return { purchaseToken, finishPurchase: () => Promise.resolve(savePurchase(purchaseToken, true)) };
}

export function createPreviewPremiumPorts(): PremiumPorts {
  return {
    billing: {
      storeName: 'google_play',
      listProducts: () => Promise.resolve(readPreviewSetting('storeProducts', SAMPLE_PRODUCTS)),

      requestPurchase(productId, userId) {
        const result = readPreviewSetting<PurchaseResultSetting>('purchaseResult', 'purchased');
        if (result === 'failed') return Promise.reject(new Error('purchaseResult is set to failed'));
        if (result !== 'purchased') return Promise.resolve(result);
        const purchaseToken = `preview/${productId}/${userId}`;
        savePurchase(purchaseToken, false);
        return Promise.resolve(createPurchase(purchaseToken));
      },

      listUnfinishedPurchases() {
        const entries = Object.entries(readPurchases()).filter(([, { isFinished }]) => !isFinished);
        return Promise.resolve(entries.map(([purchaseToken]) => createPurchase(purchaseToken)));
      },

      restorePurchases: () => Promise.resolve(Object.keys(readPurchases()).map(createPurchase)),
      subscribeToPurchases: () => () => undefined,
      openSubscriptionSettings: (productId) =>
        Promise.resolve(recordPreviewEvent('openSubscriptionSettings', productId)),
    },
  };
}
