import { useMutation } from '@tanstack/react-query';
import { countGraphemes, SUMMARY_MESSAGE_MAX_GRAPHEME_COUNT } from '@wellness/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordReader } from '../../../data/records/record-reader';
import { useRecordQuery } from '../../../data/records/use-record-query';
import { useToday } from '../../../data/use-current-time';
import { useAccountValue } from '../../../data/values/use-stored-value';
import { defineValue, DRAFT_KEY_PREFIX } from '../../../data/values/value-store';
import { Button } from '../../../ui/button';
import { PageHeading } from '../../../ui/headings';
import { Screen } from '../../../ui/screen';
import { StateView } from '../../../ui/state-view';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { useDocumentContext } from '../documents/use-document-context';
import { readSummaryRecords, selectSummaryRecords, SUMMARY_RECORD_TYPES, type SummaryPart } from './read-summary';
import { renderSummaryHtml, type SummaryContent } from './summary-html';
import { SummaryPartList } from './summary-part-list';
import { SummaryPreviewView } from './summary-preview-view';

const MESSAGE_DRAFT = defineValue(`${DRAFT_KEY_PREFIX}summary`, '');

export function SummaryScreen() {
  const { t } = useTranslation(['data-export', 'common']);
  const documentContext = useDocumentContext();
  const today = useToday();
  const query = useRecordQuery(
    SUMMARY_RECORD_TYPES,
    useCallback((store: RecordReader) => readSummaryRecords(store, today), [today]),
  );
  const [message, setMessage, removeMessage] = useAccountValue(MESSAGE_DRAFT);
  const [parts, setParts] = useState<SummaryPart[]>(['name']);
  const preview = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (content: SummaryContent) => renderSummaryHtml(documentContext, content),
    onError: () => showToast({ kind: 'error', message: t('common:errors.unknown') }),
  });

  if (preview.isSuccess) return <SummaryPreviewView html={preview.data} onBack={preview.reset} />;
  if (query.isError) {
    const action = { label: t('common:actions.retry'), onPress: query.retry };
    return (
      <Screen title={t('summary.title')}>
        <StateView
          kind="error"
          title={t('summary.readFailedTitle')}
          message={t('summary.readFailed')}
          action={action}
        />
      </Screen>
    );
  }

  const name = parts.includes('name') ? documentContext.displayName : null;
  const hasContent = message.trim() !== '' || parts.some((part) => part !== 'name');
  const footer = (
    <>
      {!hasContent && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('summary.contentRequired')}
        </Text>
      )}
      <Button
        label={t('summary.preview')}
        disabled={!hasContent || countGraphemes(message) > SUMMARY_MESSAGE_MAX_GRAPHEME_COUNT}
        loading={preview.isPending}
        onPress={() => preview.mutate({ today, name, message, ...selectSummaryRecords(query.data, parts) })}
      />
    </>
  );
  return (
    <Screen title={t('summary.title')} hasPageHeading footer={footer}>
      <PageHeading title={t('summary.heading')} message={t('summary.message')} />
      <TextField
        label={t('summary.messageLabel')}
        placeholder={t('summary.messagePlaceholder')}
        value={message}
        onChangeText={(text) => (text === '' ? removeMessage() : setMessage(text))}
        maxGraphemeCount={SUMMARY_MESSAGE_MAX_GRAPHEME_COUNT}
        handwritingFont="neat"
        multiline
      />
      <SummaryPartList records={query.data} parts={parts} onChange={setParts} />
    </Screen>
  );
}
