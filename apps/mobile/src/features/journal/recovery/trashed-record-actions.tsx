import { DAY_MS, TRASH_RETENTION_DAY_COUNT } from '@wellness/domain';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../../data/use-current-time';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import type { JournalRecord } from '../journal-records';
import { useJournalWrite } from '../use-journal-records';

export function TrashedRecordActions({ record, onDelete }: { record: JournalRecord; onDelete: () => void }) {
  const { t } = useTranslation('journal');
  const writeJournal = useJournalWrite();
  const elapsedDayCount = Math.trunc((useCurrentTime().getTime() - Date.parse(record.updatedAt)) / DAY_MS);
  return (
    <Row wrap justify="flex-end">
      <Text variant="caption" color="textSecondary" style={styles.remainingTime}>
        {t('trash.daysLeft', { count: Math.max(1, TRASH_RETENTION_DAY_COUNT - elapsedDayCount) })}
      </Text>
      <Row>
        <IconButton icon={TrashIcon} iconWeight="regular" label={t('trash.deleteForever')} onPress={onDelete} />
        <Button
          size="small"
          icon={ArrowCounterClockwiseIcon}
          label={t('trash.restore')}
          onPress={() => writeJournal((store) => store.restoreFromTrash(record.id), { message: t('trash.restored') })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ remainingTime: { flexGrow: 1 } });
