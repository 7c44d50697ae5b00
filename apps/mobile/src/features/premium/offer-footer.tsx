import { ADULT_AGE, getAccountAge, PRODUCT_BY_ID, TRIAL_DAY_COUNT } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useQueryDataMutation } from '../../data/api/use-query-data-mutation';
import { useAccount } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import type { StoreProduct } from '../../ports/premium-ports';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { EmphasizedText } from './emphasized-text';
import { useBillingStore } from './use-billing-store';
import type { Checkout } from './use-checkout';
import { ENTITLEMENTS_QUERY_KEY } from './use-entitlements';
import type { Plans } from './use-plans';

function StartTrialAction() {
  const { t } = useTranslation('premium');
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = useQueryDataMutation(ENTITLEMENTS_QUERY_KEY, (apiClient) =>
    apiClient.request('POST /v1/trial'),
  );
  const showError = (error: Error) => showToast({ kind: 'error', message: getErrorMessage(error) });
  return (
    <Button
      label={t('actions.startTrial', { dayCount: TRIAL_DAY_COUNT })}
      loading={isPending}
      onPress={() => mutate(undefined, { onError: showError })}
    />
  );
}

interface SubscribeActionProps extends StoreProduct {
  checkout: Checkout;
  onPending: () => void;
}

/** The billing terms are pinned with the button, so they are in view on any screen size. */
function SubscribeAction({ productId, displayPrice: price, checkout, onPending }: SubscribeActionProps) {
  const { t } = useTranslation('premium');
  const { storeLabel } = useBillingStore();
  const { buyProduct, isBuying, purchaseErrorMessage } = checkout;
  const isMinor = getAccountAge(useAccount(), useCurrentTime()) < ADULT_AGE;
  const { billingPeriod } = PRODUCT_BY_ID[productId];

  function handlePress(): void {
    buyProduct(productId, {
      onSuccess(result) {
        if (result === 'pending') onPending();
      },
    });
  }

  return (
    <>
      <Column gap="md">
        {purchaseErrorMessage !== null && <Notice kind="error" message={purchaseErrorMessage} />}
        <Text variant="bodySmall">
          <EmphasizedText textKey={`terms.${billingPeriod}`} values={{ price, store: storeLabel }} />{' '}
          {isMinor && t('terms.minor')}
        </Text>
      </Column>
      <Button label={t(`actions.subscribe.${billingPeriod}`, { price })} loading={isBuying} onPress={handlePress} />
    </>
  );
}

export function OfferFooter({ plans, checkout, closeLabel }: { plans: Plans; checkout: Checkout; closeLabel: string }) {
  return (
    <>
      {plans.isTrialSelected && <StartTrialAction />}
      {plans.selectedProduct && (
        <SubscribeAction {...plans.selectedProduct} checkout={checkout} onPending={() => plans.selectPlan(null)} />
      )}
      <Button variant="secondary" label={closeLabel} onPress={navigateBack} />
    </>
  );
}
