import { PRODUCT_BY_ID, TRIAL_DAY_COUNT } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../ui/headings';
import { Column, Grid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import type { Offer } from './offer';
import { PlanCard } from './plan-card';
import { useBillingStore } from './use-billing-store';
import type { Plans } from './use-plans';

export function PlansSkeleton() {
  return (
    <SkeletonGroup>
      <Grid columnCount={2}>
        <Skeleton height={92} radius={20} />
        <Skeleton height={92} radius={20} />
      </Grid>
    </SkeletonGroup>
  );
}

export function PlanPicker({ offer, plans }: { offer: Offer; plans: Plans }) {
  const { t } = useTranslation(['premium', 'common']);
  const { storeLabel } = useBillingStore();
  const hasProducts = plans.products.length > 0;
  const isMissingProducts = offer.canSubscribe && !hasProducts;

  return (
    <Column>
      {plans.isAwaitingApproval && <SectionHeader title={t('plans.whilePending')} />}
      {offer.phase === 'trial' && !plans.isAwaitingApproval && <SectionHeader title={t('plans.afterTrial')} />}
      {(offer.canStartTrial || hasProducts) && (
        <Column role="radiogroup" aria-label={t('plans.label')}>
          {offer.canStartTrial && (
            <PlanCard
              name={t('plans.trial.name', { dayCount: TRIAL_DAY_COUNT })}
              detail={t('plans.trial.detail')}
              isSelected={plans.isTrialSelected}
              onSelect={() => plans.selectPlan('trial')}
            />
          )}
          {hasProducts && (
            <Grid columnCount={plans.products.length}>
              {plans.products.map(({ productId, displayPrice }) => (
                <PlanCard
                  key={productId}
                  name={t(`plans.${PRODUCT_BY_ID[productId].billingPeriod}.name`)}
                  price={displayPrice}
                  detail={t(`plans.${PRODUCT_BY_ID[productId].billingPeriod}.detail`)}
                  isSelected={plans.selectedProduct?.productId === productId}
                  onSelect={() => plans.selectPlan(productId)}
                />
              ))}
            </Grid>
          )}
        </Column>
      )}
      {isMissingProducts && plans.isFetchingProducts && <PlansSkeleton />}
      {isMissingProducts && !plans.isFetchingProducts && (
        <Notice
          message={t('plans.pricesUnavailable', { store: storeLabel })}
          action={{ label: t('common:actions.retry'), onPress: plans.refetchProducts }}
        />
      )}
    </Column>
  );
}
