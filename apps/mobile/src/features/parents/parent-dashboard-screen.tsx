import type { LinkedChild } from '@wellness/domain';
import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { artworks } from '../../ui/artworks';
import { ChipGroup } from '../../ui/chip';
import { PageHeading } from '../../ui/headings';
import { IconButton } from '../../ui/icon-button';
import { List, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { MissingListView } from '../contacts/list-states';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { NotificationList } from '../notifications/notification-list';
import { SharedBooksRow } from '../shared-books/shared-books-row';
import { ChildPanel } from './child-panel';
import { useChildren } from './use-children';

function ChildSelector({ linkedChildren }: { linkedChildren: LinkedChild[] }) {
  const { t } = useTranslation('consent-message');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const child = linkedChildren.find(({ id }) => id === selectedId) ?? linkedChildren[0];

  if (child === undefined) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.mail}
        title={t('dashboard.emptyTitle')}
        message={t('dashboard.emptyBody')}
      />
    );
  }
  return (
    <>
      {linkedChildren.length > 1 && (
        <ChipGroup
          label={t('dashboard.children')}
          options={linkedChildren.map(({ id, name }) => ({ value: id, label: name }))}
          value={child.id}
          onChange={setSelectedId}
        />
      )}
      <ChildPanel key={child.id} child={child} />
    </>
  );
}

export function ParentDashboardScreen() {
  const { t } = useTranslation(['parents', 'consent-message']);
  const { displayName } = useAccount();
  const query = useChildren();
  const refreshProps = usePullToRefresh();

  return (
    <Screen
      title={t('dashboard.title')}
      navigation="none"
      headerLeading={
        <IconButton icon={GearSixIcon} label={t('dashboard.settings')} onPress={() => router.push('/settings')} />
      }
      {...refreshProps}
    >
      <PageHeading title={t('consent-message:dashboard.greeting', { name: displayName })} />
      {query.isRefetchError && <Notice icon={CloudSlashIcon} message={t('dashboard.outdated')} />}
      <NotificationList />
      {query.data ? (
        <ChildSelector linkedChildren={query.data.children} />
      ) : (
        <MissingListView query={query} errorTitle={t('dashboard.loadFailed')} />
      )}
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
