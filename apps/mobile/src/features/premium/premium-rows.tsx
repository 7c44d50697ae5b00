import { router } from 'expo-router';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useEntitlements } from './use-entitlements';
import { useOffer } from './use-offer';

export function PremiumRow() {
  const { t } = useTranslation(['premium', 'account']);
  const { phase } = useOffer('premium');
  return (
    <ListRow
      title={t('account:account.premium')}
      value={phase === 'trial' || phase === 'active' ? t(`status.${phase}`) : undefined}
      icon={TicketIcon}
      tint="study"
      onPress={() => router.push('/premium')}
    />
  );
}

export function SharedJournalsRow() {
  const { t } = useTranslation('premium');
  const { hasSharedJournals } = useEntitlements();
  return (
    <ListRow
      title={t('sharedJournals.title')}
      description={t('sharedJournals.rowDescription')}
      value={hasSharedJournals ? t('status.active') : undefined}
      icon={BookOpenIcon}
      tint="cbt"
      onPress={() => router.push('/premium/shared-journals')}
    />
  );
}
