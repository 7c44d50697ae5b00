import { TRASH_RETENTION_DAY_COUNT } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { navigateBack } from '../../../ui/navigate-back';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { journalArtworks } from '../journal-artworks';
import { ReadErrorView } from '../read-error-view';
import { RecordList } from '../record-list';
import { useJournalWrite, useNewestKeys } from '../use-journal-records';
import { TrashedRecordActions } from './trashed-record-actions';

export function TrashScreen() {
  const { t } = useTranslation(['journal', 'common']);
  const { bookId } = useLocalSearchParams<{ bookId?: string }>();
  const { keys, isError, retry } = useNewestKeys({ bookId, state: 'trashed' });
  const writeJournal = useJournalWrite();
  const [idsToDelete, setIdsToDelete] = useState<string[]>([]);
  const retentionMessage = t('trash.retention', { count: TRASH_RETENTION_DAY_COUNT });

  function deleteRecords() {
    setIdsToDelete([]);
    writeJournal(
      // Another device may have restored a record while the confirmation was open.
      (store) => store.deleteRecordsForever(idsToDelete.filter((id) => store.findKey(id)?.state === 'trashed')),
      { message: t('trash.deleted') },
    );
  }

  if (keys.length === 0) {
    return (
      <Screen title={t('trash.title')}>
        {isError ? (
          <ReadErrorView onRetry={retry} />
        ) : (
          <StateView
            kind="empty"
            artwork={journalArtworks.emptyTrash}
            title={t('trash.emptyTitle')}
            message={retentionMessage}
            action={{ label: t('backToJournal'), onPress: navigateBack }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('trash.title')}
      isScrollable={false}
      footer={
        <Button
          variant="secondary"
          label={t('trash.deleteAll')}
          onPress={() => setIdsToDelete(keys.map(({ id }) => id))}
        />
      }
    >
      <RecordList
        keys={keys}
        header={
          <Text color="textSecondary" style={styles.header}>
            {retentionMessage}
          </Text>
        }
        renderActions={(record) => (
          <TrashedRecordActions record={record} onDelete={() => setIdsToDelete([record.id])} />
        )}
      />
      <ConfirmSheet
        isVisible={idsToDelete.length > 0}
        onClose={() => setIdsToDelete([])}
        title={t('trash.confirmTitle', { count: idsToDelete.length })}
        message={t('trash.confirmMessage')}
        isDestructive
        confirmIcon={TrashIcon}
        confirmLabel={t('trash.deleteForever')}
        cancelLabel={t('trash.keep')}
        onConfirm={deleteRecords}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
