import { FREE_CHAT_MESSAGE_COUNT } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { ChatTeardropIcon } from 'phosphor-react-native/src/icons/ChatTeardrop';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { OfferScreen } from './offer-screen';
import { OfferSummary, type Benefit } from './offer-summary';
import { SharedJournalsRow } from './premium-rows';
import { SchoolCodeSheet } from './school-code-sheet';
import { SharedJournalsOfferScreen } from './shared-journals-offer-screen';
import { useOffer } from './use-offer';

const BENEFITS: Benefit[] = [
  { icon: ChatTeardropIcon, textKey: 'premium.benefits.chat', values: { messageCount: FREE_CHAT_MESSAGE_COUNT } },
  { icon: ChartLineIcon, textKey: 'premium.benefits.trends' },
  { icon: HeartbeatIcon, textKey: 'premium.benefits.health' },
];

function PremiumOfferScreen() {
  const { t } = useTranslation('premium');
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const [isSchoolCodeVisible, setIsSchoolCodeVisible] = useState(sheet === 'school-code');
  const offer = useOffer('premium');
  const addOnOffer = useOffer('shared_journals');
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
            benefits={BENEFITS}
            guaranteeKey="premium.alwaysFree"
          />
        }
      >
        {(addOnOffer.canSubscribe || addOnOffer.phase === 'active') && <SharedJournalsRow />}
      </OfferScreen>
      <SchoolCodeSheet isVisible={isSchoolCodeVisible} onClose={() => setIsSchoolCodeVisible(false)} />
    </>
  );
}

/** Parents and supporters have no chat, trends or health tiles, so they are offered only the add-on. */
export function PremiumScreen() {
  return useAccount().role === 'youth' ? <PremiumOfferScreen /> : <SharedJournalsOfferScreen />;
}
