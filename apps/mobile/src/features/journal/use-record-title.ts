import { JOURNAL_PROMPTS, MOOD_TAGS, MOODS } from '@wellness/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromptText } from '../prompts/use-prompt-text';
import type { JournalRecord } from './journal-records';

/** The returned function gives the mood and tags, the prompt or the supporter of a record, and '' for a free entry. */
export function useRecordTitle(): (record: JournalRecord) => string {
  const { t } = useTranslation('journal');
  const { t: translateCommon } = useTranslation('common');
  const getPromptText = usePromptText();

  return useMemo(() => {
    // Translated once, because the search index asks for the title of every record.
    const labelById = new Map<string | number | null, string | null>([
      ...MOODS.map((mood) => [mood, translateCommon(`moods.${mood}`)] as const),
      ...MOOD_TAGS.map((tag) => [tag, translateCommon(`moodTags.${tag}`)] as const),
      ...JOURNAL_PROMPTS.map(({ id }) => [id, getPromptText(id)] as const),
    ]);
    return ({ type, data }) => {
      if (type === 'check_in') {
        return [data.moodEntry.mood, ...data.moodEntry.tags].map((id) => labelById.get(id)).join(' · ');
      }
      if (data.kind === 'supporter') return t('page.noteFrom', { name: data.supporterName ?? '' });
      return labelById.get(data.promptId) ?? '';
    };
  }, [t, translateCommon, getPromptText]);
}
