import { listWorksheetLines, type WorksheetAnswers, type WorksheetField } from '@wellness/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card';
import { Checkbox } from '../../../ui/choice';
import { HandwritingText } from '../../../ui/handwriting-text';
import { Column } from '../../../ui/layout';
import { Segments } from '../../../ui/segments';
import { spacing } from '../../../ui/tokens';
import { RatingScale } from '../player/rating-scale';
import { useExerciseText } from '../use-exercise-text';
import { ScheduleField } from './schedule-field';
import { TextAnswerInput } from './text-answer-input';
import type { WorksheetDraftState } from './use-worksheet-draft';

interface FieldInputProps {
  exerciseId: string;
  field: WorksheetField;
  draftState: WorksheetDraftState;
  error: string | undefined;
}

export function FieldInput({ exerciseId, field, draftState: { draft, updateDraft }, error }: FieldInputProps) {
  const { t } = useTranslation('exercises');
  const getText = useExerciseText(exerciseId);
  const getFieldText = (keyPath: string) => getText(`fields.${field.id}.${keyPath}`);
  const listOptions = (ids: readonly string[]) =>
    ids.map((id) => ({ value: id, label: getFieldText(`options.${id}`) }));
  const { answers } = draft;
  const { textByFieldId, optionIdsByFieldId, ratingByFieldId, sortedLines } = answers;
  const updateAnswers = (change: Partial<WorksheetAnswers>) => updateDraft({ answers: { ...answers, ...change } });
  const checkedIds = optionIdsByFieldId[field.id] ?? [];

  function setOptionChecked(optionId: string, isChecked: boolean) {
    const ids = isChecked ? [...checkedIds, optionId] : checkedIds.filter((id) => id !== optionId);
    updateAnswers({ optionIdsByFieldId: { ...optionIdsByFieldId, [field.id]: ids } });
  }

  switch (field.kind) {
    case 'text':
      return (
        <TextAnswerInput
          label={getFieldText('label')}
          placeholder={t('worksheet.example', { example: getFieldText('example') })}
          value={textByFieldId[field.id] ?? ''}
          onChangeText={(text) => updateAnswers({ textByFieldId: { ...textByFieldId, [field.id]: text } })}
          error={error}
        />
      );
    case 'choices':
      return (
        <Card role="group" aria-label={getFieldText('title')} color="surfaceRaised" style={styles.choices}>
          {listOptions(field.optionIds).map(({ value, label }) => (
            <Checkbox
              key={value}
              label={label}
              isChecked={checkedIds.includes(value)}
              onChange={(isChecked) => setOptionChecked(value, isChecked)}
            />
          ))}
        </Card>
      );
    case 'rating':
      return (
        <RatingScale
          label={getFieldText('title')}
          value={ratingByFieldId[field.id]}
          onChange={(rating) => updateAnswers({ ratingByFieldId: { ...ratingByFieldId, [field.id]: rating } })}
        />
      );
    case 'sort':
      return (
        <Column>
          {listWorksheetLines(answers, field.sourceId).map(({ line, optionId }) => (
            <Card key={line} color="surfaceRaised">
              <HandwritingText color="textPrimary">{line}</HandwritingText>
              <Segments
                label={line}
                options={listOptions(field.optionIds)}
                value={optionId}
                onChange={(id) =>
                  updateAnswers({
                    sortedLines: [...sortedLines.filter((item) => item.line !== line), { line, optionId: id }],
                  })
                }
              />
            </Card>
          ))}
        </Column>
      );
    case 'schedule':
      return (
        <ScheduleField
          exerciseId={exerciseId}
          scheduledAt={draft.scheduledAt}
          onSchedule={(scheduledAt) => updateDraft({ scheduledAt })}
        />
      );
  }
}

const styles = StyleSheet.create({
  choices: { gap: 0, paddingVertical: spacing.sm },
});
