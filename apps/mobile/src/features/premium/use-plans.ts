import { useQuery } from '@tanstack/react-query';
import { HOUR_MS, PRODUCT_BY_ID } from '@wellness/domain';
import { useState } from 'react';
import { useServices } from '../../data/services-context';
import { getDefaultPlanId, type Offer, type PlanId } from './offer';
import { useIsPurchasePending } from './pending-purchase';

export type Plans = ReturnType<typeof usePlans>;

export function usePlans(offer: Offer) {
  const { billing } = useServices();
  const [chosenPlanId, selectPlan] = useState<PlanId | null>(null);
  const {
    data: storeProducts = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['store-products'],
    queryFn: () => billing.listProducts(),
    enabled: offer.canSubscribe,
    staleTime: HOUR_MS,
  });

  const products = storeProducts.filter(
    ({ productId }) => offer.canSubscribe && PRODUCT_BY_ID[productId].entitlementName === offer.name,
  );
  const isAwaitingApproval = useIsPurchasePending(offer.name) && offer.canSubscribe;
  const defaultPlanId = isAwaitingApproval ? null : getDefaultPlanId(offer, products);
  const selectedPlanId = chosenPlanId ?? defaultPlanId;
  return {
    products,
    isAwaitingApproval,
    isFetchingProducts: isFetching,
    refetchProducts: () => void refetch(),
    isTrialSelected: offer.canStartTrial && selectedPlanId === 'trial',
    selectedProduct: products.find(({ productId }) => productId === selectedPlanId),
    selectPlan,
  };
}
