import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';
import { GuaranteeCard } from './guarantee-card';
import { OfferScreen } from './offer-screen';
import { OfferSummary, type Benefit } from './offer-summary';
import { useEntitlementStatus } from './use-entitlements';
import { useOffer } from './use-offer';

const BENEFITS: Benefit[] = [
  { icon: BookOpenIcon, textKey: 'sharedJournals.benefits.books' },
  { icon: UsersIcon, textKey: 'sharedJournals.benefits.members' },
  { icon: LockKeyIcon, textKey: 'sharedJournals.benefits.privacy' },
];

export function SharedJournalsOfferScreen() {
  const { t } = useTranslation(['premium', 'common']);
  const { data: status } = useEntitlementStatus();
  const offer = useOffer('shared_journals');
  const phase = offer.phase === 'active' ? 'active' : 'free';
  const isUnavailable = status !== undefined && phase === 'free' && !offer.canSubscribe;
  return (
    <OfferScreen
      offer={offer}
      title={t('sharedJournals.title')}
      declineLabel={t('common:actions.notNow')}
      summary={
        <OfferSummary
          title={t(`sharedJournals.headings.${phase}.title`)}
          message={t(`sharedJournals.headings.${phase}.message`)}
          benefits={BENEFITS}
        />
      }
    >
      {isUnavailable && <Notice message={t('sharedJournals.unavailable')} />}
      <GuaranteeCard textKey="sharedJournals.afterLapse" />
    </OfferScreen>
  );
}
