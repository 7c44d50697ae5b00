import { isProductId, PRODUCT_BY_ID, PRODUCT_IDS, type ProductId } from '@wellness/domain';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, PurchaseRequestResult, StorePurchase } from '../../ports/premium-ports';

const RESULT_BY_ERROR_CODE = new Map<string | undefined, PurchaseRequestResult>([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.DeferredPayment, 'awaiting_approval'],
  [Iap.ErrorCode.Pending, 'awaiting_approval'],
  [Iap.ErrorCode.AlreadyOwned, 'already_owned'],
]);

function convertPurchase(purchase: Iap.Purchase): StorePurchase {
  return {
    purchaseToken: purchase.purchaseToken ?? '',
    finishPurchase: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** For a customer who already subscribes, the App Store answers with the current product of the subscription group. */
function isResultOfRequest({ productId }: Iap.Purchase, requestedProductId: ProductId | null): boolean {
  if (requestedProductId === null || !isProductId(productId)) return false;
  return PRODUCT_BY_ID[productId].entitlementName === PRODUCT_BY_ID[requestedProductId].entitlementName;
}

/** Google Play also lists introductory offers, which have more than one pricing phase. Undefined on iOS. */
function findBasePlan(product: Iap.ProductSubscription): { offerToken: string; price: string } | undefined {
  for (const { offerTokenAndroid, pricingPhasesAndroid } of product.subscriptionOffers ?? []) {
    const [phase, nextPhase] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (offerTokenAndroid && phase && !nextPhase) return { offerToken: offerTokenAndroid, price: phase.formattedPrice };
  }
  return undefined;
}

async function fetchSubscriptionProducts(skus: string[]): Promise<Iap.ProductSubscription[]> {
  await Iap.initConnection();
  return ((await Iap.fetchProducts({ skus, type: 'subs' })) ?? []) as Iap.ProductSubscription[];
}

async function launchPurchaseSheet(sku: ProductId, userId: string): Promise<void> {
  const [product] = await fetchSubscriptionProducts([sku]);
  const basePlan = product && findBasePlan(product);
  const subscriptionOffers = basePlan && [{ sku, offerToken: basePlan.offerToken }];
  await Iap.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: userId },
      google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
    },
  });
}

/** expo-iap reports the result of a request through its listeners. */
function runPurchaseRequest(productId: ProductId, userId: string): Promise<PurchaseRequestResult> {
  const listeners: { remove: () => void }[] = [];
  return new Promise<PurchaseRequestResult>((resolve, reject) => {
    function handlePurchase(purchase: Iap.Purchase): void {
      if (isResultOfRequest(purchase, productId)) resolve(convertPurchase(purchase));
    }
    function handleError({ code }: { code?: string }): void {
      const result = RESULT_BY_ERROR_CODE.get(code);
      if (result === undefined) reject(new Error(`Purchase of productId=${productId} failed with code=${code}`));
      else resolve(result);
    }
    listeners.push(
      // With deduplication, a request that returns an already reported transaction would never settle.
      Iap.purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener(handleError),
    );
    launchPurchaseSheet(productId, userId).catch(handleError);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

export function createNativeBilling(): Billing {
  let requestedProductId: ProductId | null = null;

  return {
    storeName: Platform.OS === 'ios' ? 'app_store' : 'google_play',

    async listProducts() {
      const products = await fetchSubscriptionProducts([...PRODUCT_IDS]);
      return PRODUCT_IDS.flatMap((productId) => {
        const product = products.find(({ id }) => id === productId);
        return product ? [{ productId, displayPrice: findBasePlan(product)?.price ?? product.displayPrice }] : [];
      });
    },

    requestPurchase(productId, userId) {
      requestedProductId = productId;
      return runPurchaseRequest(productId, userId).finally(() => {
        requestedProductId = null;
      });
    },

    async listUnfinishedPurchases() {
      await Iap.initConnection();
      if (Platform.OS === 'ios') return (await Iap.getPendingTransactionsIOS()).map(convertPurchase);
      const purchases: Iap.PurchaseAndroid[] = await Iap.getAvailablePurchases();
      return purchases.filter((purchase) => !purchase.isAcknowledgedAndroid).map(convertPurchase);
    },

    async restorePurchases() {
      await Iap.initConnection();
      try {
        await Iap.restorePurchases();
      } catch (error) {
        if (Iap.isUserCancelledError(error)) return 'cancelled';
        throw error;
      }
      return (await Iap.getAvailablePurchases()).map(convertPurchase);
    },

    subscribeToPurchases(listener) {
      const subscription = Iap.purchaseUpdatedListener((purchase) => {
        if (!isResultOfRequest(purchase, requestedProductId)) listener(convertPurchase(purchase));
      });
      return () => subscription.remove();
    },

    async openSubscriptionSettings(productId) {
      await Iap.initConnection();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}
