import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { PageHeading } from '../../ui/headings';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { NotificationList } from '../notifications/notification-list';
import { useClearNotifications } from '../notifications/use-notifications';
import { BookOverviewContent } from '../shared-books/book-overview-content';
import { useBookOverview } from '../shared-books/use-books';

export function SupporterHomeScreen() {
  const { t } = useTranslation('supporters');
  const { displayName } = useAccount();
  const query = useBookOverview();
  const refreshProps = usePullToRefresh();
  // BookOverviewContent lists the new pages itself.
  useClearNotifications('shared_entry');
  return (
    <Screen
      navigation="none"
      headerLeading={
        <IconButton icon={GearSixIcon} label={t('home.settings')} onPress={() => router.push('/settings')} />
      }
      {...refreshProps}
    >
      <PageHeading title={t('home.greeting', { name: displayName })} message={t('home.message')} />
      <NotificationList />
      <BookOverviewContent query={query} />
    </Screen>
  );
}
