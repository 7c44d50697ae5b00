import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { Button } from '../../ui/button';
import { PageHeading } from '../../ui/headings';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { openNewEntry } from '../journal/journal-navigation';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { NotificationList } from '../notifications/notification-list';
import { useClearNotifications } from '../notifications/use-notifications';
import { BookOverviewContent } from '../shared-books/book-overview-content';
import { useBookOverview } from '../shared-books/use-books';

export function SupporterHomeScreen() {
  const { t } = useTranslation(['supporters', 'journal']);
  const { displayName } = useAccount();
  const query = useBookOverview();
  const refreshProps = usePullToRefresh();
  // BookOverviewContent lists the joined books and their new pages itself.
  useClearNotifications('join_approval');
  useClearNotifications('shared_entry');
  const books = query.data?.books ?? [];
  const onlyBook = books.length === 1 ? books[0] : undefined;
  return (
    <Screen
      navigation="none"
      headerLeading={
        <IconButton icon={GearSixIcon} label={t('home.settings')} onPress={() => router.push('/settings')} />
      }
      {...refreshProps}
      footer={
        onlyBook?.isWritable ? (
          <Button
            icon={PencilSimpleLineIcon}
            label={t('journal:writePage')}
            onPress={() => openNewEntry(onlyBook.id)}
          />
        ) : undefined
      }
    >
      <PageHeading title={t('home.greeting', { name: displayName })} message={t('home.message')} />
      <NotificationList />
      <BookOverviewContent query={query} />
    </Screen>
  );
}
