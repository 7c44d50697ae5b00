import { JOURNAL_PROMPTS, MOOD_TAGS, MOODS } from '@wellness/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromptText } from '../prompts/use-prompt-text';
import { useAuthorName } from '../shared-books/use-author-name';
import type { JournalRecord } from './journal-records';

/** The returned function gives the mood and tags, the supporter, or the author and prompt of a record. It can be ''. */
export function useRecordTitle(): (record: JournalRecord) => string {
  const { t } = useTranslation('journal');
  const { t: translateCommon } = useTranslation('common');
  const getPromptText = usePromptText();
  const getAuthorName = useAuthorName();

  return useMemo(() => {
    // Translated once, because the search index asks for the title of every record.
    const labelById = new Map<string | number | null, string | null>([
      ...MOODS.map((mood) => [mood, translateCommon(`moods.${mood}`)] as const),
      ...MOOD_TAGS.map((tag) => [tag, translateCommon(`moodTags.${tag}`)] as const),
      ...JOURNAL_PROMPTS.map(({ id }) => [id, getPromptText(id)] as const),
    ]);
    return (record) => {
      const { type, data } = record;
      if (type === 'check_in') {
        return [data.moodEntry.mood, ...data.moodEntry.tags].map((id) => labelById.get(id)).join(' · ');
      }
      if (data.kind === 'supporter') return t('page.noteFrom', { name: data.supporterName ?? '' });
      return [getAuthorName(record), labelById.get(data.promptId)].filter(Boolean).join(' · ');
    };
  }, [t, translateCommon, getPromptText, getAuthorName]);
}
