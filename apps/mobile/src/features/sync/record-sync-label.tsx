import { RECORD_TYPES } from '@wellness/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useFileSyncStatus } from '../attachments/use-file-sync-status';
import { ICON_BY_SYNC_STATUS } from './sync-status-icons';

const ICON_SIZE = 16;

interface RecordSyncLabelProps {
  recordId: string;
  /** The record is backed up only when these files are too. */
  attachments?: readonly { id: string }[];
}

/** Renders nothing for a record that has not been saved. */
export function RecordSyncLabel({ recordId, attachments = [] }: RecordSyncLabelProps) {
  const { t } = useTranslation('sync');
  const { colors, iconScale } = useTheme();
  const readStatus = useCallback((store: RecordStore) => store.findKey(recordId)?.syncStatus, [recordId]);
  const { data: recordStatus } = useRecordQuery(RECORD_TYPES, readStatus);
  const fileStatus = useFileSyncStatus(attachments, recordStatus === 'synced');
  if (recordStatus === undefined) return null;

  const status = recordStatus === 'synced' ? fileStatus : recordStatus;
  const StatusIcon = ICON_BY_SYNC_STATUS[status === 'unconfirmed' ? 'synced' : status];
  const color = status === 'rejected' ? 'error' : 'textSecondary';
  return (
    <Row gap="xs" align="center">
      <StatusIcon size={ICON_SIZE * iconScale} color={colors[color]} />
      <Text variant="caption" color={color} style={styles.text}>
        {t(`status.${status}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
