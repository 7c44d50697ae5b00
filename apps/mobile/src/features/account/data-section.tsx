import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FileArrowDownIcon } from 'phosphor-react-native/src/icons/FileArrowDown';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/services-context';
import { ListRow } from '../../ui/list-row';
import { SyncStatusRow } from '../sync/sync-status-row';
import { VisibilityRow } from '../visibility/visibility-row';
import { ListSection } from './list-section';

/** On You, and in Settings for an account that has no You tab. */
export function DataSection() {
  const { t } = useTranslation(['account', 'data-import']);
  const { state, role } = useAccount();
  const isActive = state === 'active';
  return (
    <ListSection title={t('data.title')}>
      {isActive && role === 'youth' && <VisibilityRow />}
      {isActive && <SyncStatusRow />}
      <ListRow title={t('data.export')} icon={ExportIcon} tint="breathing" onPress={() => router.push('/export')} />
      {isActive && role === 'youth' && (
        <ListRow
          title={t('data-import:row')}
          icon={FileArrowDownIcon}
          tint="study"
          onPress={() => router.push('/import')}
        />
      )}
      <ListRow title={t('data.delete')} icon={TrashIcon} tint="cbt" onPress={() => router.push('/delete-account')} />
    </ListSection>
  );
}
