import { FREE_CHAT_MESSAGE_COUNT, isChatRestricted } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { useCurrentTime } from '../../data/use-current-time';
import { GuaranteeCard } from './guarantee-card';
import { OfferScreen } from './offer-screen';
import { OfferSummary, type Benefit } from './offer-summary';
import { SharedJournalsRow } from './premium-rows';
import { SchoolCodeSheet } from './school-code-sheet';
import { SharedJournalsOfferScreen } from './shared-journals-offer-screen';
import { useOffer } from './use-offer';

const CHAT_BENEFIT: Benefit = {
  icon: ChatTeardropIcon,
  textKey: 'premium.benefits.chat',
  values: { messageCount: FREE_CHAT_MESSAGE_COUNT },
};
const OTHER_BENEFITS: Benefit[] = [
  { icon: ChartLineIcon, textKey: 'premium.benefits.trends' },
  { icon: HeartbeatIcon, textKey: 'premium.benefits.health' },
];

function PremiumOfferScreen() {
  const { t } = useTranslation('premium');
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const [isSchoolCodeVisible, setIsSchoolCodeVisible] = useState(sheet === 'school-code');
  const offer = useOffer('premium');
  const addOnOffer = useOffer('shared_journals');
  // The paywall makes one offer at a time. The journal shelf also leads to the add-on.
  const hasAddOnRow = addOnOffer.phase === 'active' || (offer.phase === 'active' && addOnOffer.canSubscribe);
  const hasChat = !isChatRestricted(useAccount(), useCurrentTime());
  return (
    <>
      <OfferScreen
        offer={offer}
        title={t('premium.title')}
        declineLabel={t('premium.decline')}
        onEnterSchoolCode={() => setIsSchoolCodeVisible(true)}
        summary={
          <OfferSummary
            title={t(`premium.headings.${offer.phase}.title`)}
            message={t(`premium.headings.${offer.phase}.message`)}
            benefits={hasChat ? [CHAT_BENEFIT, ...OTHER_BENEFITS] : OTHER_BENEFITS}
            footnote={hasChat ? undefined : t('premium.chatRestricted')}
          />
        }
      >
        {offer.activeGrants.length === 0 && <GuaranteeCard textKey="premium.alwaysFree" />}
        {hasAddOnRow && <SharedJournalsRow />}
      </OfferScreen>
      <SchoolCodeSheet isVisible={isSchoolCodeVisible} onClose={() => setIsSchoolCodeVisible(false)} />
    </>
  );
}

/** Parents and supporters have no chat, trends or health tiles, so they are offered only the add-on. */
export function PremiumScreen() {
  return useAccount().role === 'youth' ? <PremiumOfferScreen /> : <SharedJournalsOfferScreen />;
}
