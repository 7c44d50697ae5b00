import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { ICON_BY_SYNC_STATUS } from './sync-status-icons';
import { useBackupSummary } from './use-backup-summary';

export function SyncStatusRow() {
  const { t } = useTranslation('sync');
  // Storage that cannot be read also needs attention.
  const status = useBackupSummary().data?.status ?? 'rejected';
  return (
    <ListRow
      title={t('title')}
      value={t(`status.${status}`)}
      icon={ICON_BY_SYNC_STATUS[status]}
      tint={status === 'rejected' ? 'cbt' : 'relaxation'}
      onPress={() => router.push('/backup')}
    />
  );
}
