import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { PageHeading } from '../../ui/headings';
import { HeaderLeadingButton } from '../../ui/header-leading-button';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useTheme } from '../../ui/theme';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window';
import { NotificationList } from '../notifications/notification-list';
import { SharedBooksRow } from '../shared-books/shared-books-row';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';

interface DashboardFrameProps {
  /** The content is cached, and refreshing it failed. */
  isOutdated?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function DashboardFrame({ isOutdated = false, footer, children }: DashboardFrameProps) {
  const { t } = useTranslation(['parents', 'consent-message']);
  const { displayName } = useAccount();
  const refreshProps = usePullToRefresh();
  const { isLargeText } = useTheme();
  // A title that does not fit in the header row would move down, directly above the greeting.
  const hasTitleSpace = !useIsNarrowWindow() && !isLargeText;

  return (
    <Screen
      title={hasTitleSpace ? t('dashboard.title') : undefined}
      navigation="none"
      headerLeading={
        <HeaderLeadingButton
          icon={GearSixIcon}
          label={t('dashboard.settings')}
          onPress={() => router.push('/settings')}
        />
      }
      footer={footer}
      {...refreshProps}
    >
      <PageHeading title={t('consent-message:dashboard.greeting', { name: displayName })} />
      {isOutdated && <Notice icon={CloudSlashIcon} message={t('dashboard.outdated')} />}
      <NotificationList />
      {children}
      <List>
        <ListRow
          icon={HandHeartIcon}
          tint="cbt"
          title={t('consent-message:guide.title')}
          description={t('consent-message:guide.summary')}
          onPress={() => router.push('/alert-guide')}
        />
        <SharedBooksRow />
      </List>
    </Screen>
  );
}
