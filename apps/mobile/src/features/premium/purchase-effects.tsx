import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@wellness/domain';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../data/services-context';
import type { StorePurchase } from '../../ports/premium-ports';
import { useBillingStore } from './use-billing-store';
import { useVerifyPurchase } from './use-verify-purchase';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Verifies purchases that were interrupted, approved later, renewed or shared by a family member. */
export function PurchaseEffects() {
  const { billing } = useServices();
  const { isStoreEnabled } = useBillingStore();
  const verifyPurchase = useVerifyPurchase();

  // As a query it runs at launch, on reconnection and whenever the app returns to the foreground.
  useQuery({
    queryKey: ['unfinished-purchases'],
    queryFn: async () => Promise.all((await billing.listUnfinishedPurchases()).map(verifyPurchase)),
    enabled: isStoreEnabled,
    refetchInterval: RETRY_INTERVAL_MS,
  });

  // After a failure the purchase stays unfinished, and the query above retries it.
  const handlePurchase = useEffectEvent((purchase: StorePurchase) => verifyPurchase(purchase).catch(() => undefined));
  useEffect(() => {
    if (!isStoreEnabled) return;
    return billing.subscribeToPurchases((purchase) => void handlePurchase(purchase));
  }, [billing, isStoreEnabled]);

  return null;
}
