import type { ImportMoodMapping } from '@wellness/domain';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordStore } from '../../data/records/record-store';
import { useRecordQuery } from '../../data/records/use-record-query';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { HandwritingText } from '../../ui/handwriting-text';
import { PageHeading } from '../../ui/headings';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { StickyNote } from '../../ui/sticky-note';
import { Text } from '../../ui/text';
import { JOURNAL_RECORD_TYPES } from '../journal/journal-records';
import { ImportCounts } from './import-counts';
import { ImportFacts } from './import-facts';
import { MoodMappingList } from './mood-mapping-list';
import { listNewEntries, type ImportRequest } from './run-import';
import { SkippedRowList } from './skipped-row-list';

/** More than fits the sample's three lines. */
const SAMPLE_MAX_LENGTH = 400;

interface ImportPreviewViewProps extends ImportRequest {
  hasFailed: boolean;
  onMappingChange: (mapping: ImportMoodMapping) => void;
  onImport: () => void;
  onCancel: () => void;
}

export function ImportPreviewView({
  file,
  moodMapping,
  hasFailed,
  onMappingChange,
  onImport,
  onCancel,
}: ImportPreviewViewProps) {
  const { t } = useTranslation('data-import');
  const { formatLocalDate, formatNumber } = useFormatters();
  const readNewEntries = useCallback((store: RecordStore) => listNewEntries(store, file.entries), [file]);
  const newEntries = useRecordQuery(JOURNAL_RECORD_TYPES, readNewEntries).data ?? file.entries;
  const dates = file.entries.map(({ localDate }) => localDate).sort();
  const [from, to] = [dates[0], dates.at(-1)].map((date) => date && formatLocalDate(date, 'dayMonthYear'));
  const sample = file.source === 'dayOne' ? newEntries.find(({ text }) => text !== '') : undefined;
  const count = newEntries.length;

  const footer =
    count > 0 ? (
      <Button label={t('preview.action', { count, formattedCount: formatNumber(count) })} onPress={onImport} />
    ) : (
      <Button label={t('preview.chooseAnother')} onPress={onCancel} />
    );
  return (
    <Screen title={t('title')} onBack={onCancel} footer={footer}>
      {hasFailed && <Notice kind="error" message={t('preview.failed')} />}
      <PageHeading
        title={count > 0 ? t('preview.title', { source: t(`sources.${file.source}`) }) : t('preview.nothingNew')}
        message={from === to ? from : t('preview.range', { from, to })}
      />
      <ImportCounts
        counts={[
          ['new', count],
          ['present', file.entries.length - count],
          ['skipped', file.skippedRows.length],
        ]}
      />
      {file.encodingSample !== null && count > 0 && (
        <Notice
          icon={TextAaIcon}
          title={t('preview.encodingTitle', { sample: file.encodingSample })}
          message={t('preview.encodingMessage')}
        />
      )}
      {sample && (
        <StickyNote seed={sample.sourceKey} variant="paper">
          <Text variant="caption">{formatLocalDate(sample.localDate, 'dayMonthYear')}</Text>
          <HandwritingText numberOfLines={3}>
            {sample.text.slice(0, SAMPLE_MAX_LENGTH).replace(/\n+/g, '\n')}
          </HandwritingText>
        </StickyNote>
      )}
      <ImportFacts {...file} entries={newEntries} />
      <MoodMappingList entries={newEntries} mapping={moodMapping} onChange={onMappingChange} />
      <SkippedRowList file={file} />
    </Screen>
  );
}
