import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorMessage } from '../../data/api/use-error-message';
import { useAnnouncement } from '../../ui/announce';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { useIsWindowShort } from '../../ui/progress-screen';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useScrollToEndOnError } from '../../ui/use-scroll-to-end-on-error';
import { StepIllustration } from '../auth/step-illustration';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';
import { HotlineCard } from '../hotlines/hotline-card';
import { GrantList } from './grant-list';
import type { Offer } from './offer';
import { OfferFooter } from './offer-footer';
import { OfferLinks } from './offer-links';
import { OfferSummary } from './offer-summary';
import { PlanPicker, PlansSkeleton } from './plan-picker';
import { useCheckout } from './use-checkout';
import { useEntitlementStatus } from './use-entitlements';
import { usePlans } from './use-plans';

/** The fraction of the window's height that the hero covers below the top inset. */
const HERO_HEIGHT_FRACTION = 0.21;
const MAX_HERO_HEIGHT = 180;
/** In a shorter window, the hero would push every plan below the footer. */
const MIN_WINDOW_HEIGHT_FOR_HERO = 640;
const MIN_WINDOW_HEIGHT_FOR_PINNED_LINKS = 800;

interface OfferScreenProps {
  offer: Offer;
  title: string;
  declineLabel: string;
  onEnterSchoolCode?: () => void;
  /** Describes what the entitlement includes. */
  summary: ReactNode;
  /** Follows the plans. */
  children?: ReactNode;
}

/** Replaces the paywall during a crisis window. Its text does not reveal the reason to someone who shares the phone. */
function PausedOfferScreen({ onEnterSchoolCode }: OfferScreenProps) {
  const { t } = useTranslation(['premium', 'common']);
  const areLinksPinned = !useIsWindowShort(MIN_WINDOW_HEIGHT_FOR_PINNED_LINKS);
  const links = <OfferLinks onEnterSchoolCode={onEnterSchoolCode} />;
  return (
    <Screen
      navigation="close"
      contentStyle={styles.pausedContent}
      footer={
        <>
          <Button variant="secondary" label={t('common:actions.done')} onPress={navigateBack} />
          {areLinksPinned && links}
        </>
      }
    >
      <StepIllustration artwork={artworks.emptyTrends} />
      <PageHeading align="center" title={t('paused.title')} message={t('paused.message')} />
      <HotlineCard title={t('paused.hotlineTitle')} />
      {!areLinksPinned && links}
    </Screen>
  );
}

function PlansScreen({ offer, title, declineLabel, onEnterSchoolCode, summary, children }: OfferScreenProps) {
  const { t } = useTranslation(['premium', 'common']);
  const { isLargeText } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const hasHero = windowHeight >= MIN_WINDOW_HEIGHT_FOR_HERO && !isLargeText;
  const heroHeight = useSafeAreaInsets().top + Math.min(MAX_HERO_HEIGHT, windowHeight * HERO_HEIGHT_FRACTION);
  const areLinksPinned = !useIsWindowShort(MIN_WINDOW_HEIGHT_FOR_PINNED_LINKS);
  const getErrorMessage = useErrorMessage();
  const { isPending, isLoadingError, error, refetch } = useEntitlementStatus();
  const plans = usePlans(offer);
  // The footer remounts when it stops being pinned, so it cannot hold this state.
  const checkout = useCheckout();
  const { isAwaitingApproval } = plans;
  useAnnouncement(isAwaitingApproval ? t('purchase.pendingMessage') : null);
  const isEntitled = offer.activeGrants.length > 0;
  const links = <OfferLinks onEnterSchoolCode={onEnterSchoolCode} />;
  const scrollViewRef = useScrollToEndOnError(checkout.purchaseErrorMessage !== null);

  return (
    <Screen
      title={hasHero ? title : undefined}
      navigation="close"
      hero={hasHero && <Scene name="compact" height={heroHeight} />}
      scrollResetKey={`${offer.phase}/${isAwaitingApproval}`}
      scrollViewRef={scrollViewRef}
      contentStyle={styles.content}
      footer={
        <>
          <OfferFooter
            plans={plans}
            checkout={checkout}
            closeLabel={isEntitled || isAwaitingApproval ? t('common:actions.done') : declineLabel}
          />
          {areLinksPinned && links}
        </>
      }
    >
      {isAwaitingApproval ? (
        <OfferSummary title={t('purchase.pendingTitle')} message={t('purchase.pendingMessage')} benefits={[]} />
      ) : (
        summary
      )}
      {isPending && <PlansSkeleton />}
      {isLoadingError && (
        <Notice
          kind="error"
          title={t('plans.loadFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {isEntitled && <GrantList grants={offer.activeGrants} />}
      <Column>
        {(offer.canStartTrial || offer.canSubscribe) && <PlanPicker offer={offer} plans={plans} />}
        {children}
      </Column>
      {!areLinksPinned && links}
    </Screen>
  );
}

export function OfferScreen(props: OfferScreenProps) {
  const isPaused = useIsInCrisisWindow() && props.offer.activeGrants.length === 0;
  return isPaused ? <PausedOfferScreen {...props} /> : <PlansScreen {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  pausedContent: { justifyContent: 'center' },
});
