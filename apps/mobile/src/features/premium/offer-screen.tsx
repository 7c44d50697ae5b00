import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorMessage } from '../../data/api/use-error-message';
import { artworks } from '../../ui/artworks';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { Illustration } from '../../ui/illustration';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Scene } from '../../ui/scene';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/tokens';
import { useIsInCrisisWindow } from '../crisis/use-crisis-window';
import { HotlineCard } from '../hotlines/hotline-card';
import { GrantList } from './grant-list';
import type { Offer } from './offer';
import { OfferFooter } from './offer-footer';
import { OfferLinks } from './offer-links';
import { PlanPicker, PlansSkeleton } from './plan-picker';
import { useEntitlementStatus } from './use-entitlements';
import { usePlans } from './use-plans';

/** The fraction of the window's height that the hero covers below the top inset. */
const HERO_HEIGHT_FRACTION = 0.21;

interface OfferScreenProps {
  offer: Offer;
  title: string;
  declineLabel: string;
  onEnterSchoolCode?: () => void;
  /** Describes what the entitlement includes. */
  summary: ReactNode;
  /** Follows the plans and links. */
  children?: ReactNode;
}

/** Replaces the paywall during a crisis window. Its text does not reveal the reason to someone who shares the phone. */
function PausedOfferScreen({ onEnterSchoolCode }: OfferScreenProps) {
  const { t } = useTranslation(['premium', 'common']);
  return (
    <Screen
      navigation="close"
      footer={<Button variant="secondary" label={t('common:actions.done')} onPress={navigateBack} />}
    >
      <Illustration artwork={artworks.emptyTrends} height={160} style={styles.artwork} />
      <PageHeading align="center" title={t('paused.title')} message={t('paused.message')} />
      <HotlineCard title={t('paused.hotlineTitle')} />
      <OfferLinks onEnterSchoolCode={onEnterSchoolCode} />
    </Screen>
  );
}

function PlansScreen({ offer, title, declineLabel, onEnterSchoolCode, summary, children }: OfferScreenProps) {
  const { t } = useTranslation(['premium', 'common']);
  const heroHeight = useSafeAreaInsets().top + useWindowDimensions().height * HERO_HEIGHT_FRACTION;
  const getErrorMessage = useErrorMessage();
  const { isPending, isLoadingError, error, refetch } = useEntitlementStatus();
  const plans = usePlans(offer);
  const { isAwaitingApproval } = plans;
  const isEntitled = offer.activeGrants.length > 0;

  return (
    <Screen
      title={title}
      navigation="close"
      hero={<Scene name="compact" height={heroHeight} />}
      scrollResetKey={`${offer.phase}/${isAwaitingApproval}`}
      contentStyle={styles.content}
      footer={
        <OfferFooter
          plans={plans}
          closeLabel={isEntitled || isAwaitingApproval ? t('common:actions.done') : declineLabel}
        />
      }
    >
      {isAwaitingApproval && (
        <Notice
          isAnnounced
          icon={HourglassIcon}
          title={t('purchase.pendingTitle')}
          message={t('purchase.pendingMessage')}
        />
      )}
      {summary}
      {isPending && <PlansSkeleton />}
      {isLoadingError && (
        <Notice
          kind="error"
          message={getErrorMessage(error)}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {isEntitled && <GrantList grants={offer.activeGrants} />}
      {(offer.canStartTrial || offer.canSubscribe) && <PlanPicker offer={offer} plans={plans} />}
      <OfferLinks onEnterSchoolCode={onEnterSchoolCode} />
      {children}
    </Screen>
  );
}

export function OfferScreen(props: OfferScreenProps) {
  const isPaused = useIsInCrisisWindow() && props.offer.activeGrants.length === 0;
  return isPaused ? <PausedOfferScreen {...props} /> : <PlansScreen {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  artwork: { alignSelf: 'center' },
});
