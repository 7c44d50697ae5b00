import { findJournalPrompt } from '@wellness/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { LocalRecord } from '../../data/records/record-reader';
import { useFormatters } from '../../i18n/use-formatters';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { EntryAttachments } from '../attachments/entry-attachments';
import { TINT_BY_PROMPT_THEME } from '../prompts/prompt-tints';
import { usePromptText } from '../prompts/use-prompt-text';
import { useAuthorName } from '../shared-books/use-author-name';
import { PageSyncLabel, RecordButtons, RevisionsLink } from './page-controls';
import { PageHeader } from './page-header';
import { PaperPage } from './paper-page';
import { usePageMood } from './use-page-mood';

export function EntryPage({ record }: { record: LocalRecord<'journal_entry'> }) {
  const { formatTime } = useFormatters();
  const getPromptText = usePromptText();
  const authorName = useAuthorName()(record);
  const mood = usePageMood(record);
  const time = formatTime(record.createdAt);
  const { body, font, paper, promptId } = record.data;
  const sections = useMemo(() => [{ key: 'body', body, font }], [body, font]);
  const prompt = findJournalPrompt(promptId);

  return (
    <PaperPage
      paper={paper}
      sections={sections}
      header={
        <PageHeader
          localDate={record.localDate}
          detail={authorName === null ? time : `${authorName} · ${time}`}
          mood={mood}
          trailing={<RecordButtons record={record} />}
        >
          <RevisionsLink record={record} />
          {prompt && (
            <Card color={TINT_BY_PROMPT_THEME[prompt.theme]} style={styles.prompt}>
              <Text variant="heading">{getPromptText(prompt.id)}</Text>
            </Card>
          )}
        </PageHeader>
      }
      footer={
        <>
          <EntryAttachments record={record} />
          <PageSyncLabel record={record} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ prompt: { paddingVertical: spacing.md } });
