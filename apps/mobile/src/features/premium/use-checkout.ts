import { useMutation } from '@tanstack/react-query';
import { PRODUCT_BY_ID, type ProductId, type SubscriptionState } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../../data/api/api-error';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAccountServices, useServices } from '../../data/services-context';
import { showToast } from '../../ui/toast';
import { PENDING_PURCHASE } from './pending-purchase';
import { useBillingStore } from './use-billing-store';
import { useVerifyPurchase } from './use-verify-purchase';

type CheckoutResult = SubscriptionState | 'cancelled';

export type Checkout = ReturnType<typeof useCheckout>;

export function useCheckout() {
  const { t } = useTranslation('premium');
  const { billing, clock } = useServices();
  const { accountValues, userId } = useAccountServices();
  const { storeLabel } = useBillingStore();
  const verifyPurchase = useVerifyPurchase();
  const getErrorMessage = useErrorMessage();

  /** One refused purchase does not stop the others. */
  async function restorePurchases(): Promise<CheckoutResult> {
    const purchases = await billing.restorePurchases();
    if (purchases === 'cancelled') return 'cancelled';
    const states = await Promise.all(purchases.map(verifyPurchase));
    return states.includes('active') ? 'active' : 'inactive';
  }

  async function buyProduct(productId: ProductId): Promise<CheckoutResult> {
    const result = await billing.requestPurchase(productId, userId);
    if (result === 'cancelled') return 'cancelled';
    if (result === 'awaiting_approval') return 'pending';
    return result === 'already_owned' ? restorePurchases() : verifyPurchase(result);
  }

  function showResult(result: CheckoutResult): void {
    if (result === 'active') showToast({ message: t('purchase.active') });
    if (result === 'inactive') showToast({ kind: 'info', message: t('purchase.inactive', { store: storeLabel }) });
  }

  function describeError(error: Error): string {
    if (!(error instanceof ApiError)) return t('purchase.storeFailed', { store: storeLabel });
    const isRefused = hasErrorCode(error, 'purchase_invalid', 'purchase_owned_by_another_account');
    return isRefused ? getErrorMessage(error) : t('purchase.unconfirmed');
  }

  const purchase = useMutation({
    mutationFn: buyProduct,
    onSuccess(result, productId) {
      if (result !== 'pending') return showResult(result);
      const name = PRODUCT_BY_ID[productId].entitlementName;
      accountValues.setValue(PENDING_PURCHASE, { name, requestedAtMs: clock.getCurrentTime().getTime() });
    },
  });

  const restoration = useMutation({
    mutationFn: restorePurchases,
    onSuccess: showResult,
    onError: (error) =>
      showToast({ kind: 'error', message: error instanceof ApiError ? getErrorMessage(error) : describeError(error) }),
  });

  return {
    buyProduct: purchase.mutate,
    isBuying: purchase.isPending,
    purchaseErrorMessage: purchase.error && describeError(purchase.error),
    restorePurchases: () => restoration.mutate(),
    isRestoring: restoration.isPending,
  };
}
