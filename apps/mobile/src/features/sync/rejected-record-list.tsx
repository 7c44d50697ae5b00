import { getPlainText, RECORD_TYPES, type SyncRecord } from '@wellness/domain';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RejectedRecord } from '../../data/records/record-reader';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconDiamond } from '../../ui/diamond';
import { HandwritingText } from '../../ui/handwriting-text';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { ICON_BY_SYNC_STATUS } from './sync-status-icons';

const MAX_CARD_COUNT = 20;
const EXCERPT_MAX_LENGTH = 300;

function readRejectedRecords(store: RecordStore): RejectedRecord[] {
  return store.listRejectedRecords(MAX_CARD_COUNT);
}

function getExcerpt({ data }: SyncRecord): string {
  if (data === null) return '';
  if ('body' in data) return getPlainText(data.body).trim().slice(0, EXCERPT_MAX_LENGTH);
  if ('moodEntry' in data) return data.moodEntry.note;
  return 'name' in data ? data.name : '';
}

/** Returns null for a record that has no editor. */
function getEditorHref({ type, state, id, bookId }: SyncRecord): Href | null {
  if (state !== 'live') return null;
  if (type === 'journal_entry') return { pathname: '/write', params: { entryId: id, ...(bookId && { bookId }) } };
  if (type === 'check_in') return { pathname: '/check-in', params: { id } };
  return type === 'safety_plan' ? '/help/safety-plan' : null;
}

function RejectedRecordCard({ record, reason }: RejectedRecord) {
  const { t } = useTranslation('sync');
  const { formatLocalDate } = useFormatters();
  const excerpt = getExcerpt(record);
  const editorHref = getEditorHref(record);
  return (
    <Card style={styles.card}>
      <Row gap="md" align="center">
        <IconDiamond icon={ICON_BY_SYNC_STATUS.rejected} tint="cbt" />
        <Column gap="xxs" style={styles.title}>
          <Text role="heading" variant="heading">
            {t(`recordTypes.${record.type}`)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('rejected.date', { date: formatLocalDate(record.localDate, 'dayMonth') })}
          </Text>
        </Column>
      </Row>
      {excerpt !== '' && (
        <HandwritingText color="textPrimary" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </HandwritingText>
      )}
      <Text variant="bodySmall">{t(`rejected.advice.${record.state === 'trashed' ? 'trashed' : reason}`)}</Text>
      {editorHref !== null && (
        <Button variant="secondary" size="small" label={t('rejected.open')} onPress={() => router.push(editorHref)} />
      )}
    </Card>
  );
}

export function RejectedRecordList({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation(['sync', 'common']);
  const { data: rejectedRecords, isError, retry } = useRecordQuery(RECORD_TYPES, readRejectedRecords);
  if (isError) {
    const action = { label: t('common:actions.retry'), onPress: retry };
    return <Notice kind="error" title={t('readFailed.title')} message={t('readFailed.message')} action={action} />;
  }
  return (
    <Column>
      {rejectedRecords.map((rejected) => (
        <RejectedRecordCard key={rejected.record.id} {...rejected} />
      ))}
      {totalCount > MAX_CARD_COUNT && (
        <Text color="textSecondary">{t('rejected.more', { count: totalCount - MAX_CARD_COUNT })}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  title: { flex: 1 },
  // numberOfLines clips a slanted letter that overhangs the end of a line.
  excerpt: { paddingRight: spacing.xs },
});
