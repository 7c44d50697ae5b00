import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { useTranslation } from 'react-i18next';
import { artworks } from '../../ui/artworks';
import { List } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { AlertStatus } from './alert-status';
import { MissingListView } from './list-states';
import { useAlerts } from './use-alerts';

function AlertHistory() {
  const { t } = useTranslation('contacts');
  const { alerts, serverTime, query } = useAlerts();

  if (alerts === undefined) return <MissingListView query={query} errorTitle={t('history.loadFailed')} />;
  if (alerts.length === 0) {
    return (
      <StateView
        kind="empty"
        artwork={artworks.mail}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }
  return (
    <>
      {query.isError && <Notice icon={CloudSlashIcon} message={t('history.outdated')} />}
      <List>
        {alerts.map((alert) => (
          <AlertStatus key={alert.id} alert={alert} serverTime={serverTime} />
        ))}
      </List>
      <Notice message={t('history.explanation')} />
    </>
  );
}

export function AlertHistoryScreen() {
  const { t } = useTranslation('contacts');
  return (
    <Screen title={t('history.title')}>
      <AlertHistory />
    </Screen>
  );
}
