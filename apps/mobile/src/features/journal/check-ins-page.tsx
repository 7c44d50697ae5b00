import type { LocalDate } from '@wellness/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalRecord } from '../../data/records/record-reader';
import { useFormatters } from '../../i18n/use-formatters';
import { moodColors, paperColors } from '../../ui/colors';
import { Column, Row } from '../../ui/layout';
import { MoodCharacter } from '../../ui/mood-character';
import { Text } from '../../ui/text';
import { radii, shapes, spacing } from '../../ui/tokens';
import { RecordSyncLabel } from '../sync/record-sync-label';
import { RecordButtons, RevisionsLink } from './page-controls';
import { PageHeader } from './page-header';
import { pagePadding } from './page-layout';
import { PaperPage } from './paper-page';

type CheckInRecord = LocalRecord<'check_in'>;

export function CheckInsPage({ localDate, records }: { localDate: LocalDate; records: readonly CheckInRecord[] }) {
  const { t } = useTranslation('journal');
  const sections = useMemo(
    () =>
      records.map((record) => ({
        key: record.id,
        body: record.data.journalEntry.body,
        font: record.data.journalEntry.font,
        record,
      })),
    [records],
  );
  return (
    <PaperPage
      paper="lined"
      sections={sections}
      header={<PageHeader localDate={localDate} detail={t('checkIns.count', { count: records.length })} />}
      renderSectionHeader={({ record }) => <CheckInLabel record={record} />}
    />
  );
}

function CheckInLabel({ record }: { record: CheckInRecord }) {
  const { t } = useTranslation('common');
  const { formatTime } = useFormatters();
  const { mood, tags } = record.data.moodEntry;
  return (
    <Column style={styles.section}>
      <Column gap="xs" style={[styles.label, { backgroundColor: moodColors[mood].container.light }]}>
        <Row wrap justify="flex-end">
          <MoodCharacter mood={mood} size={46} isAnimated={false} />
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              {t(`moods.${mood}`)}
            </Text>
            <Text variant="caption" color={paperColors.textSecondary}>
              {formatTime(record.createdAt)}
            </Text>
          </View>
          <RecordButtons record={record} />
        </Row>
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <View key={tag} style={styles.tag}>
              <Text variant="caption">{t(`moodTags.${tag}`)}</Text>
            </View>
          ))}
          <View style={styles.syncLabel}>
            <RecordSyncLabel recordId={record.id} />
          </View>
        </Row>
      </Column>
      <RevisionsLink record={record} />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { ...pagePadding, paddingTop: spacing.md, paddingBottom: spacing.sm },
  label: { ...shapes.card, paddingHorizontal: spacing.md, paddingVertical: 10 },
  title: { flexGrow: 1, maxWidth: '100%' },
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: paperColors.lined,
  },
  syncLabel: { maxWidth: '100%', marginLeft: 'auto', paddingRight: spacing.xs },
});
