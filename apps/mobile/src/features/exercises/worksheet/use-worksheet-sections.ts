import {
  listWorksheetLines,
  MAX_STRENGTH_RATING,
  type WorksheetAnswers,
  type WorksheetExercise,
  type WorksheetField,
} from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { useExerciseText } from '../use-exercise-text';

export interface WorksheetSection {
  label: string;
  text: string;
}

/** Returns the answers as they appear in the summary and on the journal page. */
export function useWorksheetSections({ id, fields }: WorksheetExercise, answers: WorksheetAnswers): WorksheetSection[] {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(id);

  function joinLines(fieldId: string, optionId: string | null): string {
    return listWorksheetLines(answers, fieldId)
      .filter((item) => item.optionId === optionId)
      .map(({ line }) => line)
      .join('\n');
  }

  function listSections(field: WorksheetField): WorksheetSection[] {
    const getOptionLabel = (optionId: string) => getText(`fields.${field.id}.options.${optionId}`);
    const createSection = (text: string) => ({ label: getText(`fields.${field.id}.label`), text });
    switch (field.kind) {
      case 'text': {
        // A sorted line appears under its option instead.
        const isSorted = fields.some((other) => other.kind === 'sort' && other.sourceId === field.id);
        return [createSection(isSorted ? joinLines(field.id, null) : (answers.textByFieldId[field.id] ?? '').trim())];
      }
      case 'sort':
        return field.optionIds.map((optionId) => ({
          label: getOptionLabel(optionId),
          text: joinLines(field.sourceId, optionId),
        }));
      case 'choices':
        return [createSection((answers.optionIdsByFieldId[field.id] ?? []).map(getOptionLabel).join('\n'))];
      case 'rating': {
        const rating = answers.ratingByFieldId[field.id];
        return rating === undefined ? [] : [createSection(t('rating.value', { rating, max: MAX_STRENGTH_RATING }))];
      }
      case 'schedule':
        return [];
    }
  }

  return fields.flatMap(listSections).filter(({ text }) => text !== '');
}
