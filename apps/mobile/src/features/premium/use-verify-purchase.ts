import { useQueryClient } from '@tanstack/react-query';
import type { SubscriptionState } from '@wellness/domain';
import { useAccountServices, useServices } from '../../data/services-context';
import type { StorePurchase } from '../../ports/premium-ports';
import { ENTITLEMENTS_QUERY_KEY } from './use-entitlements';

/** The returned function finishes a purchase only after the server verified it, so a failure never loses one. */
export function useVerifyPurchase(): (purchase: StorePurchase) => Promise<SubscriptionState> {
  const { billing } = useServices();
  const { apiClient } = useAccountServices();
  const queryClient = useQueryClient();

  return async ({ purchaseToken, finishPurchase }) => {
    const { state, entitlementStatus } = await apiClient.request('POST /v1/purchases', {
      body: { store: billing.storeName, purchaseToken },
    });
    await queryClient.cancelQueries({ queryKey: ENTITLEMENTS_QUERY_KEY });
    queryClient.setQueryData(ENTITLEMENTS_QUERY_KEY, entitlementStatus);
    // If finishing fails, the entitlement stands and the store lists the purchase as unfinished again.
    if (state !== 'pending') await finishPurchase().catch(() => undefined);
    return state;
  };
}
