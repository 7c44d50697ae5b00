import { findJournalPrompt } from '@wellness/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** The returned function gives null when promptId is null, or belongs to a newer release. */
export function usePromptText(): (promptId: number | null) => string | null {
  const { t } = useTranslation('prompts');
  return useCallback(
    (promptId) => {
      const prompt = findJournalPrompt(promptId);
      return prompt ? t(`texts.${prompt.name}`) : null;
    },
    [t],
  );
}
