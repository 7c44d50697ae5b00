import type { ContactAlert } from '@wellness/domain';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { artworks } from '../../ui/artworks';
import { ListDivider } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { StateView } from '../../ui/state-view';
import { spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../sync/use-pull-to-refresh';
import { AlertHistorySkeleton } from './alert-history-skeleton';
import { AlertOutcome } from './alert-outcome';
import { AlertStatus } from './alert-status';
import { MissingListView } from './list-states';
import { useAlerts } from './use-alerts';
import { useContacts } from './use-contacts';

export function AlertHistoryScreen() {
  const { t } = useTranslation('contacts');
  const { alerts, currentAlerts, serverTime, query } = useAlerts();
  const contacts = useContacts().data?.contacts ?? [];
  const refreshProps = usePullToRefresh();

  function renderAlert({ item: alert }: { item: ContactAlert }) {
    return currentAlerts.some(({ id }) => id === alert.id) ? (
      <AlertOutcome alert={alert} contacts={contacts} serverTime={serverTime} />
    ) : (
      <AlertStatus alert={alert} serverTime={serverTime} />
    );
  }

  if (alerts === undefined) {
    return (
      <Screen title={t('history.title')}>
        <MissingListView
          isFullScreen
          query={query}
          errorTitle={t('history.loadFailed')}
          skeleton={<AlertHistorySkeleton />}
        />
      </Screen>
    );
  }
  if (alerts.length === 0) {
    return (
      <Screen title={t('history.title')} {...refreshProps}>
        <StateView
          kind="empty"
          artwork={artworks.mail}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('history.title')} isScrollable={false} isPadded={false}>
      <ScreenList
        data={alerts}
        renderItem={renderAlert}
        ItemSeparatorComponent={ListDivider}
        ListHeaderComponent={query.isError ? <Notice icon={CloudSlashIcon} message={t('history.outdated')} /> : null}
        ListFooterComponent={<Notice message={t('history.explanation')} />}
        ListFooterComponentStyle={styles.footer}
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xl },
});
